import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import SignUpForm from '../../components/session/SignUpForm';
import { usePendingSignUp } from '../../hooks/usePendingSignUp';

export default function SignUpScreen(): ReactElement | null {
  const { email } = useLocalSearchParams<{ email?: string }>();
  const pendingSignUp = usePendingSignUp();
  if (pendingSignUp === undefined) return null;
  return (
    <SignUpForm
      resumedValues={email && email !== pendingSignUp?.email ? { email } : pendingSignUp}
    />
  );
}
