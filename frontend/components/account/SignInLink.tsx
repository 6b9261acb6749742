import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../ui/Button';

export default function SignInLink(): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      label={t('team.forgotPassword.signInLink')}
      variant="text"
      isCompact
      onPress={() => router.dismissTo('/sign-in')}
    />
  );
}
