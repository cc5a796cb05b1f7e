import { MAX_TIMES_PER_DAY } from '@salpim/contract/medications';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { Field } from '../../../components/ui/Field';
import { IconButton } from '../../../components/ui/IconButton';
import { Column, Row } from '../../../components/ui/Layout';
import { getDevice } from '../../../device/device';
import type { FormPartProps } from './form-values';

const PRESETS = [
  ['08:00'],
  ['08:00', '19:00'],
  ['08:00', '13:00', '19:00'],
  ['08:00', '13:00', '19:00', '22:00'],
];
const SUGGESTED_TIMES = ['08:00', '19:00', '13:00', '22:00', '16:00', '10:00'];

export function TimesField({ control }: FormPartProps) {
  const { t } = useTranslation('medications');
  const { DateTimeInput } = getDevice();
  const { field, fieldState } = useController({ control, name: 'schedule.times' });
  const { value: times, onChange: setTimes } = field;

  return (
    <Column gap="sm">
      <Field label={t('form.times')} error={fieldState.error?.message}>
        <Row wrap gap="xs" role="radiogroup" aria-label={t('form.times')}>
          {PRESETS.map((preset) => (
            <Chip
              key={preset.length}
              role="radio"
              label={t('form.timesPerDay', { count: preset.length })}
              isSelected={preset.length === times.length}
              onPress={() => setTimes(preset.length === times.length ? times : preset)}
            />
          ))}
        </Row>
        {times.map((time, index) => (
          <Row key={index} align="flex-start">
            <Column grow>
              <DateTimeInput
                mode="time"
                label={t('form.timeLabel', { position: index + 1 })}
                value={time}
                hasError={fieldState.invalid && times.indexOf(time) !== times.lastIndexOf(time)}
                onChange={(newTime) =>
                  setTimes(times.map((item, itemIndex) => (itemIndex === index ? newTime : item)))
                }
              />
            </Column>
            {times.length > 1 && (
              <IconButton
                icon="close"
                label={t('form.removeTime', { position: index + 1 })}
                onPress={() => setTimes(times.filter((_, itemIndex) => itemIndex !== index))}
                style={styles.removeButton}
              />
            )}
          </Row>
        ))}
      </Field>
      {times.length < MAX_TIMES_PER_DAY && (
        <Button
          isCompact
          variant="tinted"
          icon="add"
          label={t('form.addTime')}
          onPress={() =>
            setTimes([...times, SUGGESTED_TIMES.find((time) => !times.includes(time))])
          }
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ removeButton: { marginTop: 6 } });
