import { formatPercent } from '@tonnebook/shared/format';
import type { Member } from '@tonnebook/shared/records/team';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useClock';
import { usePolicies } from '../../hooks/useCommission';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Badge from '../ui/Badge';
import ListRow from '../ui/ListRow';

type Props = { member: Member };

export default memo(function MemberPolicyRow({ member }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, name, role, active } = member;
  const policies = usePolicies(id, useToday()).data;
  const policy = policies?.[0];
  return (
    <ListRow
      title={name}
      subtitle={active ? t(`common.role.${role}`) : t('reports.policies.deactivated')}
      leading={<Avatar name={name} />}
      value={policy && formatPercent(policy.ratePercent)}
      trailing={
        policy ? (
          <AppText variant="small" color="muted" align="right">
            {t('reports.policies.since', { effectiveFrom: policy.effectiveFrom })}
          </AppText>
        ) : (
          policies && (
            <Badge
              label={t('reports.commission.noRate')}
              tone={active && role === 'Trader' ? 'warning' : 'neutral'}
            />
          )
        )
      }
      hasChevron={false}
      onPress={() => router.push(`/commission-policies/${id}`)}
    />
  );
});
