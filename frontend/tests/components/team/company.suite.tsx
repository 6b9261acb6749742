import { AppError } from '@tonnebook/shared/errors';
import { getStringAsync } from 'expo-clipboard';
import { fireEvent, screen } from 'expo-router/testing-library';
import { buildMember, CURRENT_USER_ID } from '../../support/builders';
import { buildPaymentDeletionEntry } from '../../support/logBuilders';
import { advanceTime, pressButton, renderApp } from '../../support/renderApp';

const TRADER = buildMember({ id: 'user-2', name: 'Omar Haddad', role: 'Trader' });
const INVITATION = {
  id: 'invitation-1',
  email: 'helen@test.example',
  role: 'Manager',
  status: 'Pending',
  expiresAt: Date.parse('2026-03-05T10:00:00Z'),
};
const PAYMENT_ENTRY = buildPaymentDeletionEntry(TRADER.id);
const records = { members: [TRADER], invitations: [INVITATION], auditEntries: [PAYMENT_ENTRY] };

it.each([
  ['/users', 'Manager'],
  ['/users/user-2', 'Manager'],
  ['/company-data', 'Manager'],
  ['/audit-log', 'Trader'],
  ['/audit-log/entry-1', 'Trader'],
])('denies %s to a %s', async (path, role) => {
  await renderApp(path, { member: { role }, records });

  expect(await screen.findByText('You don’t have access')).toBeOnTheScreen();
});

describe('users and roles', () => {
  async function submitInvitation(role: string) {
    await pressButton(/Invite user/);
    fireEvent.changeText(screen.getByLabelText('Email'), 'yusuf@test.example');
    fireEvent.press(screen.getByRole('radio', { name: role }));
    await pressButton('Send invitation');
  }

  it('resends an expired invitation', async () => {
    const resendInvitation = jest.fn();
    await renderApp('/users', { records, commands: { resendInvitation } });

    fireEvent.press(await screen.findByText('Manager · expired 5 Mar'));
    await pressButton(/Resend invitation/);

    expect(resendInvitation.mock.calls[0][0]).toEqual({ invitationId: INVITATION.id });
  });

  it.each([
    ['Trader', /Invite yusuf@test.example as Trader/],
    ['Manager', /This needs a connection/],
  ])('answers an offline invitation of a %s with %s', async (role, expectedText) => {
    await renderApp('/users', { isConnected: false });

    await submitInvitation(role);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('asks an unverified founder for two codes to invite a Manager', async () => {
    const requestOtp = jest.fn(() => ({ attemptsLeft: 5 }));
    await renderApp('/users', {
      member: { isEmailVerified: false },
      commands: { requestOtp, verifyEmail: () => null },
    });
    await submitInvitation('Manager');
    // The testing library treats two stacked modal sheets as hiding each other.
    const queryOptions = { includeHiddenElements: true };

    fireEvent.changeText(await screen.findByLabelText('One-time code', queryOptions), '042917');

    await screen.findByText('Invite yusuf@test.example as Manager', queryOptions);
    expect(requestOtp.mock.calls.map(([{ commandName }]) => commandName)).toEqual([
      'verifyEmail',
      'inviteMember',
    ]);
  });

  it('offers no role change or deactivation for the only Admin', async () => {
    await renderApp(`/users/${CURRENT_USER_ID}`, { records });

    expect(await screen.findByText(/only Admin/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Change role|Deactivate/ })).toBeNull();
  });
});

describe('the one-time code dialog', () => {
  async function openDialog(commands = {}) {
    await renderApp(`/users/${TRADER.id}`, {
      records,
      commands: { requestOtp: () => ({ attemptsLeft: 5 }), ...commands },
    });
    await pressButton(/Change role/);
    fireEvent.press(screen.getByRole('radio', { name: 'Manager' }));
    await screen.findByText('5 attempts left');
  }

  it('marks its input for autofill', async () => {
    await openDialog();

    expect(screen.getByLabelText('One-time code')).toHaveProp('textContentType', 'oneTimeCode');
  });

  it('submits the code found in pasted text', async () => {
    const changeMemberRole = jest.fn();
    jest.mocked(getStringAsync).mockResolvedValue('It works for 10 minutes.\n042917\n');
    await openDialog({ changeMemberRole });

    await pressButton('Paste code');

    expect(changeMemberRole.mock.calls[0][1]).toMatchObject({ otpCode: '042917' });
  });

  it('allows a resend after 30 seconds, including time in the background', async () => {
    const requestOtp = jest.fn(() => ({ attemptsLeft: 5 }));
    await openDialog({ requestOtp });
    expect(screen.getByRole('button', { name: 'Resend in 30 s' })).toBeDisabled();

    jest.setSystemTime(Date.now() + 29_000);
    await advanceTime(1_000);
    await pressButton('Resend code');

    expect(requestOtp).toHaveBeenCalledTimes(2);
  });

  it('closes and reports an error that is not about the code', async () => {
    await openDialog({ changeMemberRole: () => Promise.reject(new AppError('last-admin', '')) });

    fireEvent.changeText(screen.getByLabelText('One-time code'), '042917');

    expect(await screen.findByText(/needs an active Admin/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('One-time code')).toBeNull();
  });
});

describe('audit log', () => {
  it('filters by the user in the link until the filter is cleared', async () => {
    await renderApp(`/audit-log?userId=${CURRENT_USER_ID}`, { records });
    await screen.findByText('Nothing matches these filters');

    await pressButton('Clear filters');

    expect(await screen.findByText('Payment · Deleted')).toBeOnTheScreen();
  });

  it('shows what a deleted record held', async () => {
    await renderApp('/audit-log/entry-1', { records });

    expect(await screen.findByText('EUR 4,000.00')).toBeOnTheScreen();
    expect(screen.queryByText(/receivable-1|2026-03-19/)).toBeNull();
  });
});

describe('company data', () => {
  it('saves the export to the phone', async () => {
    const file = { fileName: 'export.zip', mimeType: 'application/zip', base64: 'UEs=' };
    const { files } = await renderApp('/company-data', {
      commands: { exportCompanyData: () => file },
    });

    await pressButton(/Save to phone/);

    expect(files.saveFile).toHaveBeenCalledWith(file);
  });

  it('asks for no code until the company name is typed', async () => {
    await renderApp('/company-data');
    await pressButton('Delete company');
    fireEvent.changeText(screen.getByLabelText('Company name'), 'Gulf');

    fireEvent(screen.getByLabelText('Company name'), 'submitEditing');

    expect(await screen.findByText('That isn’t your company’s name.')).toBeOnTheScreen();
  });
});
