import PdfView from '../../services/device/PdfView';

/** The stand-ins for `createPlatformServices`. */
export function createFakePlatform(isInitiallyConnected: boolean) {
  const listeners = new Set<(isConnected: boolean) => void>();
  return {
    network: {
      subscribe(listener) {
        listeners.add(listener);
        listener(isInitiallyConnected);
        return () => listeners.delete(listener);
      },
      setConnected: (isConnected: boolean) =>
        listeners.forEach((listener) => listener(isConnected)),
    },
    files: {
      destination: 'phone',
      saveFile: jest.fn(async ({ fileName }) => fileName),
      shareFile: jest.fn(async () => undefined),
      createPdf: jest.fn(async ({ fileName }) => ({
        fileName,
        mimeType: 'application/pdf',
        base64: btoa('%PDF-1.4'),
      })),
      PdfView,
    },
  };
}
