import type { Answer } from '@salpim/contract/answers';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { formatNumber } from '../../lib/format';
import { useUser } from '../../store/session';
import { openAnswerEditor, openReport } from './navigation';
import { useToggleHelpful } from './queries';

function HelpfulChip({ answer }: { answer: Answer }) {
  const { t } = useTranslation('questions');
  const user = useUser();
  const mutation = useToggleHelpful(answer);
  const total = formatNumber(answer.helpfulCount);
  return (
    <Chip
      icon="thumbs-up-outline"
      label={answer.helpfulCount > 0 ? t('answer.helpfulCount', { total }) : t('answer.helpful')}
      isSelected={answer.isMarkedHelpful}
      onPress={() => (user ? mutation.mutate() : router.push('/sign-in'))}
    />
  );
}

export function AnswerActions({ answer }: { answer: Answer }) {
  const { t } = useTranslation('questions');
  if (answer.isHidden) return <Notice tone="rose" icon="eye-off" message={t('answer.hidden')} />;
  if (answer.isMine) {
    return (
      <Button
        isCompact
        variant="outline"
        icon="create-outline"
        label={t('answer.correct')}
        onPress={() => openAnswerEditor(answer.questionId)}
      />
    );
  }
  return (
    <Row justify="space-between">
      <HelpfulChip answer={answer} />
      <IconButton
        isPlain
        icon="flag-outline"
        color="textSubtle"
        label={t('answer.report')}
        onPress={() => openReport('answer', answer.id)}
      />
    </Row>
  );
}
