import type { Lead } from '@tonnebook/shared/records/crm';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { openWhatsApp } from '../../services/contactLinks';
import { openRecord } from '../../utils/navigation';
import { CARD_PADDING } from '../ui/Card';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import Touchable from '../ui/Touchable';
import LeadSummary from './LeadSummary';

type Props = {
  lead: Lead;
  ownerName?: string;
  /** When it is defined, the row is a checkbox that calls `onToggle`. */
  isSelected?: boolean;
  onToggle?(leadId: string): void;
};

export default memo(function LeadRow({
  lead,
  ownerName,
  isSelected,
  onToggle,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { id, company, phone } = lead;
  const whatsAppAction = useAction(() => openWhatsApp({ phone }));
  const summary = <LeadSummary lead={lead} ownerName={ownerName} />;

  if (isSelected !== undefined) {
    return (
      <Touchable
        role="checkbox"
        aria-label={company}
        aria-checked={isSelected}
        onPress={() => onToggle?.(id)}
      >
        {summary}
        <View style={styles.control}>
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={28}
            color={isSelected ? 'primary' : 'muted'}
          />
        </View>
      </Touchable>
    );
  }
  return (
    <View>
      <Touchable onPress={() => openRecord({ collection: 'leads', id })}>{summary}</Touchable>
      {phone !== '' && (
        <View style={styles.control}>
          <IconButton
            icon="logo-whatsapp"
            label={t('crm.contact.whatsAppCompany', { company })}
            variant="tinted"
            onPress={whatsAppAction.run}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  control: { position: 'absolute', top: CARD_PADDING, right: CARD_PADDING },
});
