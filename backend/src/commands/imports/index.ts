import { exportBuyers } from './exportBuyers';
import { importLeads } from './importLeads';
import { importPrices } from './importPrices';
import { importRates } from './importRates';
import { previewLeadImport } from './previewLeadImport';
import { previewPriceImport } from './previewPriceImport';
import { previewRateImport } from './previewRateImport';

export const importsHandlers = {
  exportBuyers,
  importLeads,
  importPrices,
  importRates,
  previewLeadImport,
  previewPriceImport,
  previewRateImport,
};
