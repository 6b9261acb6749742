import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import TabScreen from '../../../components/layout/TabScreen';
import AppText from '../../../components/ui/AppText';
import Button from '../../../components/ui/Button';
import Column from '../../../components/ui/Column';
import IconCircle from '../../../components/ui/IconCircle';
import ListRow from '../../../components/ui/ListRow';
import RowGroup from '../../../components/ui/RowGroup';
import { MORE_MENU } from '../../../constants/moreMenu';
import { useSession } from '../../../contexts/SessionContext';
import { useSignOut } from '../../../hooks/useSignOut';

export default function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  const signOutAction = useSignOut();
  return (
    <TabScreen
      title={t('navigation.tabs.more')}
      subtitle={`${member.name} · ${t(`common.role.${member.role}`)}`}
    >
      {MORE_MENU.map((section) => (
        <Column key={section.name} gap="sm">
          <AppText role="heading" variant="label" color="muted">
            {t(`navigation.sections.${section.name}`)}
          </AppText>
          <RowGroup>
            {section.items
              .filter(({ roles }) => !roles || roles.includes(member.role))
              .map(({ name, href, icon, tone }) => (
                <ListRow
                  key={name}
                  title={t(`navigation.menu.${name}.title`)}
                  subtitle={t(`navigation.menu.${name}.subtitle`)}
                  leading={<IconCircle icon={icon} tone={tone} />}
                  onPress={() => router.push(href)}
                />
              ))}
          </RowGroup>
        </Column>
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
