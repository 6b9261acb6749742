import { calculateAgeing } from '../../services/deals/ageing';
import { applyCustomerCredit } from './applyCustomerCredit';
import { createCreditNote } from './createCreditNote';
import { createPayment } from './createPayment';
import { createReceivable } from './createReceivable';
import { deletePayment } from './deletePayment';
import { exportReceivables } from './exportReceivables';
import { getCustomerBalances } from './getCustomerBalances';
import { getCustomerLedgers } from './getCustomerLedgers';
import { voidReceivable } from './voidReceivable';

export const billingHandlers = {
  applyCustomerCredit,
  createCreditNote,
  createPayment,
  createReceivable,
  deletePayment,
  exportReceivables,
  getCustomerBalances,
  getCustomerLedgers,
  getReceivablesAgeing: calculateAgeing,
  voidReceivable,
};
