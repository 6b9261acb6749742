import { pricesCommands } from '@tonnebook/shared/commands/prices';
import { getExchangeRateId } from '@tonnebook/shared/exchangeRates';
import { enterExchangeRate, enterPrices } from '../../../dev/fixtures/prices';
import { describeCommandAccess } from '../support/commandAccess';

const date = '2026-03-02';
const RATE = { fromCurrency: 'USD', toCurrency: 'AED', rate: '3.6725', date };

describeCommandAccess(pricesCommands, {
  savePrices: {
    allowedRoles: ['Admin'],
    takesRecordId: false,
    prepareInput: () => ({ date, prices: { copper: '9000' } }),
  },
  deletePrice: {
    allowedRoles: ['Admin'],
    takesRecordId: true,
    async prepareInput({ admin }) {
      await enterPrices(admin, { copper: '9000' }, { date });
      return { metal: 'copper', date };
    },
  },
  saveExchangeRate: { allowedRoles: ['Admin'], takesRecordId: false, prepareInput: () => RATE },
  deleteExchangeRate: {
    allowedRoles: ['Admin'],
    takesRecordId: true,
    async prepareInput({ admin }) {
      await enterExchangeRate(admin, RATE);
      return { exchangeRateId: getExchangeRateId(RATE) };
    },
  },
});
