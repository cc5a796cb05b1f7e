import { PRIVACY_NOTICE } from '@salpim/domain/legal/privacy';
import { TERMS } from '@salpim/domain/legal/terms';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Layout';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { formatDate } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import { useServiceInfo } from '../account/queries';
import { NotFoundScreen } from '../shell/NotFoundScreen';

const DOCUMENTS = { terms: TERMS, privacy: PRIVACY_NOTICE };

function OperatorCard() {
  return (
    <QueryView query={useServiceInfo()} skeletonRows={1}>
      {({ operatorName, operatorContact }) => (
        <Card tone="sky">
          <Column gap="none">
            <Text variant="label">{operatorName}</Text>
            <Text color="textMuted" selectable>
              {operatorContact}
            </Text>
          </Column>
        </Card>
      )}
    </QueryView>
  );
}

export function LegalScreen() {
  const { t } = useTranslation('account');
  const language = useLanguage();
  const { document: documentName } = useLocalSearchParams();
  if (documentName !== 'terms' && documentName !== 'privacy') return <NotFoundScreen />;

  const { effectiveDate, sections } = DOCUMENTS[documentName];
  return (
    <Screen title={t(`legal.${documentName}`)}>
      <Text variant="small" color="textSubtle">
        {t('legal.revision', { date: formatDate(effectiveDate, language) })}
      </Text>
      {sections.map(({ title, paragraphs }, index) => (
        <Section key={title.en} title={`${index + 1}. ${title[language]}`}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph.en} variant="prose" color="textMuted" selectable>
              {paragraph[language]}
            </Text>
          ))}
        </Section>
      ))}
      <Section title={t('legal.operator')}>
        <OperatorCard />
      </Section>
    </Screen>
  );
}
