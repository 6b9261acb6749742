import { DAY_MS } from '@tonnebook/shared/dates';
import { AppError } from '@tonnebook/shared/errors';
import * as Location from 'expo-location';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { buildLead, buildMember, buildRecord, CURRENT_USER_ID } from '../../support/builders';
import { advanceTime, pressButton, renderApp } from '../../support/renderApp';
import { buildTask } from './support';

const COLLEAGUE = buildMember({ id: 'user-2', name: 'Omar Haddad', role: 'Manager' });

function renderLead(lead, { records, ...options } = {}) {
  return renderApp(`/leads/${lead.id}`, {
    ...options,
    records: { leads: [lead], members: [COLLEAGUE], ...records },
  });
}

describe('lead list', () => {
  it("shows each lead's earliest open task", async () => {
    const lead = buildLead();
    const tasks = [
      buildTask({ linkedId: lead.id, dueAt: Date.now() + 9 * DAY_MS }),
      buildTask({ linkedId: lead.id, dueAt: Date.now() + DAY_MS }),
      buildTask({ linkedId: lead.id, dueAt: Date.now() - DAY_MS, done: true }),
    ];

    await renderApp('/leads', { records: { leads: [lead], tasks } });

    expect(await screen.findByText('Tomorrow')).toBeOnTheScreen();
  });

  it('takes its status filter from a link', async () => {
    const leads = [buildLead({ company: 'Öz Metal', status: 'Quoted' }), buildLead()];

    await renderApp('/leads?status=Quoted', { records: { leads } });

    expect(await screen.findByText('Öz Metal')).toBeOnTheScreen();
    expect(screen.queryByText('Mundra Alloys')).toBeNull();
  });

  it('offers a Trader no selection for reassignment', async () => {
    await renderApp('/leads', { member: { role: 'Trader' }, records: { leads: [buildLead()] } });

    await screen.findByText('Mundra Alloys');
    expect(screen.queryByRole('button', { name: 'Select leads' })).toBeNull();
  });
});

describe('lead form', () => {
  it('sends only the changed fields of an edit', async () => {
    const lead = buildLead();
    const { database } = await renderApp(`/leads/${lead.id}/edit`, { records: { leads: [lead] } });

    fireEvent.changeText(await screen.findByLabelText('Contact'), 'R. Mehta');
    await pressButton('Save lead');

    await screen.findByText('Lead saved');
    expect(database.committedWrites.map((write) => write.fields)).toEqual([
      { contactName: 'R. Mehta' },
    ]);
  });

  it('fills the country from the location', async () => {
    await renderApp('/leads/new');

    await pressButton('Use my location');

    expect(await screen.findByRole('button', { name: 'Country: 🇮🇳 India' })).toBeOnTheScreen();
  });

  it('keeps the picker and links to Settings when location is denied', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderApp('/leads/new');

    await pressButton('Use my location');
    await pressButton('Open Settings');

    expect(openSettings).toHaveBeenCalled();
    expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
    expect(screen.getByRole('button', { name: 'Country: Choose' })).toBeEnabled();
  });

  it('saves when the duplicate check is unreachable', async () => {
    const { database } = await renderApp('/leads/new');

    fireEvent.changeText(await screen.findByLabelText('Company'), 'Öz Metal');
    await pressButton('Use my location');
    await pressButton('Save lead');

    await screen.findByText('Lead saved');
    expect(database.committedWrites).toMatchObject([
      { type: 'create', fields: { company: 'Öz Metal' } },
    ]);
  });
});

describe('lead detail', () => {
  it.each([
    ['Call', 'tel:+915550101'],
    ['WhatsApp', 'https://wa.me/915550101'],
  ])('opens the app for %s', async (buttonName, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderLead(buildLead({ phone: '+91 555 0101' }));

    await pressButton(buttonName);

    expect(openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  it('offers to add a number when there is none to call', async () => {
    const lead = buildLead();
    await renderLead(lead);

    await pressButton('Call');
    await pressButton('Add a number');

    expect(screen).toHavePathname(`/leads/${lead.id}/edit`);
  });

  it("changes the status of another member's lead by command", async () => {
    const updateLead = jest.fn(() => null);
    const lead = buildLead({ ownerId: COLLEAGUE.id, version: 4 });
    await renderLead(lead, { commands: { updateLead } });

    fireEvent.press(await screen.findByRole('radio', { name: 'Qualified' }));
    await advanceTime();

    expect(updateLead.mock.calls[0][0]).toEqual({
      leadId: lead.id,
      version: 4,
      changes: { status: 'Qualified' },
    });
  });

  it("shows a Trader a Manager's note without a form", async () => {
    const lead = buildLead();
    const note = buildRecord({
      ownerId: CURRENT_USER_ID,
      authorId: COLLEAGUE.id,
      linkedId: lead.id,
      text: 'Offer 30 days',
    });
    await renderLead(lead, { member: { role: 'Trader' }, records: { notes: [note] } });

    await pressButton(/Offer 30 days/);

    expect(screen.getAllByText('Offer 30 days', { includeHiddenElements: true })).toHaveLength(2);
    expect(screen.queryByRole('button', { name: 'Save note' })).toBeNull();
  });

  it('deletes a note after confirmation', async () => {
    const deleteNote = jest.fn(() => null);
    const lead = buildLead();
    const note = buildRecord({
      ownerId: CURRENT_USER_ID,
      authorId: CURRENT_USER_ID,
      linkedId: lead.id,
      text: 'Wants 50 t',
    });
    await renderLead(lead, { records: { notes: [note] }, commands: { deleteNote } });

    await pressButton(/Wants 50 t/);
    await pressButton('Delete note');
    expect(deleteNote).not.toHaveBeenCalled();
    await pressButton('Delete note');

    expect(deleteNote.mock.calls[0][0]).toEqual({ noteId: note.id });
  });

  it('says why a lead with a quotation cannot be deleted', async () => {
    const deleteLead = () =>
      Promise.reject(new AppError('record-has-deals', 'The lead has a quotation'));
    await renderLead(buildLead(), { commands: { deleteLead } });

    await pressButton('More actions');
    await pressButton('Delete lead');
    await pressButton('Delete lead');

    expect(await screen.findByText(/because it has a quotation or a contract/)).toBeOnTheScreen();
  });
});
