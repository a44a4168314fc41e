import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { TabRoutes } from './types';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';

const TAB_ICONS = {
  Today: 'sunny',
  Meetings: 'calendar',
  Assistant: 'sparkles',
  Work: 'briefcase',
  Inbox: 'mail',
} as const;

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();

  return (
    <View role="tablist" testID="tab-bar" style={styles.bar}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isActive = index === state.index;
        const { tabBarBadge, tabBarAccessibilityLabel } = descriptors[route.key]?.options ?? {};
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={tabBarAccessibilityLabel}
            aria-selected={isActive}
            onPress={() => navigation.navigate(name, route.params)}
            style={styles.tab}
          >
            <View style={[styles.pill, isActive && styles.activePill]}>
              <Icon
                name={isActive ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                color={isActive ? 'onPrimary' : 'textSecondary'}
              />
              {tabBarBadge ? (
                <View style={styles.badge}>
                  <AppText
                    variant="caption"
                    color="onPrimary"
                    allowFontScaling={false}
                    numberOfLines={1}
                  >
                    {tabBarBadge}
                  </AppText>
                </View>
              ) : null}
            </View>
            <AppText
              variant="caption"
              color={isActive ? 'accent' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {t(`common.tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  bar: {
    flexDirection: 'row',
    paddingBottom: runtime.insets.bottom,
    borderTopWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.background,
  },
  tab: { flex: 1, alignItems: 'center', gap: theme.spacing.xs, paddingVertical: theme.spacing.sm },
  pill: {
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radius.card,
  },
  activePill: { backgroundColor: theme.colors.primary },
  badge: {
    position: 'absolute',
    top: -theme.spacing.xs,
    right: 0,
    minWidth: theme.spacing.lg,
    alignItems: 'center',
    paddingHorizontal: theme.spacing.xs,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.recording,
  },
}));
