import { AGE_BANDS } from '@salpim/domain/question';
import { SPECIALTIES, SPECIALTY_NAMES } from '@salpim/domain/specialties';
import { SEXES } from '@salpim/domain/user';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/ui/Chip';
import { Field } from '../../components/ui/Field';
import { Row } from '../../components/ui/Layout';
import { SelectField } from '../../components/ui/SelectField';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useLanguage } from '../../lib/i18n';
import { useUser } from '../../store/session';
import type { AskFormControl } from './use-ask-form';

interface AskFieldProps {
  control: AskFormControl;
}

export function SpecialtyField({ control }: AskFieldProps) {
  const { t } = useTranslation('questions');
  const language = useLanguage();
  const { field, fieldState } = useController({ control, name: 'specialty' });
  return (
    <SelectField
      label={t('ask.specialty')}
      hint={t('ask.specialtyHint')}
      error={fieldState.error?.message}
      options={SPECIALTIES.map((value) => ({ value, label: SPECIALTY_NAMES[value][language] }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

export function AgeBandField({ control }: AskFieldProps) {
  const { t } = useTranslation('questions');
  const { field } = useController({ control, name: 'ageBand' });
  return (
    <SelectField
      label={t('ask.ageBand')}
      placeholder={t('ask.notGiven')}
      options={AGE_BANDS.map((value) => ({ value, label: t(`ageBands.${value}`) }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

export function SexField({ control }: AskFieldProps) {
  const { t } = useTranslation('questions');
  const { field } = useController({ control, name: 'sex' });
  return (
    <Field label={t('ask.sex')}>
      <Row wrap role="radiogroup" aria-label={t('ask.sex')}>
        {[null, ...SEXES].map((sex) => (
          <Chip
            key={sex}
            role="radio"
            label={t(sex ? `sexes.${sex}` : 'ask.notGiven')}
            isSelected={field.value === sex}
            onPress={() => field.onChange(sex)}
          />
        ))}
      </Row>
    </Field>
  );
}

export function AnonymousField({ control }: AskFieldProps) {
  const { t } = useTranslation('questions');
  const nickname = useUser()?.nickname;
  const { field } = useController({ control, name: 'anonymous' });
  const isAnonymous = field.value ?? true;
  return (
    <SwitchRow
      label={t('ask.anonymous')}
      description={t('ask.shownAs', { name: isAnonymous ? t('member') : nickname })}
      value={isAnonymous}
      onChange={field.onChange}
    />
  );
}
