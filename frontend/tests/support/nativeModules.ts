/** The native modules of the suites. A test sets the results that it depends on. */

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  isEnrolledAsync: jest.fn(async () => true),
}));

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 22.5, longitude: 70.1 } })),
  reverseGeocodeAsync: jest.fn(async () => [{ isoCountryCode: 'IN' }]),
}));

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(async () => ({ assets: [{ uri: 'file:///photo.heic' }] })),
  requestCameraPermissionsAsync: jest.fn(),
}));

jest.mock('expo-image-manipulator', () => {
  const signatures = { jpeg: '/9j/AA==', png: 'iVBORw0KGgoA' };
  const image = {
    width: 4000,
    height: 3000,
    release() {},
    saveAsync: async ({ format }) => ({ base64: signatures[format] }),
  };
  const context = { release() {}, resize: () => context, renderAsync: async () => image };
  return {
    ImageManipulator: { manipulate: () => context },
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  };
});
