/** The server's spreadsheets and the app's English locale use the same words. */
import type { AdjustmentCause, CommissionLineStatus } from '../records/commission';
import type { MonthState } from './months';

export const LINE_STATUS_LABELS: Record<CommissionLineStatus, string> = {
  OpeningDeficit: 'Owed from last month',
  Credited: 'Credited',
  Adjustment: 'Adjustment',
  ClosingDeficit: 'Moved to next month',
  CarriedForward: 'Carried forward',
};

export const ADJUSTMENT_CAUSE_LABELS: Record<AdjustmentCause, string> = {
  claim: 'Credit note for a claim',
  policyChanged: 'Commission policy changed',
  valueChanged: 'Shipment value changed',
  deliveryBackdated: 'Delivery backdated to a locked month',
  deliveryPostponed: 'Delivery moved to a later month',
  deliveryUndone: 'Delivery undone',
};

export const MONTH_STATE_LABELS: Record<MonthState, string> = {
  Open: 'In progress',
  Closed: 'Not locked',
  Locked: 'Locked',
};
