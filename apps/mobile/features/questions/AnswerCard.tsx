import type { Answer } from '@salpim/contract/answers';
import { SPECIALTY_NAMES } from '@salpim/domain/specialties';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/ui/Avatar';
import { Card } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { Column, Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { formatDate } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import { EvidenceNoteCard } from './EvidenceNoteCard';
import { formatDoctorName, joinLabels } from './labels';

export function AnswerCard({ answer, actions }: { answer: Answer; actions?: ReactNode }) {
  const { t } = useTranslation('questions');
  const language = useLanguage();
  return (
    <Card>
      <Row gap="md">
        <Avatar name={answer.doctorName ?? undefined} />
        <Column gap="none" grow>
          <Text variant="subheading">{formatDoctorName(answer.doctorName, t)}</Text>
          <Text variant="small" color="textSubtle">
            {joinLabels([
              SPECIALTY_NAMES[answer.specialty][language],
              formatDate(answer.createdAt, language),
              answer.editedAt && t('answer.edited'),
            ])}
          </Text>
        </Column>
      </Row>
      <Row>
        <Chip
          role="button"
          icon="business"
          trailingIcon="chevron-forward"
          label={answer.hospitalName}
          onPress={() => router.push(`/facilities/${answer.hospitalId}`)}
        />
      </Row>
      <Text variant="prose" selectable>
        {answer.body}
      </Text>
      {answer.evidenceNote && <EvidenceNoteCard note={answer.evidenceNote} />}
      <Text variant="small" color="textSubtle">
        {t('answer.disclaimer')}
      </Text>
      {actions}
    </Card>
  );
}
