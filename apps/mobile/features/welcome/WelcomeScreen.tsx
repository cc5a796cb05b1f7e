import { Stack } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { BrandMark } from '../../components/ui/BrandMark';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { Column, Row } from '../../components/ui/Layout';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Text } from '../../components/ui/Text';
import { useLanguage } from '../../lib/i18n';
import { goBack } from '../../lib/navigation';
import { usePalette } from '../../lib/theme';
import { RADII, SPACING } from '../../lib/tokens';
import { usePreferences } from '../../store/preferences';
import { LANGUAGE_OPTIONS } from '../account/language-options';
import { WELCOME_PAGES, WelcomePage } from './WelcomePage';

function PageIndicator({ pageIndex }: { pageIndex: number }) {
  const { t } = useTranslation('account');
  const palette = usePalette();
  const label = t('welcome.progress', { current: pageIndex + 1, total: WELCOME_PAGES.length });
  const currentStyle = { width: SPACING.section, backgroundColor: palette.tones.brand.strong };
  return (
    <Row justify="center" accessible role="img" aria-label={label}>
      {WELCOME_PAGES.map(({ name }, index) => (
        <View
          key={name}
          style={[
            styles.dot,
            index === pageIndex ? currentStyle : { backgroundColor: palette.controlBorder },
          ]}
        />
      ))}
    </Row>
  );
}

export function WelcomeScreen() {
  const { t } = useTranslation(['account', 'common']);
  const language = useLanguage();
  const { width } = useWindowDimensions();
  const pagerRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex >= WELCOME_PAGES.length - 1;
  const showNextPage = () => pagerRef.current?.scrollTo({ x: (pageIndex + 1) * width });

  // On unmount, so that leaving by the system's Back button counts too.
  useEffect(() => () => void usePreferences.setState({ hasSeenWelcome: true }), []);

  return (
    <SafeAreaView style={styles.screen}>
      <Stack.Screen options={{ animation: 'none', gestureEnabled: false }} />
      <Row justify="space-between" wrap style={styles.bar}>
        <Row>
          <BrandMark size={40} />
          <Text variant="heading">{t('common:appName')}</Text>
        </Row>
        <SegmentedControl
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={(value) => void usePreferences.setState({ language: value })}
        />
      </Row>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {WELCOME_PAGES.map((page, index) => (
          <WelcomePage key={page.name} page={page} width={width} isCurrent={index === pageIndex} />
        ))}
      </ScrollView>
      <Column gap="gutter" style={styles.bar}>
        <PageIndicator pageIndex={pageIndex} />
        <ButtonRow>
          {!isLastPage && <Button variant="outline" label={t('welcome.skip')} onPress={goBack} />}
          <Button
            label={t(isLastPage ? 'welcome.start' : 'welcome.next')}
            onPress={isLastPage ? goBack : showNextPage}
          />
        </ButtonRow>
      </Column>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  bar: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
  dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADII.pill },
});
