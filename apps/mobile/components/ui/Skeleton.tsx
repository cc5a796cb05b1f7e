import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { usePalette } from '../../lib/theme';
import { RADII, SPACING } from '../../lib/tokens';
import { Column, Row } from './Layout';

const PULSE_DURATION_MS = 900;

export function Skeleton({ rowCount = 5 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const fill = { backgroundColor: usePalette().border };
  const opacity = useSharedValue(0.8);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.35, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.list, { opacity }]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md">
          <View style={[styles.tile, fill]} />
          <Column gap="sm" grow>
            <View style={[styles.line, fill, { width: '85%' }]} />
            <View style={[styles.line, fill, { width: '55%' }]} />
          </Column>
        </Row>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.section, paddingVertical: SPACING.md },
  tile: { width: 48, height: 48, borderRadius: RADII.control },
  line: { height: 14, borderRadius: RADII.sm },
});
