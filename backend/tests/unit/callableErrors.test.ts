import { GrpcStatus } from 'firebase-admin/firestore';
import { describe, expect, it, vi } from 'vitest';
import { handleCallableRequest } from '../../src/commands/callable';
import { dispatchCommand } from '../../src/commands/dispatch';

vi.mock('../../src/commands/dispatch', () => ({ dispatchCommand: vi.fn() }));
vi.mock('firebase-functions/logger');

describe('a Firestore error in a command', () => {
  it.each([
    ['ABORTED', 'unavailable'],
    ['UNAVAILABLE', 'unavailable'],
    ['ALREADY_EXISTS', 'already-exists'],
    ['FAILED_PRECONDITION', 'internal'],
  ])('with status %s reaches the app as %s', async (status, expectedCode) => {
    const error = Object.assign(new Error(status), { code: GrpcStatus[status] });
    vi.mocked(dispatchCommand).mockRejectedValue(error);

    await expect(handleCallableRequest({ data: {} })).rejects.toMatchObject({
      details: { code: expectedCode },
    });
  });
});
