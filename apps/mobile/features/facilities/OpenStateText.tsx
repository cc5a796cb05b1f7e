import { StyleSheet } from 'react-native';
import { Text } from '../../components/ui/Text';
import type { OpenStateLabel } from './open-state';

export function OpenStateText({ text, tone }: OpenStateLabel) {
  return (
    <Text variant="small" color={tone} style={tone !== 'neutral' && styles.emphasis}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ emphasis: { fontWeight: '700' } });
