import type { LocalizedText } from '@salpim/domain/language';
import type { Specialty } from '@salpim/domain/specialties';
import { resolveTranslation } from '@salpim/domain/translations';
import { sql } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { getOnlyRow } from '../../db/rows';
import { diseases } from '../../db/schema/library';
import { isPublished } from './content-sql';
import { DISEASE_SUMMARY_COLUMNS } from './summaries';

interface DiseaseTerm {
  id: string;
  specialty: Specialty;
  name: LocalizedText;
  /** Everyday names, in every language. */
  aliases: string[];
}

export async function listDiseaseTerms(db: Executor): Promise<DiseaseTerm[]> {
  const rows = await db
    .select(DISEASE_SUMMARY_COLUMNS)
    .from(diseases)
    .where(isPublished(diseases))
    .orderBy(diseases.id);
  return rows.map(({ id, specialty, translations }) => {
    const ko = resolveTranslation(translations, 'ko');
    const en = resolveTranslation(translations, 'en');
    const aliases = [...new Set([...ko.aliases, ...en.aliases])];
    return { id, specialty, name: { ko: ko.name, en: en.name }, aliases };
  });
}

/** Changes with every write to a published disease, because `xmin` is the row's last transaction. */
export async function getDiseaseTermsFingerprint(db: Executor): Promise<string | null> {
  const rows = await db
    .select({
      fingerprint: sql<
        string | null
      >`md5(string_agg(${diseases.id}::text || xmin, ',' order by ${diseases.id}))`,
    })
    .from(diseases)
    .where(isPublished(diseases));
  return getOnlyRow(rows).fingerprint;
}
