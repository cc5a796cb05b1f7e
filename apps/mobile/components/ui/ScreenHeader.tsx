import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '../../lib/navigation';
import {
  MAX_PINNED_FONT_SCALE,
  MAX_SHARED_ROW_FONT_SCALE,
  MaxFontScaleContext,
  useIsLargeText,
} from '../../lib/text-size';
import { usePalette } from '../../lib/theme';
import { SPACING, type Palette, type Tone } from '../../lib/tokens';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  /** Tab screens have a large title and no back button. */
  isTab?: boolean;
  headerTone?: Tone | 'solid';
  headerLeading?: ReactNode;
  headerActions?: ReactNode;
  onBack?: () => void;
}

export function getHeaderColor(palette: Palette, tone: ScreenHeaderProps['headerTone']): string {
  if (!tone) return palette.page;
  return tone === 'solid' ? palette.solid : palette.tones[tone].soft;
}

export function ScreenHeader({
  title,
  isTab,
  headerTone,
  headerLeading,
  headerActions,
  onBack = goBack,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const paddingTop = useSafeAreaInsets().top + SPACING.sm;
  const backgroundColor = getHeaderColor(usePalette(), headerTone);
  return (
    <MaxFontScaleContext value={headerActions ? MAX_SHARED_ROW_FONT_SCALE : MAX_PINNED_FONT_SCALE}>
      <Row
        gap={isLargeText && !isTab && headerActions ? 'xs' : 'md'}
        style={[styles.header, { paddingTop, backgroundColor }]}
      >
        {!isTab && <IconButton icon="chevron-back" label={t('back')} onPress={() => onBack()} />}
        {headerLeading}
        <Column grow justify="center" style={styles.title}>
          {!!title && (
            <Text
              role="heading"
              variant={isTab && !headerLeading ? 'title' : 'subheading'}
              color={headerTone === 'solid' ? 'onSolid' : 'text'}
              numberOfLines={2}
            >
              {title}
            </Text>
          )}
        </Column>
        {headerActions && <Row>{headerActions}</Row>}
      </Row>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
  title: { minHeight: 44 },
});
