import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { usePalette } from '../../lib/theme';
import { RADII } from '../../lib/tokens';
import { useFindStore } from './find-store';

export function ViewToggle() {
  const { t } = useTranslation('find');
  const backgroundColor = usePalette().tones.brand.soft;
  const otherView = useFindStore(({ view }) => (view === 'map' ? 'list' : 'map'));
  return (
    <Touchable
      label={t(`view.${otherView}`)}
      onPress={() => useFindStore.setState({ view: otherView })}
      style={[styles.toggle, { backgroundColor }]}
    >
      <Icon name={otherView} size={19} color="brand" />
      <Text variant="caption" color="brand" maxFontSizeMultiplier={1.4}>
        {t(`view.${otherView}`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    width: 50,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
});
