import type { ImportSummary } from '@salpim/contract/imports-staff';
import { useTranslation } from 'react-i18next';
import { CellText, Table, type Column } from '../../components/table/Table';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { useFormatters } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';

type Change = ImportSummary['changes'][number];

const COUNT_NAMES = ['added', 'changed', 'removed', 'unchanged'] as const;

export function ImportSummaryCards({ summary: { changes, notes } }: { summary: ImportSummary }) {
  const { t } = useTranslation('imports');
  const language = useLanguage();
  const { formatNumber } = useFormatters();
  const columns: Column<Change>[] = [
    { header: t('dataset'), renderCell: ({ label }) => <CellText title={label[language]} /> },
    ...COUNT_NAMES.map((name) => ({
      header: t(`counts.${name}`),
      className: 'tabular-nums md:text-right',
      renderCell: (change: Change) => formatNumber(change[name]),
    })),
  ];

  return (
    <>
      <Card title={t('changes')}>
        <Table
          label={t('changes')}
          columns={columns}
          items={changes}
          getKey={({ dataset }) => dataset}
        />
      </Card>
      {notes.length > 0 && (
        <Card title={t('notes')}>
          <ul className="-my-3 divide-y">
            {notes.map(({ fileName, kind, reason, count, examples }, index) => (
              <li key={index} className="space-y-1 py-3 wrap-anywhere">
                <div className="flex flex-wrap items-center gap-2">
                  <Badge tone={kind === 'notice' ? 'sky' : 'amber'}>
                    {t(`noteKinds.${kind}`)} {formatNumber(count)}
                  </Badge>
                  <span className="font-semibold">{reason[language]}</span>
                </div>
                <p className="text-xs text-subtle">{[fileName, ...examples].join(' · ')}</p>
              </li>
            ))}
          </ul>
        </Card>
      )}
    </>
  );
}
