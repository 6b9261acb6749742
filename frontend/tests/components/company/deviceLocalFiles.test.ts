import { deviceLocalFiles } from '../../../services/device/localFiles';

const CONTENT = { mimeType: 'image/jpeg', base64: '/9j/AAEC' };

it('reads back a saved file', async () => {
  expect(await deviceLocalFiles.readBase64(deviceLocalFiles.saveFile(CONTENT))).toBe(
    CONTENT.base64,
  );
});

it('lists a file under a URI that holds no absolute path', () => {
  const localUri = deviceLocalFiles.saveFile(CONTENT);

  expect(deviceLocalFiles.listFiles()).toContain(localUri);
  expect(localUri).not.toContain('/');
});

it('reports a removed file as missing', async () => {
  const localUri = deviceLocalFiles.saveFile(CONTENT);

  deviceLocalFiles.removeFile(localUri);

  await expect(deviceLocalFiles.readBase64(localUri)).rejects.toMatchObject({
    code: 'local-file-missing',
  });
});
