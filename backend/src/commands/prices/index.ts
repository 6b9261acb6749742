import { deleteExchangeRate } from './deleteExchangeRate';
import { deletePrice } from './deletePrice';
import { saveExchangeRate } from './saveExchangeRate';
import { savePrices } from './savePrices';

export const pricesHandlers = { deleteExchangeRate, deletePrice, saveExchangeRate, savePrices };
