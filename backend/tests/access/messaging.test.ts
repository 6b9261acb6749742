import { messagingCommands } from '@tonnebook/shared/commands/messaging';
import { callCommand } from '../../../dev/fixtures/commands';
import { prepareComposedEmail } from '../messaging/emailFixtures';
import { describeCommandAccess } from '../support/commandAccess';

describeCommandAccess(messagingCommands, {
  verifyEmail: {
    allowedRoles: ['Admin', 'Manager', 'Trader'],
    takesRecordId: false,
    prepareInput: () => ({}),
  },
  sendComposedEmail: {
    allowedRoles: ['Admin', 'Manager', 'Trader'],
    takesRecordId: true,
    prepareInput: ({ trader }) => prepareComposedEmail(trader),
  },
  retryEmail: {
    allowedRoles: ['Admin', 'Manager', 'Trader'],
    takesRecordId: true,
    async prepareInput({ trader }) {
      const { id } = await callCommand(
        trader,
        'sendComposedEmail',
        await prepareComposedEmail(trader),
      );
      return { emailId: id };
    },
  },
  attachPushToken: {
    allowedRoles: ['Admin', 'Manager', 'Trader'],
    takesRecordId: false,
    prepareInput: () => ({ token: 'ExponentPushToken[access]' }),
  },
  detachPushToken: 'no-member',
  // Not even an Admin may name another user's notification: see messaging/notifications.test.ts.
  markNotificationsRead: {
    allowedRoles: ['Admin', 'Manager', 'Trader'],
    takesRecordId: false,
    prepareInput: () => ({}),
  },
});
