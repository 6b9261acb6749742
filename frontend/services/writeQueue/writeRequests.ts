import type { CollectionName, RecordTypes } from '@tonnebook/shared/collections';
import type { CommandInput, CommandName, ErrorCode } from '@tonnebook/shared/commands/index';
import type { ErrorParameters } from '@tonnebook/shared/errors';
import type { RecordFields } from '@tonnebook/shared/records/base';
import type { Instant } from '@tonnebook/shared/values';
import type { RecordAddress } from '../database';
import type { Draft } from '../drafts';
import type { WriteFiles } from '../media/writeFiles';

type OwnerWrittenCollection = 'leads' | 'customers' | 'notes' | 'tasks' | 'offers';

/** The record that a write creates or changes. */
export interface WriteTarget<
  Name extends CollectionName = CollectionName,
> extends RecordAddress<Name> {
  /** Names the write in the list of unsent changes, such as "New lead · Öz Metal". */
  label: string;
  /** The ids of other records that the write refers to. It waits for their unsent writes. */
  parentIds?: string[];
}

export interface WriteRequest extends WriteTarget {
  payload:
    | { type: 'create' | 'update'; fields: object }
    | { type: 'command'; name: CommandName; input: unknown };
  /** The local files that are uploaded or attached when the write is sent. */
  files?: WriteFiles;
  /** How to reopen the form that made the write, if the server rejects it. */
  form?: {
    draftKey: string;
    draft: Draft;
    pathname: string;
    params: Record<string, string | string[]>;
  };
}

export interface QueuedWrite extends WriteRequest {
  operationId: string;
  sequenceNumber: number;
  queuedAt: Instant;
  rejection: { code: ErrorCode; parameters: ErrorParameters } | null;
}

export function buildOwnerCreate<Name extends OwnerWrittenCollection>(
  target: WriteTarget<Name>,
  fields: RecordFields<RecordTypes[Name]>,
): WriteRequest {
  return { ...target, payload: { type: 'create', fields } };
}

export function buildOwnerUpdate<Name extends OwnerWrittenCollection>(
  target: WriteTarget<Name>,
  fields: Partial<RecordFields<RecordTypes[Name]>>,
): WriteRequest {
  return { ...target, payload: { type: 'update', fields } };
}

/** Never queue a command whose input holds a password, or one that needs a one-time code. */
export function buildCommandWrite<Name extends CommandName>(
  target: WriteTarget,
  name: Name,
  input: CommandInput<Name>,
): WriteRequest {
  return { ...target, payload: { type: 'command', name, input } };
}

export function isRelatedWrite(write: WriteTarget, recordId: string): boolean {
  return write.recordId === recordId || Boolean(write.parentIds?.includes(recordId));
}
