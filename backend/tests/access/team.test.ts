import { randomUUID } from 'node:crypto';
import { sessionCommands } from '@tonnebook/shared/commands/session';
import { teamCommands } from '@tonnebook/shared/commands/team';
import { patchRecord } from '../../../dev/fixtures/records';
import { inviteMember } from '../../../dev/fixtures/team';
import { generateEmailAddress } from '../../../dev/fixtures/testTenant';
import { TEST_PASSWORD } from '../../../dev/seed/logins';
import { describeCommandAccess } from '../support/commandAccess';

const ADMIN_CASE = { allowedRoles: ['Admin'], takesRecordId: false, prepareInput: () => ({}) };
const OWN_ACCOUNT_CASE = { allowedRoles: ['Admin', 'Manager', 'Trader'], takesRecordId: false };
const INVITATION_CASE = {
  ...ADMIN_CASE,
  takesRecordId: true,
  prepareInput: async ({ admin }) => ({ invitationId: (await inviteMember(admin)).invitationId }),
};
const MEMBER_CASE = {
  ...ADMIN_CASE,
  takesRecordId: true,
  prepareInput: ({ trader }) => ({ memberId: trader.id }),
};

describeCommandAccess(
  { ...sessionCommands, ...teamCommands },
  {
    createTenant: 'no-member',
    refreshSession: 'no-member',
    previewInvitation: 'no-member',
    redeemInvitation: 'no-member',
    releaseInvitedAddress: 'no-member',
    requestPasswordReset: 'no-member',
    requestOtp: {
      ...OWN_ACCOUNT_CASE,
      prepareInput: () => ({ commandName: 'deleteAccount', input: {} }),
    },
    inviteMember: {
      ...ADMIN_CASE,
      prepareInput: () => ({
        invitationId: randomUUID(),
        email: generateEmailAddress('invitee'),
        role: 'Trader',
      }),
    },
    resendInvitation: INVITATION_CASE,
    revokeInvitation: INVITATION_CASE,
    changeMemberRole: {
      ...MEMBER_CASE,
      prepareInput: ({ trader }) => ({ memberId: trader.id, role: 'Manager' }),
    },
    deactivateMember: MEMBER_CASE,
    reactivateMember: MEMBER_CASE,
    updateUserName: { ...OWN_ACCOUNT_CASE, prepareInput: () => ({ name: 'Sam Rao' }) },
    updateUserPassword: {
      ...OWN_ACCOUNT_CASE,
      prepareInput: () => ({ currentPassword: TEST_PASSWORD, newPassword: 'another-password' }),
    },
    deleteAccount: {
      ...OWN_ACCOUNT_CASE,
      async prepareInput({ admin, colleague }) {
        await patchRecord(admin, 'members', colleague.id, { role: 'Admin' });
        return {};
      },
    },
    exportCompanyData: ADMIN_CASE,
    requestCompanyDeletion: ADMIN_CASE,
  },
);
