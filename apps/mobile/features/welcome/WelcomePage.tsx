import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { Column } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { RADII, SPACING } from '../../lib/tokens';

export const WELCOME_PAGES = [
  {
    name: 'ask',
    tone: 'brand',
    mainIcon: 'chatbubbles',
    icons: { first: 'shield-checkmark', second: 'library', third: 'eye-off' },
  },
  {
    name: 'find',
    tone: 'mint',
    mainIcon: 'location',
    icons: { first: 'time', second: 'calendar', third: 'ribbon' },
  },
  {
    name: 'remind',
    tone: 'amber',
    mainIcon: 'medkit',
    icons: { first: 'alarm', second: 'document-text', third: 'gift' },
  },
] as const;

const MIN_HEIGHT_FOR_ICON = 780;
const HIGHLIGHTS = ['first', 'second', 'third'] as const;

interface WelcomePageProps {
  page: (typeof WELCOME_PAGES)[number];
  width: number;
  isCurrent: boolean;
}

export function WelcomePage({ page, width, isCurrent }: WelcomePageProps) {
  const { t } = useTranslation('account');
  const { name, tone, mainIcon, icons } = page;
  const hasRoomForIcon = useWindowDimensions().height >= MIN_HEIGHT_FOR_ICON;
  return (
    <ScrollView aria-hidden={!isCurrent} style={{ width }} contentContainerStyle={styles.page}>
      <Card tone={tone} style={styles.illustration}>
        {hasRoomForIcon && (
          <Column align="center" style={styles.mainIcon}>
            <IconTile icon={mainIcon} tone={tone} size={112} isOnTint />
          </Column>
        )}
        {HIGHLIGHTS.map((highlight) => (
          <Card
            key={highlight}
            style={[
              styles.highlight,
              highlight === 'second' ? styles.shiftedRight : styles.shiftedLeft,
            ]}
          >
            <IconTile icon={icons[highlight]} tone={tone} />
            <Text variant="label">{t(`welcome.${name}.highlights.${highlight}`)}</Text>
          </Card>
        ))}
      </Card>
      <Column gap="sm" style={styles.caption}>
        <Text variant="title" role="heading" align="center">
          {t(`welcome.${name}.title`)}
        </Text>
        <Text variant="prose" color="textMuted" align="center">
          {t(`welcome.${name}.message`)}
        </Text>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    gap: SPACING.section,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
  },
  illustration: { flexGrow: 1, justifyContent: 'center', borderRadius: RADII.sheet },
  mainIcon: { marginBottom: SPACING.lg },
  highlight: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  shiftedLeft: { marginRight: '12%' },
  shiftedRight: { marginLeft: '12%' },
  // Equal heights keep the illustration still from page to page.
  caption: { minHeight: 120 },
});
