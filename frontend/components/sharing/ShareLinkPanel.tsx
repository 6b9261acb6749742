import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING, type Tone } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { openWhatsApp } from '../../services/contactLinks';
import { copyLink, openShareMenu } from '../../services/linkSharing';
import AppText from '../ui/AppText';
import Button, { type LabelledAction } from '../ui/Button';
import Card from '../ui/Card';
import type { IconName } from '../ui/Icon';
import IconCircle from '../ui/IconCircle';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';

interface Shortcut extends LabelledAction {
  icon: IconName;
  tone: Tone;
}

type Props = {
  subject: string;
  /** Includes `url`. */
  message: string;
  url: string;
  /** The WhatsApp recipient. Without it, WhatsApp asks for one. */
  phone?: string;
  extraShortcuts?: Shortcut[];
};

/** The content of a share sheet: the ready message, shortcuts, and the phone's share menu. */
export default function ShareLinkPanel({
  subject,
  message,
  url,
  phone,
  extraShortcuts = [],
}: Props): ReactElement {
  const { t } = useTranslation();
  const shareAction = useAction((share: () => unknown) => share());
  const shortcuts: Shortcut[] = [
    {
      label: t('portal.share.whatsApp'),
      icon: 'logo-whatsapp',
      tone: 'primary',
      onPress: () => openWhatsApp({ phone, text: message }),
    },
    ...extraShortcuts,
    {
      label: t('portal.share.copy'),
      icon: 'link-outline',
      tone: 'neutral',
      onPress: () => copyLink(url),
    },
  ];

  return (
    <>
      <Card>
        <AppText variant="caption" selectable>
          {message}
        </AppText>
      </Card>
      <Row gap="xs" style={styles.shortcuts}>
        {shortcuts.map(({ label, icon, tone, onPress }) => (
          <Touchable
            key={label}
            aria-label={label}
            onPress={() => shareAction.run(onPress)}
            style={styles.shortcut}
          >
            <IconCircle icon={icon} tone={tone} size={52} />
            <AppText variant="smallStrong" align="center">
              {label}
            </AppText>
          </Touchable>
        ))}
      </Row>
      <Button
        label={t('portal.share.openMenu')}
        icon="share-outline"
        onPress={() => shareAction.run(() => openShareMenu(subject, message))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  shortcuts: { alignItems: 'flex-start', marginVertical: SPACING.xs },
  shortcut: { flex: 1, alignItems: 'center', gap: SPACING.xs },
});
