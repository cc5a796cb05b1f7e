import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Column } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useIsLargeText } from '../../lib/text-size';
import { usePalette } from '../../lib/theme';
import { RADII, SPACING } from '../../lib/tokens';

export function HospitalsTile() {
  const { t } = useTranslation('library');
  const isLargeText = useIsLargeText();
  const { solid, onSolid } = usePalette();
  return (
    <Touchable
      label={t('encyclopedia.hospitals')}
      onPress={() => router.push('/hospitals')}
      style={[styles.tile, { backgroundColor: solid }]}
    >
      <Column gap="xs" grow style={styles.text}>
        <Text variant="subheading" color="onSolid">
          {t('encyclopedia.hospitals')}
        </Text>
        <Text variant="small" color="onSolidMuted">
          {t('encyclopedia.hospitalsHint')}
        </Text>
      </Column>
      {!isLargeText && (
        <View aria-hidden style={styles.building}>
          <Svg width={88} height={72} viewBox="0 0 88 72">
            <Path
              d="M0 72V36a5 5 0 0 1 5-5h39v-9h39a5 5 0 0 1 5 5v45z"
              fill={onSolid}
              opacity={0.4}
            />
            <Path d="M22 72V7a7 7 0 0 1 7-7h30a7 7 0 0 1 7 7v65z" fill={onSolid} />
            <Path d="M41 9h6v6h6v6h-6v6h-6v-6h-6v-6h6zM38 72V62a6 6 0 0 1 12 0v10z" fill={solid} />
            <Path
              d="M31 36h3M42.5 36h3M54 36h3M31 46h3M42.5 46h3M54 46h3M9 42h4M9 53h4M75 33h4M75 44h4M75 55h4"
              stroke={solid}
              strokeWidth={4}
              strokeLinecap="round"
              opacity={0.6}
            />
          </Svg>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    borderRadius: RADII.hero,
  },
  text: { paddingVertical: SPACING.gutter },
  building: { alignSelf: 'flex-end' },
});
