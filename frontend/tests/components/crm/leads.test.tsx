import { fireEvent, screen } from 'expo-router/testing-library';
import { buildLead } from '../../support/builders';
import { renderApp } from '../../support/renderApp';

describe('lead screens', () => {
  it('lists the stored leads', async () => {
    await renderApp('/leads', { records: { leads: [buildLead({ company: 'Öz Metal' })] } });

    expect(await screen.findByText('Öz Metal')).toBeOnTheScreen();
  });

  it('sends only the changed fields of an edit', async () => {
    const lead = buildLead();
    const { database } = await renderApp(`/leads/${lead.id}/edit`, { records: { leads: [lead] } });

    fireEvent.changeText(await screen.findByLabelText('Contact'), 'R. Mehta');
    fireEvent.press(screen.getByRole('button', { name: 'Save lead' }));

    await screen.findByText('Lead saved');
    expect(database.committedWrites.map((write) => write.fields)).toEqual([
      { contactName: 'R. Mehta' },
    ]);
  });
});
