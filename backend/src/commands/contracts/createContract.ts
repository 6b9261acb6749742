import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { buildLeadPatch } from '@tonnebook/shared/crm/leads';
import { ZERO_AMOUNT } from '@tonnebook/shared/deals/amounts';
import { buildDocumentSearchTokens } from '@tonnebook/shared/documentSearch';
import { AppError } from '@tonnebook/shared/errors';
import type { Viewer } from '@tonnebook/shared/permissions';
import type { Customer } from '@tonnebook/shared/records/crm';
import type { Quotation } from '@tonnebook/shared/records/quotation';
import type { ContractSource } from '@tonnebook/shared/deals/contractInput';
import type { MemberContext } from '../../services/context';
import { convertLeadToCustomer } from '../../services/crm/leadConversion';
import { buildEditableFields } from '../../services/deals/contractFields';
import { issueProforma } from '../../services/deals/contracts';
import { allocateDocumentNumber } from '../../services/documentNumbers';
import { runOperation } from '../../services/operations';
import type { RecordTransaction } from '../../services/recordTransaction';

async function loadQuotationCustomer(
  transaction: RecordTransaction,
  quotation: Quotation,
): Promise<Customer> {
  const { number, status, contractId, customerId, leadId } = quotation;
  if (status !== 'Accepted')
    throw new AppError('contract-quotation-not-accepted', `Quotation ${number} is ${status}`);
  if (contractId)
    throw new AppError('contract-quotation-used', `Quotation ${number} has contract ${contractId}`);
  if (customerId) return transaction.getRecord('customers', customerId);
  if (!leadId) throw new Error(`Quotation ${number} has neither a customerId nor a leadId`);
  return convertLeadToCustomer(transaction, await transaction.getRecord('leads', leadId));
}

async function loadSource(
  transaction: RecordTransaction,
  viewer: Viewer,
  { collection, id }: ContractSource,
): Promise<{ customer: Customer; quotation?: Quotation }> {
  if (collection === 'customers')
    return { customer: await transaction.getAccessibleRecord(viewer, collection, id) };
  if (collection === 'leads') {
    const lead = await transaction.getAccessibleRecord(viewer, collection, id);
    return { customer: await convertLeadToCustomer(transaction, lead) };
  }
  const quotation = await transaction.getAccessibleRecord(viewer, collection, id);
  return { quotation, customer: await loadQuotationCustomer(transaction, quotation) };
}

async function markLeadWon(transaction: RecordTransaction, leadId: string): Promise<void> {
  const lead = await transaction.findRecord('leads', leadId);
  if (!lead || lead.status === 'Won') return;
  transaction.updateRecord(
    'leads',
    leadId,
    buildLeadPatch(lead, { status: 'Won' }, transaction.context.now),
  );
}

export function createContract(
  context: MemberContext,
  input: ParsedInput<'createContract'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const { customer, quotation } = await loadSource(transaction, context.member, input.source);
    const fields = await buildEditableFields(transaction, context, input.contract, {
      defaultTraderId: quotation?.traderId ?? customer.ownerId,
      agreedPricing: quotation,
    });
    const number = await allocateDocumentNumber(transaction, 'SC', fields.contractDate);
    const { contactName, email, phone, address, country } = customer;
    const contract = transaction.createRecord(
      'contracts',
      {
        ...fields,
        number,
        customerId: customer.id,
        customerName: customer.company,
        buyerContact: { contactName, email, phone, address, country },
        quotationId: quotation?.id ?? null,
        status: 'Open',
        isClosedShort: false,
        shippedTonnes: '0.000',
        lastShipmentNumber: 0,
        paid: ZERO_AMOUNT,
        searchTokens: buildDocumentSearchTokens([number], [customer.company]),
      },
      input.contractId,
    );
    await issueProforma(transaction, context, contract);
    if (customer.leadId) await markLeadWon(transaction, customer.leadId);
    if (quotation)
      transaction.updateRecord('quotations', quotation.id, { contractId: contract.id });

    // The transactional read stops a concurrent change of the base currency that `fxToBase` refers to.
    const tenant = await transaction.getRecord('tenants', context.tenantId);
    if (tenant.baseCurrency !== context.tenant.baseCurrency) {
      throw new AppError(
        'stale-version',
        `baseCurrency changed to ${tenant.baseCurrency} during the command`,
      );
    }
    if (!tenant.isBaseCurrencyLocked)
      transaction.updateRecord('tenants', tenant.id, { isBaseCurrencyLocked: true });
    return null;
  });
}
