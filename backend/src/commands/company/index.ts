import { putMedia } from './putMedia';
import { readMedia } from './readMedia';
import { removeMedia } from './removeMedia';
import { signMediaUrls } from './signMediaUrls';
import { updateBankDetails } from './updateBankDetails';
import { updateCompanySettings } from './updateCompanySettings';

export const companyHandlers = {
  putMedia,
  readMedia,
  removeMedia,
  signMediaUrls,
  updateBankDetails,
  updateCompanySettings,
};
