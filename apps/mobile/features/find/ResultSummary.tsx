import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { MAX_PINNED_FONT_SCALE } from '../../lib/text-size';
import { usePalette } from '../../lib/theme';
import { RADII, SPACING } from '../../lib/tokens';
import { joinFacts } from '../facilities/format';
import { requestDeviceLocation, useLocationStore } from './location';
import type { FindResults } from './queries';

export interface ResultViewProps {
  results: FindResults;
  onEnterArea: () => void;
}

/** The count pill, which names the search centre, and the button that locates the device. */
export function ResultSummary({ results, onEnterArea }: ResultViewProps) {
  const { t } = useTranslation('find');
  const palette = usePalette();
  const { data, search } = results;
  const { center } = search;
  const isNearDevice = center.source === 'device';
  const isLocating = useLocationStore((state) => state.isLocating);
  const isBusy = isLocating || (!data && results.isFetching);

  const centerName = center.source === 'area' ? center.area.label : t(`center.${center.source}`);
  const count = data?.items.length ?? 0;
  const countText = data?.isTruncated
    ? t('results.nearest', { max: count })
    : t('results.count', { count });
  const summary =
    isLocating && !isNearDevice
      ? t('location.locating')
      : joinFacts([centerName, data && countText]);

  return (
    <Row justify="space-between" style={styles.row}>
      <Touchable
        label={summary}
        accessibilityHint={t('center.change')}
        onPress={onEnterArea}
        style={[styles.pill, { backgroundColor: palette.card, borderColor: palette.border }]}
      >
        {isBusy ? (
          <ActivityIndicator aria-hidden color={palette.tones.brand.strong} />
        ) : (
          <Icon name="location" size={16} color="brand" />
        )}
        <Text
          variant="small"
          aria-live="polite"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          style={styles.text}
        >
          {summary}
        </Text>
      </Touchable>
      <IconButton
        icon="locate"
        color={isNearDevice ? 'brand' : 'text'}
        label={t('location.recenter')}
        onPress={() => void requestDeviceLocation()}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { pointerEvents: 'box-none' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.hero,
    borderWidth: 1,
  },
  text: { fontWeight: '700' },
});
