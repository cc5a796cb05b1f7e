import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_PINNED_FONT_SCALE, MaxFontScaleContext } from '../../lib/text-size';
import { usePalette } from '../../lib/theme';
import { SPACING } from '../../lib/tokens';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { InputScrollView } from './InputScrollView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useRefreshControl } from './use-refresh-control';

/** A separate component, so that a change of focus does not render the whole header again. */
function FocusedLightStatusBar() {
  return useIsFocused() && <StatusBar style="light" />;
}

interface FixedScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
}

/** A screen whose content does its own scrolling and padding, such as a list or a map. */
export function FixedScreen({ children, footer, floatingButton, ...header }: FixedScreenProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const bottomInset = header.isTab ? 0 : insets.bottom;
  return (
    <View style={[styles.fill, { backgroundColor: palette.page, paddingBottom: bottomInset }]}>
      {header.headerTone === 'solid' && <FocusedLightStatusBar />}
      {/* Android draws edge to edge, so like iOS it does not resize the window for the keyboard.
          The padding is the overlap with this view, which already ends above the bottom inset. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScreenHeader {...header} />
        <View style={styles.fill}>
          {children}
          {floatingButton}
        </View>
        {footer && (
          <View style={[styles.footer, { borderTopColor: palette.border }]}>
            <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>{footer}</MaxFontScaleContext>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

interface ScreenProps extends FixedScreenProps {
  /** Drawn from edge to edge above the padded content. */
  hero?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
}

/** A scrolling screen with gutters, whose children are spaced as sections. */
export function Screen({ children, hero, onRefresh, scrollRef, ...props }: ScreenProps) {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FixedScreen {...props}>
      <InputScrollView ref={scrollRef} refreshControl={refreshControl} tabIndex={0}>
        {hero}
        <View style={[styles.content, !!props.floatingButton && styles.clearOfButton]}>
          {children}
        </View>
      </InputScrollView>
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    gap: SPACING.section,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
    paddingBottom: 40,
  },
  clearOfButton: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
  },
});
