import { AppError } from '@tonnebook/shared/errors';
import { FakeDatabase } from './FakeDatabase';
import { createFakePlatform } from './fakePlatform';
import { FakeStorage } from './FakeStorage';

/** `commandHandlers` maps a command's name to a function of its input. Other commands are unreachable. */
export function createFakeServices(commandHandlers, isConnected: boolean) {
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
    storage: new FakeStorage(),
  };
}
