import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import TabBar, { type TabDefinition } from '../../../components/layout/TabBar';
import { useOverdueTaskCount } from '../../../hooks/useTasks';

export default function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const count = useOverdueTaskCount();
  const badge =
    count > 0 ? { count, accessibilityLabel: t('navigation.overdueTasks', { count }) } : undefined;
  const tabs: TabDefinition[] = [
    { routeName: 'index', label: t('navigation.tabs.dashboard'), icon: 'grid' },
    { routeName: 'leads', label: t('navigation.tabs.leads'), icon: 'people' },
    { routeName: 'deals', label: t('navigation.tabs.deals'), icon: 'briefcase' },
    { routeName: 'prices', label: t('navigation.tabs.prices'), icon: 'trending-up' },
    { routeName: 'more', label: t('navigation.tabs.more'), icon: 'menu', badge },
  ];
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    />
  );
}
