import {
  doctorStaffEndpoints,
  reasonedDecisionSchema,
  type StaffDoctor,
} from '@salpim/contract/doctors-staff';
import { useTranslation } from 'react-i18next';
import { MessageDialog } from '../../components/form/MessageDialog';
import { ActionButton } from '../../components/ui/ActionButton';
import { callApi } from '../../lib/api';
import { useFormatters } from '../../lib/format';

export function VerifyButton({ doctor }: { doctor: StaffDoctor }) {
  const { t } = useTranslation('doctors');
  const { formatSpecialty } = useFormatters();
  const { id, version, realName, hospital, specialty, licenceNumber } = doctor;
  return (
    <ActionButton
      label={t('verify.label')}
      confirmation={{
        title: t('verify.title', { name: realName }),
        message: t('verify.message', {
          hospital: hospital.name,
          specialty: formatSpecialty(specialty),
          number: licenceNumber,
        }),
      }}
      submit={() => callApi(doctorStaffEndpoints.verify, { params: { id }, body: { version } })}
      successMessage={t('verify.done')}
    />
  );
}

export interface ReasonedDecision {
  action: 'refuse' | 'revoke';
  doctor: StaffDoctor;
}

export function ReasonedDecisionDialog({
  action,
  doctor: { id, version, realName },
  onClose,
}: ReasonedDecision & { onClose: () => void }) {
  const { t } = useTranslation('doctors');
  return (
    <MessageDialog
      title={t(`${action}.title`, { name: realName })}
      description={t(`${action}.message`)}
      label={t('reason')}
      hint={t('reasonHint')}
      schema={reasonedDecisionSchema.shape.reason}
      draftKey={`doctor.${action}.${id}`}
      submit={(reason) =>
        callApi(doctorStaffEndpoints[action], { params: { id }, body: { version, reason } })
      }
      submitLabel={t(`${action}.label`)}
      successMessage={t(`${action}.done`)}
      isDestructive
      onClose={onClose}
    />
  );
}
