import type { Role } from '@tonnebook/shared/roles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { goBack } from '../../utils/navigation';
import EmptyState from '../ui/EmptyState';
import StackScreen from './StackScreen';

type Props = { title: string; roles: readonly Role[]; children: ReactNode };

/** Renders `children` for `roles`, and an explanation for anyone who arrives by a link. */
export default function RoleGate({ title, roles, children }: Props): ReactNode {
  const { t } = useTranslation();
  if (roles.includes(useSession().member.role)) return children;
  return (
    <StackScreen title={title}>
      <EmptyState
        icon="lock-closed-outline"
        tone="neutral"
        title={t('common.noAccess.title')}
        message={t('common.noAccess.message')}
        action={{ label: t('common.goBack'), onPress: goBack }}
      />
    </StackScreen>
  );
}
