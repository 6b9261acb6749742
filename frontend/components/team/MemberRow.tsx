import type { Member } from '@tonnebook/shared/records/team';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useSession } from '../../contexts/SessionContext';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';
import MemberBadge from './MemberBadge';

type Props = { member: Member };

/** The badge shares the name's line, which leaves the full width to the email address. */
export default memo(function MemberRow({ member }: Props): ReactElement {
  const { t } = useTranslation();
  const isCurrentUser = useSession().member.id === member.id;
  return (
    <Touchable onPress={() => router.push(`/users/${member.id}`)} style={styles.row}>
      <Row gap="md">
        <Avatar name={member.name} />
        <Column isFlexible>
          <Row>
            <Column isFlexible>
              <AppText variant="bodyStrong" numberOfLines={2}>
                {isCurrentUser ? t('team.users.ownName', { name: member.name }) : member.name}
              </AppText>
            </Column>
            <MemberBadge member={member} />
          </Row>
          {member.email !== '' && (
            <AppText variant="caption" color="muted" numberOfLines={1}>
              {member.email}
            </AppText>
          )}
        </Column>
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
