import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { confirmationStore } from '../../services/confirmation';
import AppText from './AppText';
import Button from './Button';
import Sheet from './Sheet';

/** Shows the sheet that `requestConfirmation` asks for. */
export default function ConfirmationHost(): ReactElement | null {
  const { t } = useTranslation();
  const { confirmation } = useStore(confirmationStore);
  useEffect(() => () => confirmationStore.getState().confirmation?.cancel(), []);
  if (!confirmation) return null;
  return (
    <Sheet key={confirmation.title} title={confirmation.title} onClose={confirmation.cancel}>
      <AppText color="muted">{confirmation.message}</AppText>
      <Button
        label={confirmation.confirmLabel}
        variant={confirmation.isDestructive ? 'danger' : 'primary'}
        onPress={confirmation.confirm}
      />
      <Button label={t('common.notNow')} variant="text" isCompact onPress={confirmation.cancel} />
    </Sheet>
  );
}
