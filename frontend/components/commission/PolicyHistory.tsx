import { findEffectivePolicy, findNextPolicyDate } from '@tonnebook/shared/commission/calculation';
import { addDays } from '@tonnebook/shared/dates';
import { formatPercent } from '@tonnebook/shared/format';
import type { CommissionPolicy } from '@tonnebook/shared/records/commission';
import type { Member } from '@tonnebook/shared/records/team';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useClock';
import { usePolicies } from '../../hooks/useCommission';
import { useSheetState } from '../../hooks/useSheetState';
import RecordList from '../data/RecordList';
import StackScreen from '../layout/StackScreen';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import ListRow from '../ui/ListRow';
import PolicySheet from './PolicySheet';

type Props = { member: Member };

export default function PolicyHistory({ member }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const list = usePolicies(member.id);
  const addSheet = useSheetState();
  const [editedPolicyId, setEditedPolicyId] = useState<string>();
  const policies = list.data ?? [];
  const currentPolicy = findEffectivePolicy(policies, today);
  const editedPolicy = policies.find((policy) => policy.id === editedPolicyId);
  const trader = { traderId: member.id, traderName: member.name };

  function renderPolicy({ id, ratePercent, effectiveFrom }: CommissionPolicy): ReactElement {
    const nextDate = findNextPolicyDate(policies, effectiveFrom);
    return (
      <ListRow
        title={formatPercent(ratePercent)}
        subtitle={
          nextDate
            ? t('reports.policies.period', { effectiveFrom, lastDate: addDays(nextDate, -1) })
            : t('reports.policies.since', { effectiveFrom })
        }
        trailing={
          id === currentPolicy?.id ? (
            <Badge label={t('reports.policies.current')} tone="primary" />
          ) : (
            effectiveFrom > today && <Badge label={t('reports.policies.upcoming')} tone="info" />
          )
        }
        onPress={() => setEditedPolicyId(id)}
      />
    );
  }

  return (
    <StackScreen
      title={member.name}
      footer={<Button label={t('reports.policies.add')} icon="add" onPress={addSheet.open} />}
      hasOwnList
    >
      <RecordList
        list={list}
        header={<AppText color="muted">{t('reports.policies.introduction')}</AppText>}
        renderRow={renderPolicy}
        emptyState={
          <EmptyState
            icon="receipt-outline"
            title={t('reports.policies.empty.title')}
            message={t('reports.policies.empty.message', { name: member.name })}
          />
        }
      />
      {addSheet.isOpen && <PolicySheet {...trader} onClose={addSheet.close} />}
      {editedPolicy && (
        <PolicySheet
          {...trader}
          policy={editedPolicy}
          onClose={() => setEditedPolicyId(undefined)}
        />
      )}
    </StackScreen>
  );
}
