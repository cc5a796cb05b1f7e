import type { ReactNode } from 'react';
import { usePalette } from '../../lib/theme';
import { FONT_FAMILY, RADII, SPACING } from '../../lib/tokens';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The outline and type shared by text inputs, pickers and date fields. */
export function useInputStyle({ hasError = false, isFocused = false } = {}) {
  const palette = usePalette();
  const restingBorder = isFocused ? palette.tones.brand.strong : palette.controlBorder;
  return {
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: hasError ? palette.tones.rose.strong : restingBorder,
    backgroundColor: palette.card,
    color: palette.text,
    fontFamily: FONT_FAMILY,
    fontSize: 16,
    fontWeight: '500',
  } as const;
}

export function FieldError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <Row gap="xs" role="alert" aria-live="polite">
      <Icon name="alert-circle" size={16} color="rose" />
      <Text variant="small" color="rose">
        {message}
      </Text>
    </Row>
  );
}

export function Field({
  label,
  hint,
  error,
  counter,
  children,
}: FieldProps & { counter?: ReactNode; children: ReactNode }) {
  return (
    <Column gap="sm">
      <Row justify="space-between" wrap>
        <Text variant="label">{label}</Text>
        {counter}
      </Row>
      {children}
      <FieldError message={error} />
      {!!hint && !error && (
        <Text variant="small" color="textSubtle">
          {hint}
        </Text>
      )}
    </Column>
  );
}
