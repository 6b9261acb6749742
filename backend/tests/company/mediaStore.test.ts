import { MAX_SIGNED_URL_COUNT } from '@tonnebook/shared/commands/company';
import { MAX_MEDIA_BYTES } from '@tonnebook/shared/media';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { createDeviceMediaStore } from '../../../dev/fakes/deviceMediaStore';
import { callCommand } from '../../../dev/fixtures/commands';
import { requestPage } from '../../../dev/fixtures/pages';
import { createTestTenant } from '../../../dev/fixtures/testTenant';
import { browserLocalFiles } from '../../../frontend/services/browser/localFiles';
import { createMediaStore, type MediaStore } from '../../../frontend/services/media/mediaStore';
import { FakeStorage } from '../../../frontend/tests/support/FakeStorage';
import { buildJpeg, buildPdf, buildPng } from './mediaFixtures';

const IMPLEMENTATIONS = [
  {
    name: 'Firestore',
    async createStore() {
      const { trader } = await createTestTenant();
      return createMediaStore({
        executeCommand: (name, input) => callCommand(trader, name, input),
      });
    },
    loadUri: async (uri) => (await requestPage(uri)).body,
  },
  {
    name: 'on-device',
    createStore: async () => createDeviceMediaStore(browserLocalFiles, new FakeStorage()),
    loadUri: async (dataUri) => Buffer.from(dataUri.split(',')[1], 'base64'),
  },
];

describe.each(IMPLEMENTATIONS)('the $name MediaStore', ({ createStore, loadUri }) => {
  let store: MediaStore;
  beforeAll(async () => {
    store = await createStore();
  });

  function putPhoto(bytes: Buffer, recordId = 'offer-1') {
    return store.put({ kind: 'offerPhoto', recordId, base64: bytes.toString('base64') });
  }

  it.each([
    ['image/png', buildPng()],
    ['image/jpeg', buildJpeg()],
  ])('reads back an %s file with the type of its content', async (mimeType, bytes) => {
    const url = await putPhoto(bytes);

    expect(await store.read(url)).toEqual({ mimeType, base64: bytes.toString('base64') });
  });

  it('gives a display URI that loads the file', async () => {
    const bytes = buildJpeg();

    const uri = await store.getDisplayUri(await putPhoto(bytes));

    expect(await loadUri(uri)).toEqual(bytes);
  });

  it('returns the same URL when a file is put again', async () => {
    const bytes = buildJpeg();

    expect(await putPhoto(bytes)).toBe(await putPhoto(bytes));
  });

  it("keeps another record's copy of a removed file", async () => {
    const bytes = buildJpeg();
    const otherUrl = await putPhoto(bytes, 'offer-2');

    await store.remove(await putPhoto(bytes));

    await expect(store.read(otherUrl)).resolves.toBeDefined();
  });

  it('makes a removed file unreadable', async () => {
    const url = await putPhoto(buildJpeg());

    await store.remove(url);

    await expect(store.read(url)).rejects.toMatchObject({ code: 'not-found' });
    expect(await store.getDisplayUri(url)).toBeNull();
  });

  it('ignores the removal of a file that is not stored', async () => {
    await expect(store.remove('https://other.example/photo.jpg')).resolves.toBeUndefined();
  });

  it('stores a file of exactly 10 MB intact', async () => {
    const bytes = buildJpeg(MAX_MEDIA_BYTES);

    const { base64 } = await store.read(await putPhoto(bytes));

    expect(Buffer.from(base64, 'base64').equals(bytes)).toBe(true);
  });

  it('rejects a file one byte over 10 MB', async () => {
    await expect(putPhoto(buildJpeg(MAX_MEDIA_BYTES + 1))).rejects.toMatchObject({
      code: 'media-too-large',
    });
  });

  it.each([
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
    ['a PDF', buildPdf()],
    ['an empty file', Buffer.alloc(0)],
  ])('rejects %s as a photo', async (_description, bytes) => {
    await expect(putPhoto(bytes)).rejects.toMatchObject({ code: 'media-type-unsupported' });
  });
});

it('signs simultaneous requests in as few commands as the limit allows', async () => {
  const executeCommand = vi.fn(async (_name, { urls }) => urls.map((url) => `${url}?signed`));
  const store = createMediaStore({ executeCommand });
  const urls = Array.from({ length: MAX_SIGNED_URL_COUNT + 1 }, (_, index) => `url-${index}`);

  const uris = await Promise.all(urls.map((url) => store.getDisplayUri(url)));

  expect(uris).toEqual(urls.map((url) => `${url}?signed`));
  expect(executeCommand).toHaveBeenCalledTimes(2);
});
