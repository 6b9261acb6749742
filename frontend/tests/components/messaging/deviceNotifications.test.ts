import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { createDeviceNotifications } from '../../../services/device/notifications';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getExpoPushTokenAsync: jest.fn(async ({ projectId }) => ({ data: `token-${projectId}` })),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const service = createDeviceNotifications();
beforeEach(() => jest.clearAllMocks());

function listLaunchTaps(data: object) {
  const listener = jest.fn();
  library.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  });
  service.subscribeToTaps(listener);
  return listener.mock.calls.flat();
}

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true, status: 'denied' }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (permission, expected) => {
  library.getPermissionsAsync.mockResolvedValue(permission);

  expect(await service.getPermission()).toBe(expected);
});

it('creates the Android channel before it prompts', async () => {
  await service.requestPermission();

  expect(library.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    library.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

it.each([
  [undefined, null],
  ['project-1', 'token-project-1'],
])('with the EAS project id %s has the push token %s', async (projectId, expected) => {
  Constants.expoConfig.extra = { eas: { projectId } };

  expect(await service.getPushToken()).toBe(expected);
});

it('keeps only the later of two simultaneous reminder lists', async () => {
  const scheduledTitles: string[] = [];
  library.cancelAllScheduledNotificationsAsync.mockImplementation(async () =>
    scheduledTitles.splice(0),
  );
  library.scheduleNotificationAsync.mockImplementation(async ({ content }) =>
    scheduledTitles.push(content.title),
  );

  await Promise.all(
    ['Earlier', 'Later'].map((title) =>
      service.replaceLocalReminders([{ title, body: '', link: null, dueAt: 1 }]),
    ),
  );

  expect(scheduledTitles).toEqual(['Later']);
});

it('reports the tap that launched the app, and clears it', () => {
  const link = { collection: 'tasks', id: 'task-1' };

  expect(listLaunchTaps({ link })).toEqual([{ link }]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

it('drops a link that names no record', () => {
  expect(listLaunchTaps({ link: { collection: '/other.example', id: '..' } })).toEqual([
    { link: null },
  ]);
});
