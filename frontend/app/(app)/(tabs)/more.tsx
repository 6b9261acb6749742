import { buildKycReviewQuery } from '@tonnebook/shared/dashboard/attention';
import { isManager } from '@tonnebook/shared/permissions';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import TabScreen from '../../../components/layout/TabScreen';
import Badge from '../../../components/ui/Badge';
import Button from '../../../components/ui/Button';
import IconButton from '../../../components/ui/IconButton';
import IconCircle from '../../../components/ui/IconCircle';
import LabelledSection from '../../../components/ui/LabelledSection';
import ListRow from '../../../components/ui/ListRow';
import RowGroup from '../../../components/ui/RowGroup';
import { MORE_MENU, type MenuItem } from '../../../constants/moreMenu';
import { useSession } from '../../../contexts/SessionContext';
import { useAggregate } from '../../../hooks/data/useAggregate';
import { useUnsentWrites } from '../../../hooks/data/useQueuedWrites';
import { useSignOut } from '../../../hooks/useSignOut';
import { useOverdueTaskCount } from '../../../hooks/useTasks';

export default function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  const signOutAction = useSignOut();
  const badgeCounts = {
    tasks: useOverdueTaskCount(),
    customers: useAggregate(buildKycReviewQuery(), { isEnabled: isManager(member) }).data?.count,
    unsentChanges: useUnsentWrites().length,
  };

  function renderBadge(name: MenuItem['name']): ReactNode {
    const hasBadge =
      name === 'tasks' || name === 'unsentChanges' || (name === 'customers' && isManager(member));
    if (!hasBadge || !badgeCounts[name]) return null;
    return (
      <Badge
        label={t(`navigation.badge.${name}`, { count: badgeCounts[name] })}
        tone={name === 'tasks' ? 'danger' : 'warning'}
      />
    );
  }

  return (
    <TabScreen
      title={t('navigation.tabs.more')}
      subtitle={`${member.name} · ${t(`common.role.${member.role}`)}`}
      headerActions={
        <IconButton
          icon="search-outline"
          label={t('common.search')}
          onPress={() => router.push('/search')}
        />
      }
    >
      {MORE_MENU.map((section) => (
        <LabelledSection key={section.name} label={t(`navigation.sections.${section.name}`)}>
          <RowGroup>
            {section.items
              .filter(({ roles }) => !roles || roles.includes(member.role))
              .map(({ name, href, icon, tone }) => (
                <ListRow
                  key={name}
                  title={t(`navigation.menu.${name}.title`)}
                  subtitle={t(`navigation.menu.${name}.subtitle`)}
                  leading={<IconCircle icon={icon} tone={tone} />}
                  trailing={renderBadge(name)}
                  onPress={() => router.push(href)}
                />
              ))}
          </RowGroup>
        </LabelledSection>
      ))}
      <Button
        label={t('session.signOut')}
        icon="log-out-outline"
        variant="secondary"
        isLoading={signOutAction.isRunning}
        onPress={signOutAction.run}
      />
    </TabScreen>
  );
}
