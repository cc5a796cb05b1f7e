import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../lib/theme';
import { RADII } from '../../lib/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

/** Shows the first character of `name`, or a person icon without one. */
export function Avatar({ name = '', size = 44 }: { name?: string; size?: number }) {
  const [initial] = Array.from(name.toUpperCase());
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: usePalette().solid }]}
    >
      {initial ? (
        <Text
          variant="label"
          color="onSolid"
          allowFontScaling={false}
          style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
        >
          {initial}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.45} color="onSolid" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
});
