import { importStaffEndpoints, type ImportRun } from '@salpim/contract/imports-staff';
import { FileSpreadsheet } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { CellText } from '../../components/table/Table';
import { ActionButton } from '../../components/ui/ActionButton';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { callApi } from '../../lib/api';
import { useFormatters } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import { UploadZone } from './UploadZone';

const BYTES_PER_KILOBYTE = 1024;

export function ImportFilesCard({ run, isEditable }: { run: ImportRun; isEditable: boolean }) {
  const { t } = useTranslation('imports');
  const language = useLanguage();
  const { formatNumber, formatDate } = useFormatters();

  function describeFile({ name, byteCount }: ImportRun['files'][number]): string {
    const size = `${formatNumber(Math.ceil(byteCount / BYTES_PER_KILOBYTE))} KB`;
    const tables = run.summary?.files.filter((table) => table.name === name) ?? [];
    const facts = tables.flatMap(({ layout, rowCount, releaseDate }) => [
      layout[language],
      t('rowCount', { rows: formatNumber(rowCount) }),
      ...(releaseDate ? [formatDate(releaseDate)] : []),
    ]);
    return [...facts, size].join(' · ');
  }

  return (
    <Card title={t('files')}>
      <ul className="space-y-3 empty:hidden">
        {run.files.map((file) => (
          <li key={file.id} className="flex items-center gap-3">
            <IconTile icon={FileSpreadsheet} tone="sky" />
            <CellText title={file.name} detail={describeFile(file)} />
            {isEditable && (
              <ActionButton
                variant="ghost"
                className="ml-auto"
                label={t('removeFile')}
                aria-label={t('removeFileLabel', { name: file.name })}
                submit={() =>
                  callApi(importStaffEndpoints.removeFile, {
                    params: { id: run.id, fileId: file.id },
                  })
                }
              />
            )}
          </li>
        ))}
      </ul>
      {isEditable && <UploadZone runId={run.id} />}
    </Card>
  );
}
