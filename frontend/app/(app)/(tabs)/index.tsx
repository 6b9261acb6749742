import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import TabScreen from '../../../components/layout/TabScreen';
import { useSession } from '../../../contexts/SessionContext';

export default function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const { member, tenant } = useSession();
  return (
    <TabScreen
      title={t('dashboard.greeting', { firstName: member.name.split(' ')[0] })}
      subtitle={tenant.name}
    >
      {null}
    </TabScreen>
  );
}
