import { HOUR_MS } from '@tonnebook/shared/dates';
import { AppError } from '@tonnebook/shared/errors';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { buildLead, CURRENT_USER_ID } from '../../support/builders';
import { buildEmailLog } from '../../support/logBuilders';
import { buildQuotation } from '../../support/quotationBuilders';
import { advanceTime, pressButton, renderApp } from '../../support/renderApp';
import { buildTask } from '../crm/support';

const PUSH_TOKEN = 'ExponentPushToken[phone]';
const lead = buildLead({ id: 'lead-1' });
const leadLink = { collection: 'leads', id: lead.id };

function buildDueTask(hoursAhead: number, overrides = {}) {
  const dueAt = Date.now() + hoursAhead * HOUR_MS;
  return buildTask({ title: `Call in ${hoursAhead} h`, dueAt, ...overrides });
}

function renderWithPermission(
  url: string,
  { permission = 'granted', pushToken = null, ...options },
) {
  return renderApp(url, {
    ...options,
    prepareServices({ notifications }) {
      notifications.getPermission.mockResolvedValue(permission);
      notifications.getPushToken.mockResolvedValue(pushToken);
    },
  });
}

function listScheduledTitles({ notifications }) {
  return notifications.replaceLocalReminders.mock.lastCall[0].map(({ title }) => title);
}

it('sends an email that was composed offline, with its PDF, after reconnecting', async () => {
  const sendComposedEmail = jest.fn();
  const quotation = buildQuotation({ status: 'Sent' });
  const services = await renderApp(`/quotations/${quotation.id}/pdf`, {
    records: { quotations: [quotation] },
    commands: { sendComposedEmail },
    isConnected: false,
  });
  await pressButton('Email PDF');
  fireEvent.changeText(screen.getByLabelText('To'), 'rahul@mundra.example');
  await pressButton('Send email');
  expect(sendComposedEmail).not.toHaveBeenCalled();

  await act(async () => services.network.setConnected(true));
  await advanceTime();

  expect(sendComposedEmail.mock.calls).toMatchObject([
    [{ to: 'rahul@mundra.example', attachment: { base64: btoa('%PDF-1.4') } }, {}],
  ]);
});

