import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { usePalette } from '../../lib/theme';
import { RADII, SPACING } from '../../lib/tokens';
import { answerConfirmation, useConfirmationStore } from '../../store/confirmation';

export function ConfirmationDialog() {
  const { t } = useTranslation();
  const palette = usePalette();
  const pending = useConfirmationStore((state) => state.pending);
  if (!pending) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={pending.title}
      onRequestClose={() => answerConfirmation(false)}
    >
      <SafeAreaView style={[styles.scrim, { backgroundColor: palette.scrim }]}>
        <ScrollView
          alwaysBounceVertical={false}
          style={[styles.dialog, { backgroundColor: palette.card }]}
          contentContainerStyle={styles.content}
        >
          <Column gap="sm">
            <Text variant="heading" role="heading">
              {pending.title}
            </Text>
            <Text color="textMuted">{pending.message}</Text>
          </Column>
          <Column gap="sm">
            <Button
              variant={pending.isDestructive ? 'danger' : 'primary'}
              label={pending.confirmLabel}
              onPress={() => answerConfirmation(true)}
            />
            <Button
              variant="outline"
              label={pending.cancelLabel ?? t('cancel')}
              onPress={() => answerConfirmation(false)}
            />
          </Column>
        </ScrollView>
      </SafeAreaView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'center' },
  dialog: { flexGrow: 0, margin: SPACING.section, borderRadius: RADII.sheet },
  content: { gap: SPACING.section, padding: SPACING.section },
});
