import type { ScreeningProfile } from '@salpim/domain/screening-programme';
import type { Sex } from '@salpim/domain/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../store/session';

const MIN_BIRTH_YEAR = 1900;
const YEAR_DIGIT_COUNT = 4;

/** Each field shows the account's value until it is edited. Edits are never saved. */
export function useScreeningForm(currentYear: number) {
  const { t } = useTranslation('screenings');
  const user = useUser();
  const [editedYearText, setYearText] = useState<string>();
  const [editedSex, setSex] = useState<Sex>();
  const [isTyping, setIsTyping] = useState(false);

  const yearText = editedYearText ?? String(user?.birthYear ?? '');
  const sex = editedSex ?? user?.sex;
  const birthYear = Number(yearText);
  const isYearValid =
    /^\d+$/.test(yearText.trim()) && birthYear >= MIN_BIRTH_YEAR && birthYear <= currentYear;
  const isYearComplete = yearText.length >= (isTyping ? YEAR_DIGIT_COUNT : 1);
  const profile: ScreeningProfile | null = isYearValid && sex ? { birthYear, sex } : null;

  return {
    profile,
    sex,
    setSex,
    yearFieldProps: {
      value: yearText,
      error:
        isYearComplete && !isYearValid
          ? t('birthYearError', { min: MIN_BIRTH_YEAR, max: currentYear })
          : undefined,
      onChangeText: setYearText,
      onFocus: () => setIsTyping(true),
      onBlur: () => setIsTyping(false),
    },
  };
}
