import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useInputStyle } from '../../components/ui/Field';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { formatClockTime, parseClockTime } from '../../lib/clock-time';
import { formatDate } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import { useAppColorScheme } from '../../lib/theme';
import type { DateTimeInputProps } from '../date-time-input';

const MODES = {
  date: { pattern: 'yyyy-MM-dd', parse: parseISO, describe: formatDate, icon: 'calendar-outline' },
  time: {
    pattern: 'HH:mm',
    parse: parseClockTime,
    describe: formatClockTime,
    icon: 'time-outline',
  },
} as const;

export function NativeDateTimeInput({
  mode,
  label,
  value,
  onChange,
  hasError,
}: DateTimeInputProps) {
  const language = useLanguage();
  const colorScheme = useAppColorScheme();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const inputStyle = useInputStyle({ hasError, isFocused: isWheelOpen });
  const { pattern, parse, describe, icon } = MODES[mode];
  const valueText = describe(value, language);
  const pickerProps = {
    mode,
    value: parse(value),
    onValueChange: (_event: unknown, date: Date) => onChange(format(date, pattern)),
  };

  // Android shows a dialog; iOS shows a wheel under the field.
  const togglePicker = () => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps);
    else setIsWheelOpen(!isWheelOpen);
  };

  return (
    <View>
      <Touchable
        label={`${label}, ${valueText}`}
        onPress={togglePicker}
        style={[inputStyle, styles.field]}
      >
        <Text variant="prose">{valueText}</Text>
        <Icon name={isWheelOpen ? 'chevron-up' : icon} color="textSubtle" />
      </Touchable>
      {isWheelOpen && (
        <DateTimePicker
          {...pickerProps}
          accessibilityLabel={label}
          display="spinner"
          locale={language}
          themeVariant={colorScheme}
          style={styles.wheel}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  wheel: { alignSelf: 'center' },
});
