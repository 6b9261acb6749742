import { importsCommands } from '@tonnebook/shared/commands/imports';
import { buildCsvRequest } from '../../../dev/fixtures/imports';
import { describeCommandAccess } from '../support/commandAccess';

const EVERY_ROLE = ['Admin', 'Manager', 'Trader'];

function buildAccessCase(allowedRoles, input) {
  return { allowedRoles, takesRecordId: false, prepareInput: () => input };
}

describeCommandAccess(importsCommands, {
  previewLeadImport: buildAccessCase(EVERY_ROLE, buildCsvRequest(['Company,Country', 'Bay,IN'])),
  previewPriceImport: buildAccessCase(['Admin'], buildCsvRequest(['Date,Tin', '2026-03-02,32450'])),
  previewRateImport: buildAccessCase(
    ['Admin'],
    buildCsvRequest(['Date,USD/AED', '2026-03-02,3.67']),
  ),
  importLeads: buildAccessCase(EVERY_ROLE, { leads: [] }),
  importPrices: buildAccessCase(['Admin'], { prices: [] }),
  importRates: buildAccessCase(['Admin'], { rates: [] }),
  exportBuyers: buildAccessCase(EVERY_ROLE, { kind: 'customers' }),
});
