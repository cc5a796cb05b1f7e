'use client';

import { ArrowLeft } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { CellText } from '../../components/table/Table';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { PageHeader } from '../../components/ui/PageHeader';
import { useTextParam } from '../../lib/search-params';
import { ImportHistory } from './ImportHistory';
import { ImportRunView } from './ImportRunView';
import { UploadZone } from './UploadZone';

export function ImportsPage() {
  const { t } = useTranslation(['imports', 'shell']);
  const [runId, setRunId] = useTextParam('id');
  const closeRun = () => setRunId(undefined);

  return (
    <>
      <PageHeader title={t('shell:pages.imports')} description={t('description')}>
        {runId && (
          <Button variant="secondary" icon={ArrowLeft} onClick={closeRun}>
            {t('allImports')}
          </Button>
        )}
      </PageHeader>
      {runId ? (
        <ImportRunView id={runId} onDiscarded={closeRun} />
      ) : (
        <>
          <div className="grid gap-5 md:grid-cols-2">
            <Card title={t('newImport')}>
              <UploadZone onUploaded={setRunId} />
            </Card>
            <Card title={t('sourcesTitle')}>
              <ul className="space-y-2.5">
                {Object.values(t('sources', { returnObjects: true })).map(({ name, detail }) => (
                  <li key={name}>
                    <CellText title={name} detail={detail} />
                  </li>
                ))}
              </ul>
            </Card>
          </div>
          <ImportHistory />
        </>
      )}
    </>
  );
}
