import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../lib/theme';
import { RADII, SPACING } from '../../lib/tokens';
import { registerOpenSheet } from '../../store/sheets';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

const MAX_HEIGHT_RATIO = 0.88;
const ANIMATION = { duration: 260 };

interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

// The library's default parts carry English accessibility labels, so all three are replaced.
function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('cancel')}
      accessibilityHint=""
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background, { backgroundColor: usePalette().card }]} />;
}

function SheetHandle() {
  return <View style={[styles.handle, { backgroundColor: usePalette().controlBorder }]} />;
}

/** A bottom sheet for choices. Text entry belongs on a `Screen`, which avoids the keyboard. */
export function Sheet({ isOpen, title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.gutter;
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;

  useEffect(() => {
    const modal = modalRef.current;
    if (!isOpen || !modal) return;
    Keyboard.dismiss();
    modal.present();
    isPresented.current = true;
    const unregisterSheet = registerOpenSheet();
    const backSubscription =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', () => {
            modal.dismiss();
            return true;
          })
        : undefined;
    return () => {
      unregisterSheet();
      backSubscription?.remove();
      if (isPresented.current) modal.dismiss();
    };
  }, [isOpen]);

  const handleDismiss = () => {
    isPresented.current = false;
    if (isOpen) onClose();
  };

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION}
      maxDynamicContentSize={maxHeight}
      // Horizontal drags belong to sliders and chip rows.
      activeOffsetY={[-8, 8]}
      failOffsetX={[-8, 8]}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom }]}
        >
          <Row justify="space-between">
            <Text variant="heading" role="heading">
              {title}
            </Text>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </Row>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: SPACING.md,
    borderRadius: RADII.pill,
  },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.gutter },
});
