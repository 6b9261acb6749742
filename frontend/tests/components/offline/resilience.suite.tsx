import { AppError } from '@tonnebook/shared/errors';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { buildLead, buildMember, CURRENT_USER_ID } from '../../support/builders';
import { advanceTime, pressButton, renderApp } from '../../support/renderApp';

async function openLeadEdit(options = {}) {
  const lead = buildLead({ id: 'lead-1', ...options.lead });
  const services = await renderApp('/leads/lead-1/edit', {
    records: { leads: [lead] },
    ...options,
  });
  return { ...services, lead };
}

/** Starts the app again with the device storage of the previous run. */
function reopenLeadEdit({ storage }) {
  screen.unmount();
  return openLeadEdit({
    prepareServices: (services) =>
      storage.entries.forEach((value, key) => services.storage.entries.set(key, value)),
  });
}

describe('drafts', () => {
  it('restores typed text after a restart', async () => {
    const services = await openLeadEdit();
    fireEvent.changeText(screen.getByLabelText(/^Contact/), 'R. Mehta');
    await advanceTime();

    await reopenLeadEdit(services);

    expect(screen.getByLabelText(/^Contact/)).toHaveDisplayValue('R. Mehta');
  });

  it('restores nothing after a successful save', async () => {
    const services = await openLeadEdit();
    fireEvent.changeText(screen.getByLabelText(/^Contact/), 'R. Mehta');
    await pressButton('Save lead');

    await reopenLeadEdit(services);

    expect(screen.queryByText('We kept what you typed last time.')).toBeNull();
  });

  it('keeps a draft when Auth drops the user', async () => {
    const services = await openLeadEdit();
    fireEvent.changeText(screen.getByLabelText(/^Contact/), 'R. Mehta');
    act(() => services.auth.subscribeToUser.mock.calls[0][0](null));
    await screen.findByText('Your session has ended. Please sign in again.');

    await reopenLeadEdit(services);

    expect(screen.getByLabelText(/^Contact/)).toHaveDisplayValue('R. Mehta');
  });

  it("merges a colleague's change into the form after a stale edit is rejected", async () => {
    const rejectAsStale = () =>
      Promise.reject(new AppError('stale-version', 'The record is at version 2'));
    const { database } = await openLeadEdit({
      lead: { ownerId: 'trader-1' },
      commands: { updateLead: rejectAsStale },
    });
    fireEvent.changeText(screen.getByLabelText(/^Contact/), 'R. Mehta');
    act(() => database.putRecord('leads', { id: 'lead-1', company: 'Mundra Metals', version: 2 }));
    await advanceTime();

    await pressButton('Save lead');

    expect([
      screen.getByLabelText('Company').props.value,
      screen.getByLabelText(/^Contact/).props.value,
    ]).toEqual(['Mundra Metals', 'R. Mehta']);
  });
});

describe('failures', () => {
  it('keeps the form open and says so when storage is full', async () => {
    const { storage } = await openLeadEdit();
    storage.capacity = 0;
    fireEvent.changeText(screen.getByLabelText(/^Contact/), 'R. Mehta');

    await pressButton('Save lead');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Contact/)).toHaveDisplayValue('R. Mehta');
  });

  it('shows the recovery screen after a render error', async () => {
    await renderApp('/leads', { records: { leads: [{ ...buildLead(), company: null }] } });

    expect(await screen.findByRole('button', { name: 'Reload Tonnebook' })).toBeOnTheScreen();
    jest.mocked(console.error).mockClear();
  });

  it('loads a failed list again on Retry', async () => {
    let subscribe;
    await renderApp('/leads', {
      records: { leads: [buildLead({ company: 'Öz Metal' })] },
      prepareServices({ database }) {
        subscribe = jest
          .spyOn(database, 'subscribeToRecords')
          .mockImplementation((_tenantId, _query, _pageSize, observer) => {
            observer.onError(new AppError('internal', 'The query failed'));
            return { unsubscribe: () => undefined };
          });
      },
    });
    subscribe.mockRestore();

    await pressButton('Retry');

    expect(await screen.findByText('Öz Metal')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it("removes the user's cache, drafts and profile", async () => {
    const { storage } = await renderApp('/more', {
      records: { leads: [buildLead()], members: [buildMember({ id: 'user-2' })] },
    });
    await storage.setItem(`draft:${CURRENT_USER_ID}:lead:new`, '{}');
    await advanceTime(10_000);

    await pressButton('Sign out');
    await advanceTime();

    expect(await storage.getAllKeys()).toEqual([]);
  });
});
