import { changeMemberRole } from './changeMemberRole';
import { deactivateMember } from './deactivateMember';
import { deleteAccount } from './deleteAccount';
import { exportCompanyData } from './exportCompanyData';
import { inviteMember } from './inviteMember';
import { previewInvitation } from './previewInvitation';
import { reactivateMember } from './reactivateMember';
import { redeemInvitation } from './redeemInvitation';
import { releaseInvitedAddress } from './releaseInvitedAddress';
import { requestCompanyDeletion } from './requestCompanyDeletion';
import { requestPasswordReset } from './requestPasswordReset';
import { resendInvitation } from './resendInvitation';
import { revokeInvitation } from './revokeInvitation';
import { updateUserName } from './updateUserName';
import { updateUserPassword } from './updateUserPassword';

export const teamHandlers = {
  changeMemberRole,
  deactivateMember,
  deleteAccount,
  exportCompanyData,
  inviteMember,
  previewInvitation,
  reactivateMember,
  redeemInvitation,
  releaseInvitedAddress,
  requestCompanyDeletion,
  requestPasswordReset,
  resendInvitation,
  revokeInvitation,
  updateUserName,
  updateUserPassword,
};
