import { peopleStaffEndpoints, type Person } from '@salpim/contract/people-staff';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/form/fields';
import { FormDialog } from '../../components/form/FormDialog';
import { callApi } from '../../lib/api';
import { useApiForm } from '../../lib/forms';
import { createOptions } from '../../lib/options';

const { changeRole } = peopleStaffEndpoints;

export function RoleDialog({ person, onClose }: { person: Person; onClose: () => void }) {
  const { t } = useTranslation(['people', 'common']);
  const form = useApiForm({
    schema: changeRole.body,
    defaultValues: {
      role: person.role === 'doctor' ? 'member' : person.role,
      expectedRole: person.role,
    },
    submit: (body) => callApi(changeRole, { params: { id: person.id }, body }),
    successMessage: t('roleChanged'),
    onSuccess: onClose,
  });
  const selectedRole = useWatch({ control: form.control, name: 'role' });

  return (
    <FormDialog
      form={form}
      title={t('changeRole')}
      description={`${person.nickname} (${person.email})`}
      submitLabel={t('changeRole')}
      onClose={onClose}
    >
      <SelectField
        control={form.control}
        name="role"
        label={t('role')}
        hint={t(`roleHints.${selectedRole}`)}
        options={createOptions(changeRole.body.shape.role.options, (role) =>
          t(`common:roles.${role}`),
        )}
      />
    </FormDialog>
  );
}
