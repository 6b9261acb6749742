import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_CONTENT_WIDTH, RADII, SPACING, type Theme } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

export interface TabDefinition {
  routeName: string;
  label: string;
  icon: 'grid' | 'people' | 'briefcase' | 'trending-up' | 'menu';
  badge?: { count: number; accessibilityLabel: string };
}

type Props = Pick<BottomTabBarProps, 'state' | 'navigation' | 'insets'> & { tabs: TabDefinition[] };

export default function TabBar({ state, navigation, insets, tabs }: Props): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabList}>
        {tabs.map(({ routeName, label, icon, badge }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? 'primary' : 'muted';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              aria-label={badge ? `${label}, ${badge.accessibilityLabel}` : label}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <AppText
                variant="smallStrong"
                color={color}
                numberOfLines={1}
                allowFontScaling={false}
              >
                {label}
              </AppText>
              <View style={styles.icon}>
                <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
                {badge && (
                  <View style={styles.badge}>
                    <AppText
                      variant="smallStrong"
                      color="onPrimary"
                      align="center"
                      allowFontScaling={false}
                      numberOfLines={1}
                    >
                      {badge.count > 99 ? '99+' : badge.count}
                    </AppText>
                  </View>
                )}
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    bar: {
      alignItems: 'center',
      paddingHorizontal: SPACING.xs,
      borderTopWidth: 1,
      borderColor: theme.border,
      backgroundColor: theme.sheet,
    },
    tabList: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, flexDirection: 'row' },
    // The label precedes the badge, as in the accessible name.
    tab: {
      flex: 1,
      flexDirection: 'column-reverse',
      alignItems: 'center',
      gap: 2,
      paddingVertical: SPACING.sm,
    },
    // Yoga limits the badge to the width of this view.
    icon: { paddingHorizontal: SPACING.md },
    badge: {
      position: 'absolute',
      top: -SPACING.xs,
      right: 0,
      minWidth: 18,
      paddingHorizontal: SPACING.xs,
      paddingVertical: 1,
      borderRadius: RADII.pill,
      backgroundColor: theme.tones.danger.text,
    },
  });
