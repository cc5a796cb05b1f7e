'use client';

import { accountEndpoints } from '@salpim/contract/account';
import { PRIVACY_NOTICE } from '@salpim/domain/legal/privacy';
import { TERMS } from '@salpim/domain/legal/terms';
import { useTranslation } from 'react-i18next';
import { CellText } from '../../components/table/Table';
import { QueryView } from '../../components/ui/QueryView';
import { useFormatters } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import { useApiQuery } from '../../lib/queries';
import { StandalonePage } from '../shell/StandalonePage';

const DOCUMENTS = { terms: TERMS, privacy: PRIVACY_NOTICE };

export function LegalPage({ name }: { name: keyof typeof DOCUMENTS }) {
  const { t } = useTranslation('session');
  const language = useLanguage();
  const { formatDate } = useFormatters();
  const serviceInfo = useApiQuery(accountEndpoints.getServiceInfo, {});
  const { effectiveDate, sections } = DOCUMENTS[name];

  return (
    <StandalonePage
      title={t(`legal.${name}`)}
      description={t('legal.effectiveDate', { date: formatDate(effectiveDate) })}
      isWide
    >
      {sections.map(({ title, paragraphs }, index) => (
        <section key={title.en} className="space-y-2">
          <h2 className="text-base font-bold">{`${index + 1}. ${title[language]}`}</h2>
          {paragraphs.map((paragraph) => (
            <p key={paragraph.en} className="leading-relaxed text-muted">
              {paragraph[language]}
            </p>
          ))}
        </section>
      ))}
      <section className="space-y-2">
        <h2 className="text-base font-bold">{t('legal.operator')}</h2>
        <QueryView query={serviceInfo}>
          {({ operatorName, operatorContact }) => (
            <CellText title={operatorName} detail={operatorContact} />
          )}
        </QueryView>
      </section>
    </StandalonePage>
  );
}
