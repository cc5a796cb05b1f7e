import Slider from '@react-native-community/slider';
import { RADIUS_KM } from '@salpim/contract/facility-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { usePalette } from '../../../lib/theme';
import { MIN_TOUCH_SIZE } from '../../../lib/tokens';
import { setRadius, useFindStore } from '../find-store';

export function RadiusOptions({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation(['find', 'common']);
  const palette = usePalette();
  const radiusKm = useFindStore((state) => state.radiusKm);
  // The search runs when the thumb is released, not at every step of a drag.
  const [draggedKm, setDraggedKm] = useState<number | null>(null);

  return (
    <>
      <Text variant="title" color="brand" align="center" aria-live="polite">
        {t('radius.value', { radiusKm: draggedKm ?? radiusKm })}
      </Text>
      <Row>
        <IconButton
          icon="remove"
          label={t('radius.decrease')}
          disabled={radiusKm <= RADIUS_KM.min}
          onPress={() => setRadius(radiusKm - 1)}
        />
        <Slider
          aria-label={t('radius.title')}
          aria-valuemin={RADIUS_KM.min}
          aria-valuemax={RADIUS_KM.max}
          aria-valuenow={radiusKm}
          minimumValue={RADIUS_KM.min}
          maximumValue={RADIUS_KM.max}
          step={1}
          tapToSeek
          value={radiusKm}
          onSlidingStart={() => setDraggedKm(radiusKm)}
          // A screen reader changes the value without a drag.
          onValueChange={(value) =>
            (draggedKm === null ? setRadius : setDraggedKm)(Math.round(value))
          }
          onSlidingComplete={(value) => {
            setRadius(Math.round(value));
            setDraggedKm(null);
          }}
          minimumTrackTintColor={palette.solid}
          maximumTrackTintColor={palette.controlBorder}
          thumbTintColor={palette.solid}
          style={styles.slider}
        />
        <IconButton
          icon="add"
          label={t('radius.increase')}
          disabled={radiusKm >= RADIUS_KM.max}
          onPress={() => setRadius(radiusKm + 1)}
        />
      </Row>
      <Button label={t('common:done')} onPress={onDone} />
    </>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: MIN_TOUCH_SIZE } });
