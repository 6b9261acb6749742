import { AppError } from '@tonnebook/shared/errors';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking, Share } from 'react-native';
import { buildLead } from '../../support/builders';
import { buildOffer } from '../../support/portalBuilders';
import { advanceTime, pressButton, renderApp } from '../../support/renderApp';

const OFFER_URL = 'https://pages.test.example/gallery/gulf/zorba';
const MESSAGE = `Zorba 95/2\nGrade: Zorba\nQuantity: 75 t\nPort: FOB Jebel Ali\nPrice: USD 2,150.00/t\n${OFFER_URL}`;
const offer = buildOffer();

const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

function renderOffers(url: string, overrides = {}, leads: object[] = []) {
  return renderApp(url, {
    records: { offers: [{ ...offer, ...overrides }], leads },
    commands: {
      getOfferLink: () => ({ url: OFFER_URL }),
      getGalleryLink: () => ({ url: 'https://pages.test.example/gallery/gulf' }),
      deleteOffer: () => null,
    },
  });
}

describe('the offers list', () => {
  it('hides a public offer under the Private filter', async () => {
    await renderOffers('/offers');
    await screen.findByText('75 t · FOB Jebel Ali');

    fireEvent.press(screen.getByText('Private'));

    expect(await screen.findByText('Nothing matches these filters')).toBeOnTheScreen();
  });

  it("shares the gallery's link", async () => {
    await renderOffers('/offers');

    await pressButton('Share gallery');
    await pressButton('Open share menu');

    expect(share.mock.calls[0][0].message).toMatch(/Gulf Metals FZE\nhttps:.*\/gallery\/gulf$/);
  });
});

describe('an offer', () => {
  it("sends the ready message to the phone's share menu", async () => {
    await renderOffers(`/offers/${offer.id}`, { photos: ['stored-1', 'stored-2'] });

    await pressButton('Share offer');
    await pressButton('Open share menu');

    expect(share.mock.calls[0][0].message).toBe(MESSAGE);
  });

  it('leaves an unset price out of the message', async () => {
    await renderOffers(`/offers/${offer.id}`, { price: null });

    await pressButton('Share offer');
    await pressButton('Open share menu');

    expect(share.mock.calls[0][0].message).toBe(MESSAGE.replace(/Price.*\n/, ''));
  });

  it.each([
    ['WhatsApp', `https://wa.me/?text=${encodeURIComponent(MESSAGE)}`],
    [
      'LinkedIn',
      `https://www.linkedin.com/sharing/share-offsite/?url=${encodeURIComponent(OFFER_URL)}`,
    ],
  ])('has a shortcut to %s', async (label, expectedUrl) => {
    await renderOffers(`/offers/${offer.id}`);

    await pressButton('Share offer');
    await pressButton(label);

    expect(openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  it('has a shortcut to an email with the ready message', async () => {
    await renderOffers(`/offers/${offer.id}`);

    await pressButton('Share offer');
    await pressButton('Email');

    expect(await screen.findByDisplayValue(MESSAGE)).toBeOnTheScreen();
  });

  it("lists the user's own interested leads, one tap from WhatsApp", async () => {
    await renderOffers(`/offers/${offer.id}`, {}, [
      buildLead({ company: 'Öz Metal', grades: ['Zorba'], phone: '+90 555 000 0000' }),
      buildLead({ company: 'Penang Aluminium', grades: ['Zorba'], ownerId: 'user-2' }),
    ]);

    await pressButton('Send to Öz Metal on WhatsApp');

    expect(openUrl).toHaveBeenCalledWith(
      `https://wa.me/905550000000?text=${encodeURIComponent(MESSAGE)}`,
    );
    expect(screen.queryByText('Penang Aluminium')).toBeNull();
  });

  it('is deleted by a command after a confirmation', async () => {
    const { commands } = await renderOffers(`/offers/${offer.id}`);
    await pressButton('More actions');
    await pressButton(/Delete offer/);
    await screen.findByLabelText('Delete Zorba 95/2?');

    await pressButton('Delete offer');

    expect(commands.executeCommand).toHaveBeenCalledWith(
      'deleteOffer',
      { offerId: offer.id },
      expect.anything(),
    );
  });
});

describe('the offer form', () => {
  it('marks the four required fields', async () => {
    await renderOffers('/offers/new');

    await pressButton('Save offer');

    expect(await screen.findAllByText('This is required.')).toHaveLength(4);
  });

  it('offers Settings when the camera permission is denied', async () => {
    jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false });
    await renderOffers('/offers/new');

    await pressButton('Add a photo with the camera');

    expect(await screen.findByText('Open Settings')).toBeOnTheScreen();
  });

  it('takes no eleventh photo', async () => {
    const photos = Array.from({ length: 10 }, (_, index) => `stored-${index}`);
    await renderOffers(`/offers/${offer.id}/edit`, { photos });

    await screen.findByRole('button', { name: 'Photo 10 of 10' });

    expect(screen.queryByText('Library')).toBeNull();
  });

  it('keeps an edit queued until its failed photo upload succeeds', async () => {
    jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
    jest.mocked(launchCameraAsync).mockResolvedValue({ assets: [{ uri: 'file:///photo.heic' }] });
    const { media, database } = await renderOffers(`/offers/${offer.id}/edit`);
    const put = jest.spyOn(media, 'put').mockRejectedValue(new AppError('unavailable', 'Timeout'));
    await pressButton('Add a photo with the camera');
    await pressButton('Save offer');
    expect(put).toHaveBeenCalled();
    expect(database.committedWrites).toEqual([]);

    put.mockResolvedValue('stored-1');
    await advanceTime(2_000);

    expect(database.committedWrites).toMatchObject([{ fields: { photos: ['stored-1'] } }]);
  });
});
