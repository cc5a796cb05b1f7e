import { addDaysToDate, type IsoDate } from '@salpim/domain/korea-time';
import { WEEKDAYS } from '@salpim/domain/opening-hours';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/ui/Chip';
import { DateTimeField } from '../../../components/ui/DateTimeField';
import { Field } from '../../../components/ui/Field';
import { Column, Row } from '../../../components/ui/Layout';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { formatWeekday } from '../../../lib/format';
import { useLanguage } from '../../../lib/i18n';
import type { FormPartProps } from './form-values';

const DEFAULT_COURSE_DAYS = 7;

export function WeekdaysField({ control }: FormPartProps) {
  const { t } = useTranslation('medications');
  const language = useLanguage();
  const { field, fieldState } = useController({ control, name: 'schedule.daysOfWeek' });
  const toggleWeekday = (toggled: number) =>
    field.onChange(
      WEEKDAYS.filter((weekday) => field.value.includes(weekday) !== (weekday === toggled)),
    );
  return (
    <Field label={t('form.days')} error={fieldState.error?.message}>
      <Row wrap gap="xs">
        {WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            label={formatWeekday(weekday, language)}
            isSelected={field.value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </Row>
    </Field>
  );
}

export function PeriodFields({ control, today }: FormPartProps & { today: IsoDate }) {
  const { t } = useTranslation('medications');
  const start = useController({
    control,
    name: 'schedule.startDate',
    rules: { deps: 'schedule.endDate' },
  });
  const end = useController({ control, name: 'schedule.endDate' });
  const firstRemainingDate = start.field.value > today ? start.field.value : today;
  const defaultEndDate = addDaysToDate(firstRemainingDate, DEFAULT_COURSE_DAYS - 1);
  return (
    <Column gap="sm">
      <DateTimeField
        mode="date"
        label={t('form.startDate')}
        error={start.fieldState.error?.message}
        value={start.field.value}
        onChange={start.field.onChange}
      />
      <SwitchRow
        label={t('form.hasEndDate')}
        value={end.field.value !== null}
        onChange={(hasEndDate) => end.field.onChange(hasEndDate ? defaultEndDate : null)}
      />
      {end.field.value !== null && (
        <DateTimeField
          mode="date"
          label={t('form.endDate')}
          hint={t('form.endDateHint')}
          error={end.fieldState.error?.message}
          value={end.field.value}
          onChange={end.field.onChange}
        />
      )}
    </Column>
  );
}
