import { AppError } from '@tonnebook/shared/errors';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { buildLead, buildMember, buildTenant, CURRENT_USER_ID } from '../../support/builders';
import { advanceTime, pressButton, renderApp } from '../../support/renderApp';

const EDIT_PATH = '/leads/lead-1/edit';
const REJECTION = new AppError('not-found', 'The lead was reassigned');

function createPendingResponse() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return {
    getPromise: () => promise,
    async settleWith(outcome) {
      await act(async () => resolve(outcome instanceof Error ? Promise.reject(outcome) : outcome));
      await advanceTime();
    },
  };
}

function listStoredValues(storage, area: string) {
  return [...storage.entries]
    .filter(([key]) => key.startsWith(area))
    .map(([, text]) => JSON.parse(text));
}

async function openPath(path: string) {
  act(() => router.push(path));
  await advanceTime();
}

async function typeContactName(name: string) {
  fireEvent.changeText(screen.getByLabelText(/^Contact/), name);
  await advanceTime();
}

/** Saves an edit, and leaves its screen before the server has answered. */
async function leaveDuringSave() {
  const response = createPendingResponse();
  const { storage } = await renderApp(EDIT_PATH, {
    records: { leads: [buildLead({ id: 'lead-1', ownerId: 'trader-1' })] },
    commands: { updateLead: response.getPromise },
  });
  await typeContactName('R. Mehta');
  await pressButton('Save lead');
  await pressButton('Back');
  return { response, storage };
}

describe('a form that is closed while it saves', () => {
  it('does not close the screen that is open when the save succeeds', async () => {
    const { response } = await leaveDuringSave();
    await openPath('/tasks');

    await response.settleWith(null);

    expect(screen).toHavePathname('/tasks');
  });

  it('keeps a newer draft when the save succeeds', async () => {
    const { response, storage } = await leaveDuringSave();
    await openPath(EDIT_PATH);
    await typeContactName('K. Desai');

    await response.settleWith(null);

    expect(listStoredValues(storage, 'draft')).toMatchObject([
      { changes: { contactName: 'K. Desai' } },
    ]);
  });

  it('keeps a rejected write among the unsent changes', async () => {
    const { response, storage } = await leaveDuringSave();

    await response.settleWith(REJECTION);

    expect(listStoredValues(storage, 'queue')).toMatchObject([
      { rejection: { code: 'not-found' } },
    ]);
  });
});

describe('editing a rejected write', () => {
  it('leaves no draft once that write is discarded', async () => {
    const { response, storage } = await leaveDuringSave();
    await response.settleWith(REJECTION);
    await openPath('/unsent-changes');

    for (const name of ['Edit', 'Back', 'Discard', /^Discard/]) await pressButton(name);

    expect(listStoredValues(storage, 'draft')).toEqual([]);
  });

  it('asks before it replaces a newer draft', async () => {
    const { response } = await leaveDuringSave();
    await response.settleWith(REJECTION);
    await openPath(EDIT_PATH);
    await typeContactName('K. Desai');
    await openPath('/unsent-changes');

    await pressButton('Edit');

    expect(screen.getByText('Replace draft')).toBeOnTheScreen();
  });
});

describe('a response that arrives after sign-out', () => {
  it('does not store the rejected write again', async () => {
    const { response, storage } = await leaveDuringSave();
    await openPath('/more');
    await pressButton('Sign out');
    await pressButton(/sign out/i);

    await response.settleWith(REJECTION);

    expect(listStoredValues(storage, 'queue')).toEqual([]);
  });

  it('does not reopen the session', async () => {
    const response = createPendingResponse();
    const { database } = await renderApp('/more', {
      commands: { refreshSession: response.getPromise },
    });
    act(() => database.putRecord('members', { id: CURRENT_USER_ID, role: 'Manager' }));
    await pressButton('Sign out');

    await response.settleWith({ member: buildMember({ role: 'Manager' }), tenant: buildTenant() });

    expect(screen).toHavePathname('/sign-in');
  });
});
