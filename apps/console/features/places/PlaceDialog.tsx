import {
  facilityEditSchema,
  facilityStaffEndpoints,
  type FacilityEdit,
  type StaffFacility,
} from '@salpim/contract/facilities-staff';
import { SCREENINGS, type Screening } from '@salpim/domain/facility';
import { useFormState, useWatch, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldError } from '../../components/form/Field';
import { FormDialog } from '../../components/form/FormDialog';
import { Checkbox } from '../../components/ui/Checkbox';
import { Input } from '../../components/ui/Input';
import { callApi } from '../../lib/api';
import { useApiForm } from '../../lib/forms';
import { OverrideSection } from './OverrideSection';
import { ScheduleEditor } from './ScheduleEditor';

interface PlaceDialogProps {
  facility: StaffFacility;
  onSaved?: () => void;
  onClose: () => void;
}

/** An untouched field stays undefined and is not sent, so that it goes on following imports. */
export function PlaceDialog({ facility, onSaved, onClose }: PlaceDialogProps) {
  const { t } = useTranslation(['places', 'common']);
  const form = useApiForm({
    schema: facilityEditSchema,
    defaultValues: { version: facility.version },
    draftKey: `facility.${facility.id}`,
    submit: (body) => callApi(facilityStaffEndpoints.update, { params: { id: facility.id }, body }),
    successMessage: t('common:saved'),
    onSuccess: () => {
      onSaved?.();
      onClose();
    },
  });
  const { control, setValue } = form;
  const [phone, schedule, editedScreenings] = useWatch({
    control,
    name: ['phone', 'schedule', 'screenings'],
  });
  const { errors, isSubmitted } = useFormState({ control });
  const setOptions = { shouldValidate: isSubmitted };
  const screenings = editedScreenings ?? facility.screenings;

  function getSectionProps(name: StaffFacility['overriddenFields'][number], value: unknown) {
    return {
      title: t(`fields.${name}`),
      isOverridden: facility.overriddenFields.includes(name),
      isRestoring: value === null,
      onRestoringChange: (isRestoring: boolean) =>
        setValue(name, isRestoring ? null : undefined, setOptions),
    };
  }

  function setScreening(screening: Screening, isOffered: boolean) {
    const others = screenings.filter((other) => other !== screening);
    setValue('screenings', isOffered ? [...others, screening] : others);
  }

  return (
    <FormDialog
      form={form}
      title={facility.name}
      description={facility.address}
      isWide
      onClose={onClose}
    >
      <OverrideSection {...getSectionProps('phone', phone)}>
        <Input
          type="tel"
          aria-label={t('fields.phone')}
          aria-invalid={Boolean(errors.phone)}
          value={phone ?? facility.phone ?? ''}
          onChange={({ target: { value } }) =>
            setValue('phone', value === (facility.phone ?? '') ? undefined : value, setOptions)
          }
        />
        <FieldError message={errors.phone?.message} />
      </OverrideSection>
      {facility.kind === 'hospital' && (
        <OverrideSection {...getSectionProps('screenings', editedScreenings)}>
          <div className="flex flex-wrap gap-x-5">
            {SCREENINGS.map((screening) => (
              <Checkbox
                key={screening}
                label={t(`screenings.${screening}`)}
                checked={screenings.includes(screening)}
                onChange={(isOffered) => setScreening(screening, isOffered)}
              />
            ))}
          </div>
        </OverrideSection>
      )}
      <OverrideSection {...getSectionProps('schedule', schedule)}>
        <ScheduleEditor
          schedule={{ ...facility, ...schedule }}
          getError={(path) =>
            form.getFieldState(`schedule.${path}` as Path<FacilityEdit>).error?.message
          }
          onChange={(nextSchedule) => setValue('schedule', nextSchedule, setOptions)}
        />
      </OverrideSection>
    </FormDialog>
  );
}
