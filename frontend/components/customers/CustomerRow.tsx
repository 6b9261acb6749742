import type { Customer } from '@tonnebook/shared/records/crm';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { STATUS_TONES } from '../../constants/statusTones';
import { SPACING } from '../../constants/theme';
import { openRecord } from '../../utils/navigation';
import { formatContactCaption } from '../crm/contactCaption';
import PendingBadge from '../offline/PendingBadge';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Badge from '../ui/Badge';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';

type Props = { customer: Customer };

export default memo(function CustomerRow({ customer }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, company, kycStatus } = customer;
  const kycLabel = t('crm.customers.kycStatus', { status: t(`common.status.${kycStatus}`) });
  return (
    <Touchable onPress={() => openRecord({ collection: 'customers', id })}>
      <Row gap="md" style={styles.row}>
        <Avatar name={company} />
        <Column isFlexible>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {company}
          </AppText>
          <AppText variant="caption" color="muted">
            {formatContactCaption(customer)}
          </AppText>
          <Row gap="xs" isWrapping style={styles.badges}>
            <Badge label={kycLabel} tone={STATUS_TONES[kycStatus]} />
            <PendingBadge recordId={id} />
          </Row>
        </Column>
        <Icon name="chevron-forward" size={16} color="muted" />
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  badges: { marginTop: SPACING.xs },
});
