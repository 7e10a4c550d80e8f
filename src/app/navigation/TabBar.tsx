import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, Platform, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TabRoutes } from '../../shared/navigation';
import { createStyles, durations, spacing } from '../../shared/theme';
import { Icon, type IconName, Text, Touchable } from '../../shared/ui';
import { UnsavedChangesBar } from '../../widgets/storage/UnsavedChangesBar';

const TABS = {
  PeopleTab: { icon: 'users', titleKey: 'tabs.people' },
  HistoryTab: { icon: 'history', titleKey: 'tabs.history' },
  SettingsTab: { icon: 'settings', titleKey: 'tabs.settings' },
} as const;

/** VoiceOver has no trait for a tab. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const PRESS_SPRING = { duration: durations.normal, dampingRatio: 0.55 };

type TabProps = {
  title: string;
  icon: IconName;
  isSelected: boolean;
  onPress: () => void;
};

function Tab({ title, icon, isSelected, onPress }: TabProps): ReactElement {
  const styles = useStyles();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.value }],
  }));
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role={TAB_ROLE}
      label={title}
      aria-selected={isSelected}
      onPress={onPress}
      onPressIn={() => scale.set(withSpring(0.88, PRESS_SPRING))}
      onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
      style={styles.tab}
    >
      <Animated.View style={scaleStyle}>
        <Icon name={icon} size={26} color={color} />
      </Animated.View>
      <Text
        variant="tabLabel"
        color={color}
        weight={isSelected ? 'semibold' : 'medium'}
      >
        {title}
      </Text>
    </Touchable>
  );
}

type Props = BottomTabBarProps & { onHeightChange: (height: number) => void };

export function TabBar({
  state,
  navigation,
  onHeightChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const reportHeightToScreens = useContext(BottomTabBarHeightCallbackContext);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    reportHeightToScreens?.(nativeEvent.layout.height);
    onHeightChange(nativeEvent.layout.height);
  }

  return (
    <View onLayout={handleLayout}>
      <UnsavedChangesBar />
      <View
        role="tablist"
        style={[styles.bar, { paddingBottom: insets.bottom }]}
      >
        {state.routes.map((route, index) => {
          const { icon, titleKey } = TABS[route.name as keyof TabRoutes];
          return (
            <Tab
              key={route.key}
              title={t(titleKey)}
              icon={icon}
              isSelected={index === state.index}
              onPress={() => {
                // The focused tab's stack returns to its first screen on this event.
                navigation.emit({
                  type: 'tabPress',
                  target: route.key,
                  canPreventDefault: true,
                });
                if (index !== state.index) {
                  navigation.navigate(route.name);
                }
              }}
            />
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
}));
