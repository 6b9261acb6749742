import * as z from 'zod';
import { buildRequiredTextSchema } from '../fieldSchemas';
import type { RecordFields } from '../records/base';
import type { Note } from '../records/crm';
import type { Buyer } from './buyers';

export const noteInputSchema = z.object({ text: buildRequiredTextSchema(4000) });

/** A note belongs to the owner of `buyer`, so that the owner reads a Manager's notes too. */
export function buildNewNote(buyer: Buyer, text: string, authorId: string): RecordFields<Note> {
  return { ownerId: buyer.ownerId, authorId, linkedType: buyer.type, linkedId: buyer.id, text };
}
