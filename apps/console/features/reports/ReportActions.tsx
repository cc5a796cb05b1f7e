import type { ReportReason } from '@salpim/contract/reports';
import {
  reportStaffEndpoints,
  type ReportResolution,
  type StaffReport,
} from '@salpim/contract/reports-staff';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ui/ActionButton';
import { Button } from '../../components/ui/Button';
import { callApi } from '../../lib/api';

/** Only an import changes a facility's address or closes it. */
const IMPORT_ONLY_REASONS: ReportReason[] = ['wrong-location', 'closed-down'];

export function resolveReport({ id }: StaffReport, resolution: ReportResolution) {
  return callApi(reportStaffEndpoints.resolve, { params: { id }, body: { resolution } });
}

export function ReportActions({
  report,
  onCorrect,
}: {
  report: StaffReport;
  onCorrect: () => void;
}) {
  const { t } = useTranslation('reports');

  if (report.status === 'resolved') {
    if (!report.target.isHidden) return null;
    return (
      <ActionButton
        variant="secondary"
        label={t('restore')}
        submit={() => callApi(reportStaffEndpoints.restore, { params: { id: report.id } })}
        successMessage={t('restored')}
      />
    );
  }

  const isFacility = report.targetType === 'facility';
  const needsImport = IMPORT_ONLY_REASONS.includes(report.reason);
  return (
    <>
      {!isFacility && (
        <ActionButton
          label={t('hide')}
          confirmation={{ title: t('hideTitle'), message: t('hideMessage'), isDestructive: true }}
          submit={() => resolveReport(report, 'hidden')}
          successMessage={t('hidden')}
        />
      )}
      {isFacility && !needsImport && (
        <Button variant="tinted" size="small" onClick={onCorrect}>
          {t('correct')}
        </Button>
      )}
      {needsImport && (
        <ActionButton
          label={t('markCorrected')}
          submit={() => resolveReport(report, 'corrected')}
          successMessage={t('resolved')}
        />
      )}
      <ActionButton
        variant="ghost"
        label={t('dismiss')}
        confirmation={{ title: t('dismissTitle'), message: t('dismissMessage') }}
        submit={() => resolveReport(report, 'dismissed')}
        successMessage={t('resolved')}
      />
    </>
  );
}
