import type { Buyer } from '@tonnebook/shared/crm/buyers';
import { LINKED_COLLECTIONS } from '@tonnebook/shared/records/crm';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { getEmailDraftKey } from '../../hooks/useEmails';
import { useSheetState } from '../../hooks/useSheetState';
import { requestConfirmation } from '../../services/confirmation';
import { openPhoneCall, openWhatsApp } from '../../services/contactLinks';
import EmailComposerSheet from '../email/EmailComposerSheet';
import TaskFormSheet from '../tasks/TaskFormSheet';
import { getTaskDraftKey } from '../tasks/taskFormValues';
import type { SheetAction } from '../ui/ActionSheet';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Row from '../ui/Row';

type Props = { buyer: Buyer };

export default function BuyerQuickActions({ buyer }: Props): ReactElement {
  const { t } = useTranslation();
  const { type, id, company, phone, email, ownerId } = buyer;
  const related = { collection: LINKED_COLLECTIONS[type], id };
  const emailSheet = useSheetState(getEmailDraftKey(related));
  const taskSheet = useSheetState(getTaskDraftKey(id));

  const phoneAction = useAction(async (openApp: () => Promise<void>) => {
    if (phone) return openApp();
    await requestConfirmation({
      title: t('crm.contact.noPhoneTitle'),
      message: t('crm.contact.noPhoneMessage', { company }),
      confirmLabel: t('crm.contact.addPhone'),
    });
    router.push(`/${related.collection}/${id}/edit`);
  });
  const actions: SheetAction[] = [
    {
      label: t('crm.contact.call'),
      icon: 'call-outline',
      onPress: () => phoneAction.run(() => openPhoneCall(phone)),
    },
    {
      label: t('crm.contact.whatsApp'),
      icon: 'logo-whatsapp',
      onPress: () => phoneAction.run(() => openWhatsApp({ phone })),
    },
    { label: t('common.email'), icon: 'mail-outline', onPress: emailSheet.open },
    { label: t('crm.tasks.add'), icon: 'alarm-outline', onPress: taskSheet.open },
  ];

  return (
    <>
      <Row>
        {actions.map(({ label, icon, onPress }) => (
          <Card key={label} onPress={onPress} style={styles.tile}>
            <Icon name={icon} size={22} color="primary" />
            <AppText variant="smallStrong" color="primary" numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </AppText>
          </Card>
        ))}
      </Row>
      {emailSheet.isOpen && (
        <EmailComposerSheet
          related={related}
          defaults={{ to: email, subject: '', body: '' }}
          onClose={emailSheet.close}
        />
      )}
      {taskSheet.isOpen && (
        <TaskFormSheet
          link={{ type, id, label: company }}
          ownerId={ownerId}
          onClose={taskSheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 0,
    paddingVertical: 10,
  },
});
