import { AppError } from '@tonnebook/shared/errors';
import { createDeviceMediaStore } from '../../../dev/fakes/deviceMediaStore';
import { browserLocalFiles } from '../../services/browser/localFiles';
import { FakeDatabase } from './FakeDatabase';
import { createFakeNotifications } from './fakeNotifications';
import { createFakePlatform } from './fakePlatform';
import { FakeStorage } from './FakeStorage';

/** `commandHandlers` maps a command's name to a function of its input. Other commands are unreachable. */
export function createFakeServices(commandHandlers, isConnected: boolean) {
  const storage = new FakeStorage();
  return {
    ...createFakePlatform(isConnected),
    auth: {
      createAccount: jest.fn(async () => undefined),
      signIn: jest.fn(async () => undefined),
      signOut: jest.fn(async () => undefined),
      refreshToken: jest.fn(async () => undefined),
      subscribeToUser: jest.fn(() => () => undefined),
    },
    commands: {
      executeCommand: jest.fn(async (name, input, options) => {
        if (!commandHandlers[name])
          throw new AppError('unavailable', `The test has no handler for ${name}`);
        return commandHandlers[name](input, options);
      }),
    },
    database: new FakeDatabase(),
    localFiles: browserLocalFiles,
    media: createDeviceMediaStore(browserLocalFiles, storage),
    notifications: createFakeNotifications(),
    storage,
  };
}
