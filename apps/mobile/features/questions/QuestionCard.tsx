import type { QuestionSummary } from '@salpim/contract/questions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/ui/Badge';
import { PressableCard } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { Column, Divider, Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { formatTimeAgo } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import { formatDoctorName, joinLabels, toPreviewText } from './labels';
import { openQuestion } from './navigation';
import { SpecialtyBadge } from './QuestionBadges';
import { RejectionNotice } from './StatusNotice';

interface QuestionCardProps {
  question: QuestionSummary;
  /** Replaces the evidence badge. `label` is what a screen reader says for `badges`. */
  status?: { label: string; badges: ReactNode };
  onPress?: () => void;
}

function CardFooter({ question }: { question: QuestionSummary }) {
  const { t } = useTranslation('questions');
  const { firstAnswer, answerCount, ageBand, sex } = question;
  const timeAgo = formatTimeAgo(question.answeredAt ?? question.createdAt, useLanguage());
  if (!firstAnswer) {
    return (
      <Text variant="small" color="textSubtle">
        {joinLabels([ageBand && t(`ageBands.${ageBand}`), sex && t(`sexes.${sex}`), timeAgo])}
      </Text>
    );
  }
  return (
    <>
      <Divider />
      <Row>
        <IconTile icon="medkit" size={36} />
        <Column gap="none" grow>
          <Text variant="small" numberOfLines={1}>
            {joinLabels([formatDoctorName(firstAnswer.doctorName, t), firstAnswer.hospitalName])}
          </Text>
          <Text variant="caption" color="textSubtle">
            {joinLabels([t('answerCount', { count: answerCount }), timeAgo])}
          </Text>
        </Column>
      </Row>
    </>
  );
}

export function QuestionCard({ question, status, onPress }: QuestionCardProps) {
  const { t } = useTranslation('questions');
  const { title, firstAnswer } = question;
  return (
    <PressableCard
      label={status?.label ? `${title}, ${status.label}` : title}
      onPress={onPress ?? (() => openQuestion(question.id))}
    >
      <Row justify="space-between" wrap>
        <SpecialtyBadge specialty={question.specialty} />
        {status?.badges}
        {!status && firstAnswer?.hasEvidence && (
          <Badge tone="sky" icon="library" label={t('answer.evidence')} />
        )}
      </Row>
      <Column gap="xs">
        <Text variant="subheading" numberOfLines={3}>
          {title}
        </Text>
        <Text color="textMuted" numberOfLines={2}>
          {toPreviewText(firstAnswer?.excerpt ?? question.body)}
        </Text>
      </Column>
      <RejectionNotice question={question} />
      <CardFooter question={question} />
    </PressableCard>
  );
}
