import { approveKyc } from './approveKyc';
import { deleteOffer } from './deleteOffer';
import { getGalleryLink } from './getGalleryLink';
import { getKycDocument } from './getKycDocument';
import { getKycSubmission } from './getKycSubmission';
import { getOfferLink } from './getOfferLink';
import { rejectKyc } from './rejectKyc';
import { sendKycLink } from './sendKycLink';
import { updateOffer } from './updateOffer';

export const portalHandlers = {
  approveKyc,
  deleteOffer,
  getGalleryLink,
  getKycDocument,
  getKycSubmission,
  getOfferLink,
  rejectKyc,
  sendKycLink,
  updateOffer,
};
