import {
  buildOptionalTextSchema,
  buildRequiredTextSchema,
  countrySchema,
  optionalEmailSchema,
  optionalPhoneSchema,
} from '../fieldSchemas';
import type { BuyerType, ContactFields } from '../records/crm';

export const MAX_REASSIGNED_BUYERS = 100;

/** A lead or a customer. A converted lead and its customer have the same id and owner. */
export interface Buyer extends ContactFields {
  type: BuyerType;
  id: string;
  ownerId: string;
}

export const CONTACT_FIELD_SCHEMAS = {
  company: buildRequiredTextSchema(120),
  contactName: buildOptionalTextSchema(120),
  email: optionalEmailSchema,
  phone: optionalPhoneSchema,
  country: countrySchema,
};

export const EMPTY_CONTACT: ContactFields = {
  company: '',
  contactName: '',
  email: '',
  phone: '',
  country: '',
};
