import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordStatus } from '../../constants/statusTones';
import type { ListFilters } from '../../hooks/useListFilters';
import type { LabelledAction } from '../ui/Button';
import Column from '../ui/Column';
import IconButton from '../ui/IconButton';
import PillGroup from '../ui/PillGroup';
import Row from '../ui/Row';
import SearchInput from '../ui/SearchInput';

type Props<Status extends RecordStatus> = {
  filters: ListFilters<Status>;
  /** Omit it for a list without search. */
  searchLabel?: string;
  addAction?: LabelledAction;
  statuses?: readonly Status[];
  statusCounts?: Partial<Record<Status, number>>;
};

export default function ListToolbar<Status extends RecordStatus>({
  filters,
  searchLabel,
  addAction,
  statuses,
  statusCounts,
}: Props<Status>): ReactElement {
  const { t } = useTranslation();
  const getStatusLabel = (status: RecordStatus): string => t(`common.status.${status}`);
  return (
    <>
      {searchLabel !== undefined && (
        <Row>
          <Column isFlexible>
            <SearchInput
              label={searchLabel}
              value={filters.typedText}
              onChange={filters.setTypedText}
            />
          </Column>
          {addAction && <IconButton {...addAction} icon="add" variant="primary" />}
        </Row>
      )}
      {statuses && (
        <PillGroup<Status | 'all'>
          options={[
            { value: 'all', label: t('common.all') },
            ...statuses.map((status) => ({
              value: status,
              label: [getStatusLabel(status), statusCounts?.[status]].filter(Boolean).join(' '),
            })),
          ]}
          value={filters.status ?? 'all'}
          onChange={(value) => filters.setStatus(value === 'all' ? undefined : value)}
        />
      )}
    </>
  );
}
