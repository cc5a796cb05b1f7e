import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { MAX_PINNED_FONT_SCALE } from '../../lib/text-size';
import { usePalette } from '../../lib/theme';
import { FONT_FAMILY, RADII, SPACING } from '../../lib/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';

interface SearchFieldProps extends Omit<TextInputProps, 'maxLength' | 'style'> {
  /** Serves as both the placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Row style={[styles.field, { backgroundColor: palette.fill }]}>
      <Icon name="search" color="textSubtle" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.textSubtle}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        {...inputProps}
        style={[styles.input, { color: palette.text }]}
      />
      {inputProps.value !== '' && (
        <IconButton
          isPlain
          icon="close-circle"
          color="textSubtle"
          label={t('clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, borderRadius: RADII.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    fontFamily: FONT_FAMILY,
    fontSize: 15,
    fontWeight: '500',
  },
});
