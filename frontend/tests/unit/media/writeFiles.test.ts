import { describe, expect, it, vi } from 'vitest';
import { browserLocalFiles as localFiles } from '../../../services/browser/localFiles';
import { removeUnreferencedFiles } from '../../../services/media/localFiles';
import { sendWithFiles } from '../../../services/media/writeFiles';
import { FakeStorage } from '../../support/FakeStorage';

const localUri = localFiles.saveFile({ mimeType: 'image/jpeg', base64: 'AAAA' });

function prepareWrite(fields: object, files) {
  const media = {
    put: vi.fn(async ({ base64 }) => `url-${base64}`),
    remove: vi.fn(async () => undefined),
  };
  const sendPayload = vi.fn(async () => undefined);
  const sendWrite = () =>
    sendWithFiles(
      { media, localFiles },
      { recordId: 'offer-1', payload: { fields }, files },
      sendPayload,
    );
  return { media, sendPayload, sendWrite };
}

describe('sendWithFiles', () => {
  const photoFiles = { kind: 'offerPhoto', previousUrls: ['url-1', 'url-2'] };

  it('replaces local photos with their URLs, in order, and no other field', async () => {
    const { sendPayload, sendWrite } = prepareWrite(
      { photos: [localUri, 'url-1'], description: localUri },
      photoFiles,
    );

    await sendWrite();

    expect(sendPayload).toHaveBeenCalledWith({
      fields: { photos: ['url-AAAA', 'url-1'], description: localUri },
    });
  });

  it('removes only the photos that the write dropped', async () => {
    const { media, sendWrite } = prepareWrite({ photos: ['url-1'] }, photoFiles);

    await sendWrite();

    expect(media.remove.mock.calls).toEqual([['url-2']]);
  });

  it('removes nothing when the write does not change the photos', async () => {
    const { media, sendWrite } = prepareWrite({ title: 'Zorba' }, photoFiles);

    await sendWrite();

    expect(media.remove).not.toHaveBeenCalled();
  });

  it('does not send the write when an upload fails', async () => {
    const { media, sendPayload, sendWrite } = prepareWrite({ photos: [localUri] }, photoFiles);
    media.put.mockRejectedValue(new Error('Upload failed'));

    await expect(sendWrite()).rejects.toThrow('Upload failed');

    expect(sendPayload).not.toHaveBeenCalled();
  });

  it('keeps the previous photos when the write is rejected', async () => {
    const { media, sendPayload, sendWrite } = prepareWrite({ photos: [] }, photoFiles);
    sendPayload.mockRejectedValue(new Error('Write rejected'));

    await expect(sendWrite()).rejects.toThrow('Write rejected');

    expect(media.remove).not.toHaveBeenCalled();
  });

  it('succeeds when only a removal fails', async () => {
    const { media, sendWrite } = prepareWrite({ photos: [] }, photoFiles);
    media.remove.mockRejectedValue(new Error('Removal failed'));

    await expect(sendWrite()).resolves.toBeDefined();
  });

  it("inlines an attachment's content", async () => {
    const { sendPayload, sendWrite } = prepareWrite(
      { attachment: { base64: '' } },
      { kind: 'attachment', localUri },
    );

    await sendWrite();

    expect(sendPayload).toHaveBeenCalledWith({ fields: { attachment: { base64: 'AAAA' } } });
  });
});

describe('removeUnreferencedFiles', () => {
  it('keeps the file of a queued write', async () => {
    const storage = new FakeStorage();
    await storage.setItem(
      'queue:user-1:write-1',
      JSON.stringify({ photos: ['local-file:a.jpeg'] }),
    );
    const fileStore = {
      listFiles: () => ['local-file:a.jpeg', 'local-file:b.jpeg'],
      removeFile: vi.fn(),
    };

    await removeUnreferencedFiles(fileStore, storage);

    expect(fileStore.removeFile.mock.calls).toEqual([['local-file:b.jpeg']]);
  });
});
