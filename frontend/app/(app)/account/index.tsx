import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppLockRow from '../../../components/account/AppLockRow';
import NameSheet, { NAME_DRAFT_KEY } from '../../../components/account/NameSheet';
import StackScreen from '../../../components/layout/StackScreen';
import RelatedWrites from '../../../components/offline/RelatedWrites';
import MemberHeader from '../../../components/team/MemberHeader';
import IconCircle from '../../../components/ui/IconCircle';
import LabelledSection from '../../../components/ui/LabelledSection';
import ListRow from '../../../components/ui/ListRow';
import PillGroup from '../../../components/ui/PillGroup';
import RowGroup from '../../../components/ui/RowGroup';
import { useSession } from '../../../contexts/SessionContext';
import { useThemePreference, type ThemePreference } from '../../../contexts/ThemeContext';
import { useDeleteAccount } from '../../../hooks/useAccount';
import { useSheetState } from '../../../hooks/useSheetState';

const THEME_PREFERENCES: ThemePreference[] = ['system', 'light', 'dark'];

export default function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  const { preference, setPreference } = useThemePreference();
  const nameSheet = useSheetState(NAME_DRAFT_KEY);
  const deleteAction = useDeleteAccount();
  return (
    <StackScreen title={t('team.account.title')}>
      <RelatedWrites recordId={member.id} />
      <MemberHeader member={member} />
      <LabelledSection label={t('team.account.profile')}>
        <RowGroup>
          <ListRow
            title={t('team.account.name')}
            subtitle={member.name}
            leading={<IconCircle icon="person-outline" tone="info" />}
            onPress={nameSheet.open}
          />
        </RowGroup>
      </LabelledSection>
      <LabelledSection label={t('team.account.appearance')}>
        <PillGroup
          options={THEME_PREFERENCES.map((value) => ({
            value,
            label: t(`team.account.theme.${value}`),
          }))}
          value={preference}
          onChange={setPreference}
        />
      </LabelledSection>
      <LabelledSection label={t('team.account.security')}>
        <RowGroup>
          <ListRow
            title={t('team.password.change')}
            subtitle={t('team.password.changeHint')}
            leading={<IconCircle icon="key-outline" tone="warning" />}
            onPress={() => router.push('/account/password')}
          />
          <AppLockRow />
        </RowGroup>
      </LabelledSection>
      <RowGroup>
        <ListRow
          title={t('team.account.delete')}
          titleColor="danger"
          subtitle={t('team.account.deleteHint')}
          leading={<IconCircle icon="trash-outline" tone="danger" />}
          onPress={deleteAction.run}
        />
      </RowGroup>
      {nameSheet.isOpen && <NameSheet onClose={nameSheet.close} />}
    </StackScreen>
  );
}
