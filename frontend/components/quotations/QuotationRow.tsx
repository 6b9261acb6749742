import { formatMoney, formatTonnes } from '@tonnebook/shared/format';
import { sumLineTonnes } from '@tonnebook/shared/pricing';
import type { Quotation } from '@tonnebook/shared/records/quotation';
import { memo, type ReactElement } from 'react';
import { openRecord } from '../../utils/navigation';
import PendingBadge from '../offline/PendingBadge';
import ListRow from '../ui/ListRow';
import StatusBadge from '../ui/StatusBadge';
import { useQuotationValidity } from './useQuotationValidity';

type Props = { quotation: Quotation };

export default memo(function QuotationRow({ quotation }: Props): ReactElement {
  const { status, validityText, isExpiringSoon } = useQuotationValidity(quotation);
  return (
    <ListRow
      title={quotation.buyerName}
      subtitle={`${quotation.number}\n${validityText ?? formatTonnes(sumLineTonnes(quotation.lines))}`}
      subtitleColor={isExpiringSoon ? 'warning' : 'muted'}
      value={formatMoney(quotation.total, quotation.currency)}
      trailing={
        <>
          <StatusBadge status={status} />
          <PendingBadge recordId={quotation.id} />
        </>
      }
      onPress={() => openRecord({ collection: 'quotations', id: quotation.id })}
    />
  );
});
