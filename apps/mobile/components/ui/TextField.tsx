import type { LengthRange } from '@salpim/contract/schemas';
import { countCharacters } from '@salpim/domain/text';
import { useState, type Ref } from 'react';
import { Controller, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { formatNumber } from '../../lib/format';
import { MAX_FONT_SCALE } from '../../lib/text-size';
import { usePalette } from '../../lib/theme';
import { SPACING } from '../../lib/tokens';
import { Field, useInputStyle, type FieldProps } from './Field';
import { Text } from './Text';

// `maxLength` is omitted because it breaks Hangul composition.
interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'maxLength'> {
  value: string;
  /** Shows a character counter. */
  length?: LengthRange;
  ref?: Ref<TextInput>;
}

function CharacterCounter({ value, max }: { value: string; max: number }) {
  const { t } = useTranslation();
  const characterCount = countCharacters(value);
  return (
    <Text variant="caption" color={characterCount > max ? 'rose' : 'textSubtle'}>
      {t('characterCount', { current: formatNumber(characterCount), max: formatNumber(max) })}
    </Text>
  );
}

export function TextField({
  label,
  hint,
  error,
  length,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const inputStyle = useInputStyle({ hasError: !!error, isFocused });
  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      counter={length && <CharacterCounter value={inputProps.value} max={length.max} />}
    >
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={palette.textSubtle}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[inputStyle, inputProps.multiline && styles.multiline, style]}
      />
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'error'
> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...props}
          ref={field.ref}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  // The maximum height keeps the caret above the keyboard on small phones.
  multiline: {
    minHeight: 140,
    maxHeight: 220,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.lg,
    lineHeight: 24,
    textAlignVertical: 'top',
  },
});
