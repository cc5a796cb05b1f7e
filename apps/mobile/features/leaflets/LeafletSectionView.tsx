import type { LeafletSection, LeafletSectionKind } from '@salpim/contract/leaflets';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/ui/Card';
import type { IconName } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import { Column, Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import type { Tone } from '../../lib/tokens';

const SECTION_TILES: Record<LeafletSectionKind, { icon: IconName; tone: Tone }> = {
  uses: { icon: 'medkit', tone: 'sky' },
  directions: { icon: 'time', tone: 'sky' },
  warnings: { icon: 'warning', tone: 'amber' },
  precautions: { icon: 'hand-left', tone: 'amber' },
  interactions: { icon: 'restaurant', tone: 'amber' },
  sideEffects: { icon: 'pulse', tone: 'amber' },
  storage: { icon: 'file-tray', tone: 'sky' },
};

export function LeafletSectionView({ kind, paragraphs }: LeafletSection) {
  const { t } = useTranslation('leaflets');
  const isWarning = kind === 'warnings';
  const content = (
    <Column>
      <Row gap="md">
        <IconTile {...SECTION_TILES[kind]} size={36} isOnTint={isWarning} />
        <Text variant="heading" role="heading">
          {t(`sections.${kind}`)}
        </Text>
      </Row>
      {paragraphs.map((paragraph, index) => (
        <Text
          key={index}
          variant="prose"
          accessibilityLanguage="ko"
          selectable
          style={styles.paragraph}
        >
          {paragraph}
        </Text>
      ))}
    </Column>
  );
  return isWarning ? <Card tone="amber">{content}</Card> : content;
}

// Larger than other prose, because leaflets are dense and many of their readers are elderly.
const styles = StyleSheet.create({ paragraph: { fontSize: 18, lineHeight: 30 } });
