import type { EvidenceNote } from '@salpim/contract/answers';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Column, Row } from '../../components/ui/Layout';
import { ReferenceList } from '../../components/ui/ReferenceList';
import { Text } from '../../components/ui/Text';

export function EvidenceNoteCard({ note }: { note: EvidenceNote }) {
  const { t } = useTranslation('questions');
  return (
    <Card tone="sky">
      <Column gap="xs">
        <Row>
          <Icon name="library" size={18} color="sky" />
          <Text variant="label" color="sky" role="heading">
            {t('answer.evidenceNote')}
          </Text>
        </Row>
        {note.isOutdated && (
          <Text variant="caption" color="textMuted">
            {t('answer.evidenceOutdated')}
          </Text>
        )}
        <Text selectable>{note.text}</Text>
        <ReferenceList references={note.references} />
      </Column>
    </Card>
  );
}
