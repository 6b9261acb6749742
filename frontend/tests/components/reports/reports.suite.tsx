import { AppError } from '@tonnebook/shared/errors';
import { fireEvent, screen } from 'expo-router/testing-library';
import { advanceTime, pressButton, renderApp } from '../../support/renderApp';
import {
  buildCommissionCommands,
  CONTRACT,
  getPerformanceReport,
  POLICY,
  TRADER,
} from './reportBuilders';

const COMMISSION_URL = '/commission?month=2025-03';
const LINES_URL = `/commission/lines?month=2025-03&traderId=${TRADER.id}`;
const LOCKED_MARCH = { state: 'Locked', nextMonthToLock: '2025-04' };

describe('commission screens', () => {
  it('locks the month with the checksum of the displayed figures', async () => {
    const lockCommissionMonth = jest.fn(() => null);
    await renderApp(COMMISSION_URL, {
      commands: { ...buildCommissionCommands(), lockCommissionMonth },
    });

    await pressButton('Lock March');
    await pressButton('Lock month');

    expect(lockCommissionMonth).toHaveBeenCalledWith(
      { month: '2025-03', checksum: 'checksum-1' },
      expect.anything(),
    );
  });

  it('reloads the figures when the lock is rejected', async () => {
    const commands = {
      ...buildCommissionCommands(),
      lockCommissionMonth: () =>
        Promise.reject(new AppError('commission-changed', 'checksum differs')),
    };
    await renderApp(COMMISSION_URL, { commands });
    await pressButton('Lock March');
    commands.getCommissionOverview.mockClear();

    await pressButton('Lock month');

    expect(screen.getByText(/^The figures changed/)).toBeOnTheScreen();
    expect(commands.getCommissionOverview).toHaveBeenCalled();
  });

  it('leads to the earlier month that must be locked first', async () => {
    await renderApp(COMMISSION_URL, {
      commands: buildCommissionCommands({ nextMonthToLock: '2025-01' }),
    });

    await pressButton('Lock January first');

    expect(screen).toHaveSearchParams({ month: '2025-01' });
  });

  it('offers a Trader neither the lock nor the rate form', async () => {
    await renderApp(COMMISSION_URL, {
      member: TRADER,
      commands: buildCommissionCommands({ policies: [] }),
    });

    expect(await screen.findByText(/An Admin can set it/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Lock|Set rate/ })).toBeNull();
  });

  it("shows a line's arithmetic and whether the customer has paid", async () => {
    await renderApp(LINES_URL, { commands: buildCommissionCommands() });

    for (const text of ['USD 100,000.00', '× 1.5%', '= USD 1,500.00', 'Customer part paid'])
      expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('saves the PDF to the phone', async () => {
    const { files } = await renderApp(LINES_URL, { commands: buildCommissionCommands() });

    await pressButton('Export');
    fireEvent.press(screen.getByRole('radio', { name: 'PDF' }));
    await pressButton('Save to phone');

    expect(files.saveFile).toHaveBeenCalledWith({
      fileName: expect.stringMatching(/^Commission.March.2025\.pdf$/),
      html: expect.stringContaining('USD 100,000.00 × 1.5%'),
    });
  });

  it('shows a payout that could not be sent as waiting, not as paid', async () => {
    await renderApp(COMMISSION_URL, { commands: buildCommissionCommands(LOCKED_MARCH) });

    await pressButton('Record payout');
    await pressButton('Save payout');
    await advanceTime(20_000);

    expect(screen.getByText('Waiting')).toBeOnTheScreen();
    expect(screen.queryByText('Paid out')).toBeNull();
  });

  it('removes a payout after confirmation', async () => {
    const payouts = [
      { traderId: TRADER.id, amountBase: '1500.00', date: '2025-04-03', reference: '' },
    ];
    const deleteCommissionPayout = jest.fn(() => null);
    await renderApp(LINES_URL, {
      commands: {
        ...buildCommissionCommands({ ...LOCKED_MARCH, payouts }),
        deleteCommissionPayout,
      },
    });

    await pressButton('Remove');
    await pressButton('Remove payout');

    expect(deleteCommissionPayout).toHaveBeenCalledWith(
      { payoutId: '2025-03_trader-1' },
      expect.anything(),
    );
  });
});

describe('policy screens', () => {
  const records = { members: [TRADER], commissionPolicies: [POLICY] };

  it("lists each member's current rate", async () => {
    await renderApp('/commission-policies', { records });

    expect(await screen.findByText('1.5%')).toBeOnTheScreen();
  });

  it('rejects a date that already has a rate before requesting a code', async () => {
    const today = new Date().toISOString().slice(0, 10);
    const { commands } = await renderApp(`/commission-policies/${TRADER.id}`, {
      tenant: { timeZone: 'UTC' },
      records: { ...records, commissionPolicies: [{ ...POLICY, effectiveFrom: today }] },
    });

    await pressButton('Add rate');
    fireEvent.changeText(screen.getByLabelText('Commission rate'), '2');
    await pressButton('Save rate');

    expect(screen.getByText(/^Another rate already starts on/)).toBeOnTheScreen();
    expect(commands.executeCommand.mock.calls.map(([name]) => name)).not.toContain('requestOtp');
  });

  it('says that changing a rate needs a connection', async () => {
    await renderApp(`/commission-policies/${TRADER.id}`, { records, isConnected: false });

    await pressButton(/1\.5%/);
    await pressButton('Save rate');

    expect(screen.getByText(/^This needs a connection/)).toBeOnTheScreen();
  });

  it.each(['/commission-policies', `/commission-policies/${TRADER.id}`, '/scoring-weights'])(
    'denies %s to a Manager',
    async (url) => {
      await renderApp(url, { member: { role: 'Manager' }, records });

      expect(await screen.findByText('You don’t have access')).toBeOnTheScreen();
    },
  );
});

describe('performance screens', () => {
  it('opens the contracts behind a ranked score', async () => {
    await renderApp('/performance?month=2025-03', {
      commands: { getPerformanceReport },
      records: { contracts: [CONTRACT] },
    });

    await pressButton(/Omar Haddad/);
    await pressButton(/1 contract/);

    expect(await screen.findByText('SC-0001 5 Mar 2025')).toBeOnTheScreen();
  });

  it('shares the Excel report', async () => {
    const file = {
      fileName: 'Performance-2025-03.xlsx',
      mimeType: 'application/zip',
      base64: 'UEs=',
    };
    const { files } = await renderApp('/performance?month=2025-03', {
      member: TRADER,
      commands: { getPerformanceReport, exportPerformance: () => file },
    });

    await pressButton('Export');
    fireEvent.press(screen.getByRole('radio', { name: 'Excel' }));
    await pressButton('Share');

    expect(files.shareFile).toHaveBeenCalledWith(file);
  });

  it('restores the default weights', async () => {
    const updateScoreWeights = jest.fn(() => null);
    const scoreWeights = [
      { id: 'current', version: 3, wonValue: 100, conversion: 0, tasksOnTime: 0, collections: 0 },
    ];
    await renderApp('/scoring-weights', {
      records: { scoreWeights },
      commands: { updateScoreWeights },
    });

    await pressButton('Use the defaults');
    await pressButton('Save weights');

    expect(updateScoreWeights).toHaveBeenCalledWith(
      { version: 3, weights: { wonValue: 40, conversion: 25, tasksOnTime: 15, collections: 20 } },
      expect.anything(),
    );
  });
});
