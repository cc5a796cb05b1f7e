import type { DailyQuiz } from '@salpim/contract/quiz';
import { Column } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { formatDate } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';

export function QuizQuestion({ quiz }: { quiz: DailyQuiz }) {
  const language = useLanguage();
  return (
    <Column gap="sm">
      <Text variant="caption" color="brand">
        {formatDate(quiz.date, language)}
      </Text>
      <Text variant="title" role="heading">
        {quiz.question}
      </Text>
    </Column>
  );
}
