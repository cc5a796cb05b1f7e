import { parseReference } from '@salpim/domain/links';
import { StyleSheet } from 'react-native';
import { openLink } from '../../lib/links';
import { SPACING } from '../../lib/tokens';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

function ReferenceItem({ reference }: { reference: string }) {
  const { title, url } = parseReference(reference);
  if (!url) {
    return (
      <Row style={styles.item}>
        <Icon name="document-text-outline" size={16} color="textSubtle" />
        <Text variant="small" color="textMuted">
          {title}
        </Text>
      </Row>
    );
  }
  return (
    <Touchable role="link" label={title} onPress={() => openLink(url)} style={styles.item}>
      <Icon name="open-outline" size={16} color="brand" />
      <Text variant="small" color="brand">
        {title}
      </Text>
    </Touchable>
  );
}

export function ReferenceList({ references }: { references: string[] }) {
  return (
    <Column gap="none">
      {references.map((reference, index) => (
        <ReferenceItem key={index} reference={reference} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
});
