import {
  ACTIVE_IMPORT_STATUSES,
  importStaffEndpoints,
  type ImportRun,
} from '@salpim/contract/imports-staff';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ui/ActionButton';
import { ButtonLink } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { QueryView } from '../../components/ui/QueryView';
import { callApi } from '../../lib/api';
import { useLanguage } from '../../lib/i18n';
import { useApiQuery } from '../../lib/queries';
import { ImportFilesCard } from './ImportFilesCard';
import { ImportSummaryCards } from './ImportSummaryCards';
import { ProgressBar } from './ProgressBar';

const POLL_INTERVAL_MS = 1000;

const isActive = (run: ImportRun) => ACTIVE_IMPORT_STATUSES.includes(run.status);
const isEditable = (run: ImportRun) => !isActive(run) && run.status !== 'applied';

function RunOutcome({ run }: { run: ImportRun }) {
  const { t } = useTranslation('imports');
  const language = useLanguage();
  const { status, progress, failure, summary } = run;

  if (isActive(run)) {
    return (
      <>
        <ProgressBar
          label={progress?.label[language] ?? t('starting')}
          step={progress?.step ?? 0}
          stepCount={progress?.stepCount ?? 0}
        />
        <p className="text-muted">{t('activeHint')}</p>
      </>
    );
  }
  if (failure) return <Notice tone="rose">{failure[language]}</Notice>;
  if (status === 'applied') return <Notice tone="mint">{t('outcomes.applied')}</Notice>;
  if (!summary) return <Notice>{t('outcomes.draft')}</Notice>;
  return <Notice>{t(summary.hasChanges ? 'outcomes.previewed' : 'outcomes.unchanged')}</Notice>;
}

function RunActions({ run, onDiscarded }: { run: ImportRun; onDiscarded: () => void }) {
  const { t } = useTranslation('imports');
  const params = { id: run.id };

  if (isActive(run)) return null;
  if (run.status === 'applied') {
    return (
      <ButtonLink href="/places/" variant="secondary">
        {t('viewPlaces')}
      </ButtonLink>
    );
  }
  return (
    <div className="flex gap-2">
      <ActionButton
        variant="dangerGhost"
        size="regular"
        label={t('discard')}
        confirmation={{
          title: t('discardTitle'),
          message: t('discardMessage'),
          isDestructive: true,
        }}
        submit={() => callApi(importStaffEndpoints.discard, { params }).then(onDiscarded)}
        successMessage={t('discarded')}
      />
      {run.status === 'previewed' ? (
        <ActionButton
          variant="primary"
          size="regular"
          label={t('apply')}
          confirmation={{ title: t('applyTitle'), message: t('applyMessage') }}
          submit={() =>
            callApi(importStaffEndpoints.apply, { params, body: { version: run.version } })
          }
        />
      ) : (
        <ActionButton
          variant="primary"
          size="regular"
          label={t('preview')}
          disabled={run.files.length === 0}
          submit={() => callApi(importStaffEndpoints.preview, { params })}
        />
      )}
    </div>
  );
}

export function ImportRunView({ id, onDiscarded }: { id: string; onDiscarded: () => void }) {
  const { t } = useTranslation('imports');
  const query = useApiQuery(
    importStaffEndpoints.get,
    { params: { id } },
    {
      refetchInterval: ({ state }) =>
        state.data && isActive(state.data) ? POLL_INTERVAL_MS : false,
    },
  );

  return (
    <QueryView query={query}>
      {(run) => (
        <>
          <Card
            title={t(`statuses.${run.status}`)}
            actions={<RunActions run={run} onDiscarded={onDiscarded} />}
          >
            <RunOutcome run={run} />
          </Card>
          {run.summary && <ImportSummaryCards summary={run.summary} />}
          <ImportFilesCard run={run} isEditable={isEditable(run)} />
        </>
      )}
    </QueryView>
  );
}