describe('the email log', () => {
  it('shows a Trader only their own emails', async () => {
    const emailLogs = [
      buildEmailLog(),
      buildEmailLog({ id: 'email-2', senderId: 'user-2', subject: 'Honey' }),
    ];

    await renderApp('/email-log', { member: { role: 'Trader' }, records: { emailLogs } });

    expect(screen.getByText('Zorba for March')).toBeOnTheScreen();
    expect(screen.queryByText('Honey')).toBeNull();
  });

  it('says when a retry fails again', async () => {
    await renderApp('/email-log/email-1', {
      records: { emailLogs: [buildEmailLog()] },
      commands: { retryEmail: ({ emailId }) => ({ id: emailId, status: 'Failed' }) },
    });

    await pressButton('Retry');

    expect(screen.getByText('It still couldn’t be sent')).toBeOnTheScreen();
  });

  it('offers no retry for an email that is not stored', async () => {
    await renderApp('/email-log/email-1', {
      records: { emailLogs: [buildEmailLog({ body: null, retryExpiresAt: null })] },
    });

    expect(screen.getByText(/It can’t be retried/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});

describe('notifications', () => {
  const notification = {
    id: 'notification-1',
    recipientId: CURRENT_USER_ID,
    title: 'Lead assigned to you',
    body: 'Mundra Alloys',
    link: leadLink,
    isRead: false,
  };

  it.each([
    ['in the list', () => pressButton(/Lead assigned to you/)],
    [
      'in the notification centre',
      ({ notifications }) =>
        act(async () => notifications.emitTap({ link: leadLink, notificationId: notification.id })),
    ],
  ])('opens the record and marks it read when tapped %s', async (_location, tapNotification) => {
    const markNotificationsRead = jest.fn();
    const services = await renderApp('/notifications', {
      records: { notifications: [notification], leads: [lead] },
      commands: { markNotificationsRead },
    });

    await tapNotification(services);
    await advanceTime();

    expect(screen).toHavePathname('/leads/lead-1');
    expect(markNotificationsRead).toHaveBeenCalledWith(
      { notificationId: notification.id },
      expect.anything(),
    );
  });

  it('opens a failed email from its notification', async () => {
    const link = { collection: 'emailLogs', id: 'email-1' };
    await renderApp('/notifications', { records: { notifications: [{ ...notification, link }] } });

    await pressButton(/Mundra Alloys/);

    expect(screen).toHavePathname('/email-log/email-1');
  });

  it('opens the record of the tap that launched the app', async () => {
    await renderApp('/', {
      records: { leads: [lead] },
      prepareServices({ notifications }) {
        notifications.subscribeToTaps = (listener) => void listener({ link: leadLink });
      },
    });

    expect(screen).toHavePathname('/leads/lead-1');
  });

  it('attaches the push token once the user turns notifications on', async () => {
    const attachPushToken = jest.fn();
    await renderWithPermission('/notifications', {
      permission: 'undetermined',
      pushToken: PUSH_TOKEN,
      commands: { attachPushToken },
    });
    expect(attachPushToken).not.toHaveBeenCalled();

    await pressButton('Turn on');
    await advanceTime();

    expect(attachPushToken).toHaveBeenCalledWith({ token: PUSH_TOKEN }, expect.anything());
  });

  it('asks for the permission at the first saved task and not again', async () => {
    const { notifications } = await renderApp('/tasks');
    notifications.requestPermission.mockResolvedValue(undefined);
    expect(notifications.requestPermission).not.toHaveBeenCalled();

    for (const title of ['Call Rahul', 'Call Deniz']) {
      await pressButton('Add task');
      fireEvent.changeText(screen.getByLabelText('What needs doing'), title);
      await pressButton('Save task');
    }

    expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('links to Settings when the permission is denied', async () => {
    const services = await renderWithPermission('/notifications', { permission: 'denied' });

    await pressButton('Open Settings');

    expect(services.notifications.openSettings).toHaveBeenCalled();
  });
});

describe('local reminders', () => {
  it("cover only the user's open, future tasks", async () => {
    const tasks = [
      buildDueTask(-1),
      buildDueTask(1),
      buildDueTask(2, { done: true }),
      buildDueTask(3, { assigneeId: 'user-2' }),
    ];

    const services = await renderWithPermission('/notifications', { records: { tasks } });

    expect(listScheduledTitles(services)).toEqual(['Call in 1 h']);
  });

  it('are not cancelled when the server handles the same reminder', async () => {
    const task = buildDueTask(1);
    const { database, notifications } = await renderWithPermission('/notifications', {
      records: { tasks: [task] },
    });
    notifications.replaceLocalReminders.mockClear();

    act(() => database.putRecord('tasks', { id: task.id, isReminderPending: false }));
    await advanceTime();

    expect(notifications.replaceLocalReminders).not.toHaveBeenCalled();
  });

  it('are the nearest 50, however many tasks are overdue', async () => {
    const tasks = Array.from({ length: 110 }, (_, index) => buildDueTask(55 - index));

    const services = await renderWithPermission('/notifications', { records: { tasks } });

    expect(listScheduledTitles(services)).toHaveLength(50);
    expect(listScheduledTitles(services).at(-1)).toBe('Call in 50 h');
  });

  it.each([
    ['are cancelled once the server holds the token', { attachPushToken: () => null }, []],
    ['stay while the token cannot be attached', {}, ['Call in 1 h']],
  ])('%s', async (_description, commands, expectedTitles) => {
    const services = await renderWithPermission('/notifications', {
      pushToken: PUSH_TOKEN,
      commands,
      records: { tasks: [buildDueTask(1)] },
    });

    expect(listScheduledTitles(services)).toEqual(expectedTitles);
  });
});

describe('signing out', () => {
  async function signOut(detachPushToken) {
    const services = await renderWithPermission('/more', {
      pushToken: PUSH_TOKEN,
      commands: { attachPushToken: () => null, detachPushToken },
    });
    await pressButton(/Sign out/);
    await advanceTime();
    return services;
  }

  it('detaches the push token and clears the notifications', async () => {
    const detachPushToken = jest.fn();

    const services = await signOut(detachPushToken);

    expect(detachPushToken.mock.lastCall[0]).toEqual({
      token: PUSH_TOKEN,
      userId: CURRENT_USER_ID,
    });
    expect(services.notifications.clearNotifications).toHaveBeenCalled();
  });

  it('repeats a detach request until it succeeds', async () => {
    const detachPushToken = jest
      .fn()
      .mockRejectedValueOnce(new AppError('unavailable', 'No network'));
    await signOut(detachPushToken);

    await advanceTime(120_000);

    expect(detachPushToken).toHaveBeenCalledTimes(2);
  });
});
