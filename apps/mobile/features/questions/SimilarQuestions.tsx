import { SPECIALTY_NAMES } from '@salpim/domain/specialties';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Text } from '../../components/ui/Text';
import { useLanguage } from '../../lib/i18n';
import { useDebouncedValue } from '../../lib/use-debounced-value';
import { joinLabels } from './labels';
import { openQuestion } from './navigation';
import { useSimilarQuestions } from './queries';

const DEBOUNCE_MS = 400;

export function SimilarQuestions({ title }: { title: string }) {
  const { t } = useTranslation('questions');
  const language = useLanguage();
  const questions = useSimilarQuestions(useDebouncedValue(title, DEBOUNCE_MS)).data?.items ?? [];
  if (questions.length === 0) return null;

  return (
    <Column gap="sm">
      <Text variant="caption" color="textSubtle" role="heading">
        {t('ask.similar')}
      </Text>
      <RowGroup>
        {questions.map(({ id, title, specialty, answerCount }) => (
          <ListRow
            key={id}
            icon="chatbubbles"
            tone="mint"
            title={title}
            subtitle={joinLabels([
              SPECIALTY_NAMES[specialty][language],
              t('answerCount', { count: answerCount }),
            ])}
            onPress={() => openQuestion(id)}
          />
        ))}
      </RowGroup>
    </Column>
  );
}
