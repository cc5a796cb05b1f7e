import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionProps {
  title: string;
  onSeeAll?: () => void;
  children: ReactNode;
}

export function Section({ title, onSeeAll, children }: SectionProps) {
  const { t } = useTranslation();
  return (
    <Column gap={onSeeAll ? 'xs' : 'md'}>
      <Row justify="space-between" gap="none" wrap>
        <Text variant="subheading" role="heading">
          {title}
        </Text>
        {onSeeAll && (
          <Touchable label={`${t('seeAll')}: ${title}`} onPress={onSeeAll} style={styles.link}>
            <Text variant="small" color="brand" style={styles.linkText}>
              {t('seeAll')}
            </Text>
            <Icon name="chevron-forward" size={14} color="brand" />
          </Touchable>
        )}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  linkText: { fontWeight: '700' },
});
