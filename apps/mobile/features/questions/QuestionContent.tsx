import type { Question } from '@salpim/contract/questions';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { formatTimeAgo } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import { joinLabels } from './labels';
import { SpecialtyBadge, StatusBadge } from './QuestionBadges';

export function QuestionContent({ question }: { question: Question }) {
  const { t } = useTranslation('questions');
  const { ageBand, sex } = question;
  const byline = joinLabels([
    question.authorName ?? t('member'),
    ageBand && t(`ageBands.${ageBand}`),
    sex && t(`sexes.${sex}`),
    formatTimeAgo(question.createdAt, useLanguage()),
  ]);
  return (
    <Column>
      <Row wrap>
        <SpecialtyBadge specialty={question.specialty} />
        <StatusBadge question={question} />
      </Row>
      <Column gap="xs">
        <Text variant="title" role="heading">
          {question.title}
        </Text>
        <Text variant="small" color="textSubtle">
          {byline}
        </Text>
      </Column>
      <Text variant="prose" selectable>
        {question.body}
      </Text>
    </Column>
  );
}
