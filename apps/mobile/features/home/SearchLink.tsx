import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { MAX_PINNED_FONT_SCALE } from '../../lib/text-size';
import { usePalette } from '../../lib/theme';
import { RADII, SPACING } from '../../lib/tokens';

/** Looks like a search field and opens the search screen. */
export function SearchLink() {
  const { t } = useTranslation('home');
  const palette = usePalette();
  return (
    <Touchable
      label={t('search')}
      onPress={() => router.push('/search')}
      style={[styles.link, { backgroundColor: palette.fill }]}
    >
      <Icon name="search" color="textSubtle" />
      <Text color="textSubtle" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
        {t('search')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderRadius: RADII.control,
  },
});
