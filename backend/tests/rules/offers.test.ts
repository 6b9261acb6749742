import { buildNewOffer } from '@tonnebook/shared/portal/offers';
import { DEFAULT_OFFER_INPUT, insertOffer } from '../../../dev/fixtures/offers';
import { describeOwnerWrites } from '../support/ownerWrites';

describeOwnerWrites({
  collection: 'offers',
  buildFields: (owner) => buildNewOffer(DEFAULT_OFFER_INPUT, owner.id),
  insertRecord: insertOffer,
  validChanges: {
    title: 'Tense',
    description: 'Dry',
    grade: 'Tense',
    tonnes: '24.380',
    port: 'Sohar',
    incoterm: '',
    price: null,
    currency: 'EUR',
    photos: Array(10).fill('url'),
    contactPhone: '+971501234567',
    isPublic: true,
  },
  invalidFields: [
    ['a slug', { slug: 'chosen' }],
    ['an empty title', { title: '' }],
    ['eleven photos', { photos: Array(11).fill('url') }],
    ['a photo that is not text', { photos: [5] }],
    ['tonnes that are not a decimal', { tonnes: 'many' }],
    ['a numeric price', { price: 2150 }],
    ['an overlong phone number', { contactPhone: '1'.repeat(41) }],
  ],
});
