import type { ListedAnswer } from '@salpim/contract/answers';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/ui/Badge';
import { PressableCard } from '../../components/ui/Card';
import { Column } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { formatNumber, formatTimeAgo } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import { formatDoctorName, joinLabels, toPreviewText } from './labels';
import { openQuestion } from './navigation';

export function ListedAnswerCard({ answer }: { answer: ListedAnswer }) {
  const { t } = useTranslation('questions');
  const { helpfulCount } = answer;
  const byline = joinLabels([
    formatDoctorName(answer.doctorName, t),
    formatTimeAgo(answer.createdAt, useLanguage()),
    answer.editedAt && t('answer.edited'),
    helpfulCount > 0 ? t('answer.helpfulCount', { total: formatNumber(helpfulCount) }) : null,
  ]);
  return (
    <PressableCard label={answer.questionTitle} onPress={() => openQuestion(answer.questionId)}>
      {answer.isHidden && <Badge tone="rose" icon="eye-off" label={t('status.hidden')} />}
      <Column gap="xs">
        <Text variant="label" numberOfLines={2}>
          {answer.questionTitle}
        </Text>
        <Text color="textMuted" numberOfLines={2}>
          {toPreviewText(answer.body)}
        </Text>
      </Column>
      <Text variant="small" color="textSubtle">
        {byline}
      </Text>
    </PressableCard>
  );
}
