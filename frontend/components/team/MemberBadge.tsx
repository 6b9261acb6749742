import type { Member } from '@tonnebook/shared/records/team';
import type { Role } from '@tonnebook/shared/roles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/theme';
import Badge from '../ui/Badge';

const ROLE_TONES: Record<Role, Tone> = { Admin: 'violet', Manager: 'info', Trader: 'primary' };

type Props = { member: Member };

/** The role of an active member, or the reason why a member is inactive. */
export default function MemberBadge({ member }: Props): ReactElement {
  const { t } = useTranslation();
  if (member.active)
    return <Badge label={t(`common.role.${member.role}`)} tone={ROLE_TONES[member.role]} />;
  const label = t(member.deletedAt ? 'team.member.deleted' : 'team.member.deactivated');
  return <Badge label={label} tone="neutral" />;
}
