import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { usePalette } from '../../lib/theme';
import { RADII, SHADOWS } from '../../lib/tokens';

export const TAB_ICONS = {
  index: 'home',
  qna: 'chatbubbles',
  find: 'location',
  library: 'book',
  me: 'person',
} as const;

type TabName = keyof typeof TAB_ICONS;

function TabIcon({ name, isSelected }: { name: TabName; isSelected: boolean }) {
  const palette = usePalette();
  const icon = isSelected ? TAB_ICONS[name] : (`${TAB_ICONS[name]}-outline` as const);
  if (name !== 'find')
    return <Icon name={icon} size={23} color={isSelected ? 'brand' : 'textSubtle'} />;
  return (
    <View
      style={[styles.raisedButton, { backgroundColor: palette.solid, borderColor: palette.card }]}
    >
      <Icon name={icon} size={24} color="onSolid" />
    </View>
  );
}

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  routeKey: string;
  name: TabName;
  isSelected: boolean;
}

const TabButton = memo(function TabButton({
  routeKey,
  name,
  isSelected,
  navigation,
}: TabButtonProps) {
  const { t } = useTranslation();
  const label = t(`tabs.${name}`);
  const openTab = () => {
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isSelected) navigation.navigate(name);
  };
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isSelected}
      onPress={openTab}
      style={styles.tab}
    >
      <TabIcon name={name} isSelected={isSelected} />
      <Text
        variant="caption"
        color={isSelected ? 'brand' : 'textSubtle'}
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const palette = usePalette();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: palette.card,
          borderTopColor: palette.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          routeKey={route.key}
          name={route.name as TabName}
          isSelected={state.index === index}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingBottom: 6,
  },
  label: { flexShrink: 0 },
  raisedButton: {
    width: 56,
    height: 56,
    marginBottom: -3,
    borderWidth: 4,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: SHADOWS.card,
  },
});
