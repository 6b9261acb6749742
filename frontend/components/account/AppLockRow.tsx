import { isEnrolledAsync } from 'expo-local-authentication';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppLockPreference } from '../../contexts/AppLockContext';
import { useAction } from '../../hooks/useAction';
import IconCircle from '../ui/IconCircle';
import SwitchRow from '../ui/SwitchRow';

export default function AppLockRow(): ReactElement {
  const { t } = useTranslation();
  const { isEnabled = false, setEnabled } = useAppLockPreference();
  const [isEnrolled, setIsEnrolled] = useState(true);
  const toggleAction = useAction(setEnabled);
  useEffect(() => void isEnrolledAsync().then(setIsEnrolled), []);
  return (
    <SwitchRow
      label={t('team.appLock.label')}
      description={t(isEnrolled ? 'team.appLock.description' : 'team.appLock.unavailable')}
      leading={<IconCircle icon="finger-print-outline" tone="violet" />}
      value={isEnabled}
      isDisabled={!isEnrolled && !isEnabled}
      onChange={toggleAction.run}
    />
  );
}
