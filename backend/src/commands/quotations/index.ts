import { acceptQuotation } from './acceptQuotation';
import { createQuotation } from './createQuotation';
import { deleteQuotation } from './deleteQuotation';
import { markQuotationSent } from './markQuotationSent';
import { repriceQuotation } from './repriceQuotation';
import { updateQuotation } from './updateQuotation';

export const quotationsHandlers = {
  acceptQuotation,
  createQuotation,
  deleteQuotation,
  markQuotationSent,
  repriceQuotation,
  updateQuotation,
};
