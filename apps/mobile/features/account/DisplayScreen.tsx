import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import type { Option } from '../../components/ui/option';
import { RowGroup } from '../../components/ui/RowGroup';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { usePreferences, type Preferences } from '../../store/preferences';
import { LANGUAGE_OPTIONS } from './language-options';

const THEMES = ['system', 'light', 'dark'] as const;

interface PreferenceSectionProps<Name extends 'language' | 'theme'> {
  name: Name;
  title: string;
  options: Option<Preferences[Name]>[];
}

function PreferenceSection<Name extends 'language' | 'theme'>({
  name,
  title,
  options,
}: PreferenceSectionProps<Name>) {
  const currentValue = usePreferences((preferences) => preferences[name]);
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title}>
        <RowGroup>
          {options.map(({ value, label }) => (
            <ChoiceRow
              key={value}
              role="radio"
              label={label}
              isChecked={value === currentValue}
              onPress={() => void usePreferences.setState({ [name]: value })}
            />
          ))}
        </RowGroup>
      </View>
    </Section>
  );
}

export function DisplayScreen() {
  const { t } = useTranslation('account');
  return (
    <Screen title={t('display.title')}>
      <PreferenceSection
        name="language"
        title={t('display.language')}
        options={[{ value: 'system', label: t('display.systemLanguage') }, ...LANGUAGE_OPTIONS]}
      />
      <PreferenceSection
        name="theme"
        title={t('display.theme')}
        options={THEMES.map((value) => ({ value, label: t(`display.themes.${value}`) }))}
      />
    </Screen>
  );
}
