import type { RecordTypes } from '@tonnebook/shared/collections';
import { formatDateTime } from '@tonnebook/shared/format';
import type { ContactFields } from '@tonnebook/shared/records/crm';
import { formatCountry } from '@tonnebook/shared/reference/countries';
import type { ReactElement } from 'react';
import type { RecordStatus } from '../../constants/statusTones';
import { openRecord } from '../../utils/navigation';
import ContractRow from '../contracts/ContractRow';
import QuotationRow from '../quotations/QuotationRow';
import ReceivableRow from '../receivables/ReceivableRow';
import ShipmentRow from '../shipments/ShipmentRow';
import Avatar from '../ui/Avatar';
import IconCircle from '../ui/IconCircle';
import ListRow from '../ui/ListRow';
import StatusBadge from '../ui/StatusBadge';

export type ListedCollection =
  'leads' | 'customers' | 'tasks' | 'quotations' | 'contracts' | 'shipments' | 'receivables';

function renderCompanyRow(
  collection: 'leads' | 'customers',
  record: ContactFields & { id: string },
  status?: RecordStatus,
): ReactElement {
  return (
    <ListRow
      title={record.company}
      subtitle={[record.contactName, formatCountry(record.country)].filter(Boolean).join(' · ')}
      leading={<Avatar name={record.company} />}
      trailing={status && <StatusBadge status={status} />}
      onPress={() => openRecord({ collection, id: record.id })}
    />
  );
}

/** The row of each record type in drill-downs and search results. */
export const ROW_RENDERERS: {
  [Name in ListedCollection]: (record: RecordTypes[Name]) => ReactElement;
} = {
  leads: (lead) => renderCompanyRow('leads', lead, lead.status),
  customers: (customer) => renderCompanyRow('customers', customer),
  tasks: (task) => (
    <ListRow
      title={task.title}
      subtitle={[formatDateTime(task.dueAt), task.linkedLabel].filter(Boolean).join(' · ')}
      leading={<IconCircle icon="alarm-outline" tone="warning" />}
      onPress={() => openRecord({ collection: 'tasks', id: task.id })}
    />
  ),
  quotations: (quotation) => <QuotationRow quotation={quotation} />,
  contracts: (contract) => <ContractRow contract={contract} />,
  shipments: (shipment) => <ShipmentRow shipment={shipment} />,
  receivables: (receivable) => <ReceivableRow receivable={receivable} />,
};
