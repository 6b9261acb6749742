import {
  LINE_FILTERS,
  selectLines,
  type CommissionReport,
  type LineFilter,
} from '@tonnebook/shared/commission/report';
import { formatMonth } from '@tonnebook/shared/format';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryState } from '../../hooks/data/queryState';
import RecordList from '../data/RecordList';
import StackScreen from '../layout/StackScreen';
import NoMatchState from '../ui/NoMatchState';
import EmptyState from '../ui/EmptyState';
import PillGroup from '../ui/PillGroup';
import CommissionFooter from './CommissionFooter';
import LineCard from './LineCard';
import OpenMonthNotice from './OpenMonthNotice';
import PayoutNotice from './PayoutNotice';
import PolicySheet, { type PolicyTarget } from './PolicySheet';
import SummaryCard from './SummaryCard';

type Props = {
  report: CommissionReport;
  /** Supplies the error and the retry of a failed refresh. */
  query: QueryState<unknown>;
  /** `undefined` lists the lines of every trader in `report`. */
  traderId: string | undefined;
};

export default function CommissionLinesScreen({ report, query, traderId }: Props): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const [filter, setFilter] = useState<LineFilter>(
    LINE_FILTERS.find((name) => name === params.filter) ?? 'all',
  );
  const [policyTarget, setPolicyTarget] = useState<PolicyTarget>();
  const { month, lines } = report;
  const trader = report.traders.find((candidate) => candidate.traderId === traderId);
  const filterOptions = LINE_FILTERS.filter(
    (name) => name === filter || selectLines(lines, name).length > 0,
  ).map((name) => ({ value: name, label: t(`reports.commission.filter.${name}`) }));

  return (
    <StackScreen
      title={[formatMonth(month), trader?.traderName].filter(Boolean).join(' · ')}
      footer={<CommissionFooter summary={report} traderId={traderId} />}
      hasOwnList
    >
      <RecordList
        list={{
          ...query,
          collection: 'commissionLines',
          data: selectLines(lines, filter),
          hasMore: false,
          loadMore: () => undefined,
        }}
        shape="cards"
        header={
          <>
            <SummaryCard summary={report} />
            <OpenMonthNotice summary={report} />
            {trader && <PayoutNotice month={month} trader={trader} />}
            {lines.length > 0 && (
              <PillGroup<LineFilter> options={filterOptions} value={filter} onChange={setFilter} />
            )}
          </>
        }
        renderRow={(line) => (
          <LineCard line={line} showsTrader={!trader} onSetRate={setPolicyTarget} />
        )}
        emptyState={
          lines.length > 0 ? (
            <NoMatchState searchText="" onClear={() => setFilter('all')} />
          ) : (
            <EmptyState
              icon="wallet-outline"
              title={t('reports.commission.empty.title', { month })}
              message={t('reports.commission.empty.message')}
            />
          )
        }
      />
      {policyTarget && <PolicySheet {...policyTarget} onClose={() => setPolicyTarget(undefined)} />}
    </StackScreen>
  );
}
