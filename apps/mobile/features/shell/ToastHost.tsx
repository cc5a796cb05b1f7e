import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { MAX_PINNED_FONT_SCALE, MaxFontScaleContext, useIsLargeText } from '../../lib/text-size';
import { usePalette } from '../../lib/theme';
import { RADII, SHADOWS, SPACING } from '../../lib/tokens';
import { hideToast, useToastStore } from '../../store/toast';

const TOAST_DURATION_MS = 5000;

// Toasts sit under the header, where neither the keyboard nor a pinned button covers them.
const HEADER_HEIGHT = 60;

export function ToastHost() {
  const palette = usePalette();
  const top = useSafeAreaInsets().top + HEADER_HEIGHT;
  const isLargeText = useIsLargeText();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  const runAction = () => {
    hideToast();
    action?.onPress();
  };
  return (
    <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
      <View role="status" style={[styles.toast, { top, backgroundColor: palette.text }]}>
        <View style={[styles.message, isLargeText && styles.fullWidth]}>
          <Text style={{ color: palette.page }}>{message}</Text>
        </View>
        {action && (
          <Touchable label={action.label} onPress={runAction} style={styles.action}>
            <Text variant="label" style={{ color: palette.page, textDecorationLine: 'underline' }}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
    boxShadow: SHADOWS.floating,
    pointerEvents: 'box-none',
  },
  message: { flexGrow: 1, flexBasis: '50%', paddingVertical: SPACING.md, pointerEvents: 'none' },
  fullWidth: { flexBasis: '100%' },
  action: { justifyContent: 'center', alignItems: 'center' },
});
