import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/ui/Chip';
import type { Option } from '../../components/ui/option';

interface FilterChipsProps<Value extends string> {
  options: Option<Value>[];
  /** Undefined selects "All". */
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: FilterChipsProps<Value>) {
  const { t } = useTranslation('questions');
  return (
    <ChipRow>
      {[{ value: undefined, label: t('all') }, ...options].map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
