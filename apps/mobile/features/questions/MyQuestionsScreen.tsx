import { QUESTION_STATUSES, type QuestionStatus } from '@salpim/domain/question';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FloatingButton } from '../../components/ui/FloatingButton';
import { PagedList } from '../../components/ui/PagedList';
import { FixedScreen, Screen } from '../../components/ui/Screen';
import { SPACING } from '../../lib/tokens';
import { useUser } from '../../store/session';
import { SignInPrompt } from '../account/SignInPrompt';
import { FilterChips } from './FilterChips';
import { getDisplayStatus } from './labels';
import { openAsk } from './navigation';
import { useMyQuestions } from './queries';
import { StatusBadge } from './QuestionBadges';
import { QuestionCard } from './QuestionCard';

function MyQuestionList() {
  const { t } = useTranslation('questions');
  const [status, setStatus] = useState<QuestionStatus>();
  const query = useMyQuestions(status);

  const askQuestion = () => {
    // Ask returns here, where the new question must not be filtered out.
    setStatus(undefined);
    openAsk();
  };

  return (
    <FixedScreen
      title={t('mine.title')}
      floatingButton={<FloatingButton icon="create" label={t('list.ask')} onPress={askQuestion} />}
    >
      <View style={styles.filters}>
        <FilterChips
          options={QUESTION_STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
      </View>
      <PagedList
        key={status}
        query={query}
        renderItem={(question) => (
          <QuestionCard
            question={question}
            status={{
              label: t(`status.${getDisplayStatus(question)}`),
              badges: <StatusBadge question={question} />,
            }}
          />
        )}
        empty={
          status
            ? { icon: 'funnel', tone: 'neutral', title: t('mine.noMatchTitle') }
            : { icon: 'chatbubbles', title: t('mine.emptyTitle'), message: t('mine.emptyMessage') }
        }
      />
    </FixedScreen>
  );
}

export function MyQuestionsScreen() {
  const { t } = useTranslation('questions');
  if (useUser()) return <MyQuestionList />;
  return (
    <Screen title={t('mine.title')}>
      <SignInPrompt icon="chatbubbles" title={t('mine.signInTitle')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
});
