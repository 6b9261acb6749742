import { randomBytes, randomUUID } from 'node:crypto';
import type { Member } from '@tonnebook/shared/records/team';
import { callCommand } from '../../../dev/fixtures/commands';
import { insertRecord } from '../../../dev/fixtures/records';

function buildFile(signature: Buffer, byteCount: number) {
  return Buffer.concat([signature, randomBytes(byteCount - signature.length)]);
}

export function buildPng(byteCount = 200) {
  return buildFile(Buffer.from('89504e470d0a1a0a', 'hex'), byteCount);
}

export function buildJpeg(byteCount = 200) {
  return buildFile(Buffer.from('ffd8ff', 'hex'), byteCount);
}

export function buildPdf(byteCount = 200) {
  return buildFile(Buffer.from('%PDF-'), byteCount);
}

export async function putImage(caller: Member, kind, recordId: string, bytes = buildPng()) {
  const { url } = await callCommand(caller, 'putMedia', {
    kind,
    recordId,
    base64: bytes.toString('base64'),
  });
  return url;
}

export async function insertOfferWithPhoto(owner: Member, { isPublic = false } = {}) {
  const offerId = randomUUID();
  const bytes = buildJpeg();
  const url = await putImage(owner, 'offerPhoto', offerId, bytes);
  await insertRecord(
    owner,
    'offers',
    { ownerId: owner.id, photos: [url], isPublic },
    { id: offerId },
  );
  return { offerId, url, bytes };
}
