import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findNearestPort } from '../src/portal/nearestPort';
import {
  buildNewOffer,
  buildOfferPatch,
  formatOfferPrice,
  formatOfferTonnes,
  offerChangesSchema,
} from '../src/portal/offers';
import { PORTS } from '../src/reference/ports';

function getErrorMessage(changes) {
  return offerChangesSchema.safeParse(changes).error?.issues[0].message;
}

describe('offer validation', () => {
  it.each([
    { price: '' },
    { incoterm: '' },
    { contactPhone: '' },
    { contactPhone: '+971 50 123 4567' },
  ])('accepts %o', (changes) => {
    expect(getErrorMessage(changes)).toBeUndefined();
  });

  it.each([
    [{ price: '0' }, 'validation.positive'],
    [{ price: 'cheap' }, 'validation.number'],
    [{ incoterm: 'XYZ' }, 'validation.invalid'],
    [{ contactPhone: '050 123 4567' }, 'portal.offer.validation.countryCode'],
  ])('rejects %o', (changes, expectedMessage) => {
    expect(getErrorMessage(changes)).toBe(expectedMessage);
  });

  it('rejects an eleventh photo', () => {
    expect(getErrorMessage({ photos: Array(11).fill('url') })).toBeDefined();
  });
});

describe('offer records', () => {
  const offer = { title: 'Zorba', price: '2150' };

  it('stores an empty price as null', () => {
    expect(buildNewOffer({ ...offer, price: '' }, 'user-1').price).toBeNull();
  });

  it('patches a cleared price to null', () => {
    expect(buildOfferPatch(offer, { price: '' })).toEqual({ price: null });
  });

  it('leaves the price out of a patch that does not change it', () => {
    expect(buildOfferPatch(offer, { title: 'Tense' })).toStrictEqual({ title: 'Tense' });
  });
});

describe('offer formatting', () => {
  it.each([
    ['1000', '1,000 t'],
    ['24.38', '24.38 t'],
    ['100.005', '100.005 t'],
  ])('formats %s tonnes as %s', (tonnes, expected) => {
    expect(formatOfferTonnes({ tonnes })).toBe(expected);
  });

  it('formats a price per tonne with its currency', () => {
    expect(formatOfferPrice({ price: '2150', currency: 'EUR' })).toBe('EUR 2,150.00/t');
  });
});

describe('findNearestPort', () => {
  it.each([
    ['Jamnagar', 22.47, 70.06, 'Mundra'],
    ['Brussels', 50.85, 4.35, 'Antwerp'],
    ['Midway, across the date line', 28.2, -177.4, 'Busan'],
  ])('proposes a port for %s', (_location, latitude, longitude, expectedName) => {
    expect(findNearestPort({ latitude, longitude }).name).toBe(expectedName);
  });

  it('returns each port for positions within a kilometre of it', () => {
    const offset = fc.double({ min: -0.005, max: 0.005, noNaN: true });
    fc.assert(
      fc.property(fc.constantFrom(...PORTS), offset, offset, (port, north, east) => {
        expect(
          findNearestPort({ latitude: port.latitude + north, longitude: port.longitude + east }),
        ).toBe(port);
      }),
    );
  });
});
