import { CONDITIONS } from './conditions';
import type { LocalizedText } from './language';
import { SPECIALTIES, SPECIALTY_NAMES, type Specialty } from './specialties';
import { SPECIALTY_ALIASES } from './specialty-aliases';
import { toSearchKey } from './text';

/** A specialty or disease that search text can name. */
interface MedicalTerm {
  type: 'specialty' | 'disease';
  specialty: Specialty;
  name: LocalizedText;
  aliases: string[];
}

const SPECIALTY_TERMS = SPECIALTIES.map((specialty): MedicalTerm => ({
  type: 'specialty',
  specialty,
  name: SPECIALTY_NAMES[specialty],
  aliases: SPECIALTY_ALIASES[specialty] ?? [],
}));

const CONDITION_TERMS = SPECIALTIES.flatMap((specialty) =>
  (CONDITIONS[specialty] ?? []).map(([ko, en, ...aliases]): MedicalTerm => ({
    type: 'disease',
    specialty,
    name: { ko, en },
    aliases,
  })),
);

/** Like `toSearchKey`, and also ignores the punctuation that people leave out when typing. */
export function toTermKey(text: string): string {
  return toSearchKey(text).replace(/[-,.·'’/]/g, '');
}

/** Where two terms share a name, a specialty wins over `diseases`, and those over the conditions. */
export function createTermDictionary(diseases: Omit<MedicalTerm, 'type'>[]) {
  const diseaseTerms = diseases.map((disease): MedicalTerm => ({ ...disease, type: 'disease' }));
  const termsByKey = new Map<string, MedicalTerm>();
  for (const term of [...SPECIALTY_TERMS, ...diseaseTerms, ...CONDITION_TERMS]) {
    for (const key of [term.name.ko, term.name.en, ...term.aliases].map(toTermKey)) {
      if (key && !termsByKey.has(key)) termsByKey.set(key, term);
    }
  }

  return {
    /** Returns the specialty that the whole of `text` names, directly or through a disease. */
    findSpecialty(text: string): Specialty | undefined {
      return termsByKey.get(toTermKey(text))?.specialty;
    },

    /** Returns exact matches, then prefix matches, then Korean names that contain `text`. */
    suggestTerms(text: string): MedicalTerm[] {
      const textKey = toTermKey(text);
      if (!textKey) return [];
      const isKorean = /[가-힣]/.test(textKey);
      const matches = [...termsByKey].filter(([key]) => key.includes(textKey));
      const rankedMatches = [
        ...matches.filter(([key]) => key === textKey),
        ...matches.filter(([key]) => key.startsWith(textKey)),
        ...(isKorean ? matches : []),
      ];
      return [...new Set(rankedMatches.map(([, term]) => term))];
    },
  };
}

export type TermDictionary = ReturnType<typeof createTermDictionary>;
