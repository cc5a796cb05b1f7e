import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { usePalette } from '../../lib/theme';
import { FONT_FAMILY, SPACING } from '../../lib/tokens';
import { Field, useInputStyle, type FieldProps } from './Field';
import { Icon } from './Icon';
import type { Option } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps<Value extends string> extends FieldProps {
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value | null) => void;
  /** The label of the empty choice. */
  placeholder?: string;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  placeholder,
  ...field
}: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const palette = usePalette();
  const inputStyle = useInputStyle({ hasError: !!field.error });
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const emptyLabel = placeholder ?? t('choose');

  const picker = (
    <Picker<Value | ''>
      accessibilityLabel={field.label}
      prompt={field.label}
      selectedValue={value ?? ''}
      onValueChange={(selected) => onChange(selected === '' ? null : selected)}
      dropdownIconColor={palette.textSubtle}
      itemStyle={{ color: palette.text }}
      style={[styles.picker, { color: palette.text, backgroundColor: palette.card }]}
    >
      <Picker.Item label={emptyLabel} value="" />
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );

  if (Platform.OS !== 'ios') {
    return (
      <Field {...field}>
        <View style={[inputStyle, styles.pickerFrame]}>{picker}</View>
      </Field>
    );
  }

  // The iOS picker is a tall wheel, so it opens from a row that shows the current choice.
  const selectedLabel = options.find((option) => option.value === value)?.label ?? emptyLabel;
  const toggleWheel = () => {
    Keyboard.dismiss();
    setIsWheelOpen(!isWheelOpen);
  };
  return (
    <Field {...field}>
      <View style={inputStyle}>
        <Touchable
          label={`${field.label}, ${selectedLabel}`}
          aria-expanded={isWheelOpen}
          onPress={toggleWheel}
          style={styles.wheelToggle}
        >
          <Text variant="prose" color={value ? 'text' : 'textSubtle'}>
            {selectedLabel}
          </Text>
          <Icon name={isWheelOpen ? 'chevron-up' : 'chevron-down'} color="textSubtle" />
        </Touchable>
        {isWheelOpen && picker}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  pickerFrame: { paddingHorizontal: SPACING.md, overflow: 'hidden' },
  picker: { minHeight: 54, borderWidth: 0, fontFamily: FONT_FAMILY, fontSize: 16 },
  wheelToggle: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
