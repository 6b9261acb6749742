import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { browserLocalFiles } from '../../../services/browser/localFiles';
import { pickImages } from '../../../services/media/pickImages';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: jest.fn() },
}));

function mockPickedImage(width: number, height: number) {
  const image = {
    width,
    height,
    saveAsync: jest.fn(async () => ({ base64: 'AAAA' })),
    release: jest.fn(),
  };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ assets: [{ uri: 'file:///IMG_1.heic' }] });
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { image, context };
}

function pickOneImage(overrides = {}) {
  return pickImages(browserLocalFiles, {
    kind: 'offerPhoto',
    source: 'library',
    maxCount: 1,
    ...overrides,
  });
}

it('converts a portrait HEIC photo to a JPEG that is 1280 pixels high', async () => {
  const { context } = mockPickedImage(3000, 4000);

  expect(await pickOneImage()).toEqual(['data:image/jpeg;base64,AAAA']);
  expect(context.resize).toHaveBeenCalledWith({ width: 960 });
});

it('keeps a small logo as a PNG of its own size', async () => {
  const { context } = mockPickedImage(120, 60);

  expect(await pickOneImage({ kind: 'logo' })).toEqual(['data:image/png;base64,AAAA']);
  expect(context.resize).toHaveBeenCalledWith({ width: 120 });
});

it('lowers the quality until the photo is under 300 KB', async () => {
  const { image } = mockPickedImage(3000, 4000);
  image.saveAsync.mockResolvedValueOnce({ base64: 'A'.repeat(400_000) });

  await pickOneImage();

  expect(image.saveAsync.mock.calls).toMatchObject([[{ compress: 0.8 }], [{ compress: 0.6 }]]);
});

it('returns nothing when the user cancels', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickOneImage()).toEqual([]);
});

it('reports a denied camera permission', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false });

  await expect(pickOneImage({ source: 'camera' })).rejects.toMatchObject({ code: 'camera-denied' });
});
