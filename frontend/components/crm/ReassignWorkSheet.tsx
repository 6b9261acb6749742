import { buildOpenWorkQueries } from '@tonnebook/shared/crm/openWork';
import type { Member } from '@tonnebook/shared/records/team';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAggregate } from '../../hooks/data/useAggregate';
import { buildCommandWrite, type WriteRequest } from '../../services/writeQueue/writeRequests';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import EmptyState from '../ui/EmptyState';
import Sheet from '../ui/Sheet';
import StatRow from '../ui/StatRow';
import ReassignFormSheet from './ReassignFormSheet';

type Props = { member: Member; onClose(): void };

/** Offers to give all of `member`'s open leads, customers, tasks and quotations to someone else. */
export default function ReassignWorkSheet({ member, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const queries = buildOpenWorkQueries(member.id);
  const totals = [
    { label: t('crm.reassign.work.leads'), count: useAggregate(queries.leads).data?.count },
    { label: t('crm.reassign.work.customers'), count: useAggregate(queries.customers).data?.count },
    { label: t('crm.reassign.work.tasks'), count: useAggregate(queries.tasks).data?.count },
    {
      label: t('crm.reassign.work.quotations'),
      count: useAggregate(queries.quotations).data?.count,
    },
  ];
  const stats = totals.map(({ label, count }) => ({ label, value: String(count ?? '–') }));
  const title = t('crm.reassign.workTitle', { name: member.name });

  function buildWrite(ownerId: string): WriteRequest {
    const target = { collection: 'members', recordId: member.id, label: title } as const;
    return buildCommandWrite(target, 'reassignMemberWork', { memberId: member.id, ownerId });
  }

  if (totals.every(({ count }) => count === 0)) {
    return (
      <Sheet title={title} onClose={onClose}>
        <EmptyState
          icon="checkmark-done-outline"
          title={t('crm.reassign.noWork.title')}
          message={t('crm.reassign.noWork.message', { name: member.name })}
          action={{ label: t('common.done'), onPress: onClose }}
          isCompact
        />
      </Sheet>
    );
  }
  return (
    <ReassignFormSheet
      title={title}
      currentOwnerId={member.id}
      buildWrite={buildWrite}
      onSaved={onClose}
      onClose={onClose}
    >
      <Card>
        <StatRow stats={stats} />
      </Card>
      <AppText color="muted">{t('crm.reassign.workMessage')}</AppText>
    </ReassignFormSheet>
  );
}
