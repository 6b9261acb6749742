import { buildRecord, CURRENT_USER_ID } from './builders';

export const KYC_DOCUMENT = {
  id: 'file-1',
  fileName: 'licence.pdf',
  mimeType: 'application/pdf',
  byteCount: 1_300_000,
};

export const KYC_DETAILS = {
  registrationNumber: 'U27100',
  taxId: '24AABCM4821',
  address: 'Plot 18',
  bankName: 'Harbour Bank',
};

export function buildOffer(overrides = {}) {
  return buildRecord({
    ownerId: CURRENT_USER_ID,
    title: 'Zorba 95/2',
    description: '',
    grade: 'Zorba',
    tonnes: '75',
    port: 'Jebel Ali',
    incoterm: 'FOB',
    price: '2150',
    currency: 'USD',
    photos: [],
    contactPhone: '',
    isPublic: true,
    slug: 'zorba',
    ...overrides,
  });
}
