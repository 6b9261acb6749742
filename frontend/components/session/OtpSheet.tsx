import { getStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSession } from '../../contexts/SessionContext';
import { useAction } from '../../hooks/useAction';
import { useOtpChallenge } from '../../hooks/useOtpChallenge';
import type { OtpPrompt } from '../../services/otpPrompt';
import { showToast } from '../../services/toast';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import Notice from '../ui/Notice';
import Row from '../ui/Row';
import Sheet from '../ui/Sheet';
import OtpCodeInput from './OtpCodeInput';

type Props = { prompt: OtpPrompt };

export default function OtpSheet({ prompt }: Props): ReactElement {
  const { t } = useTranslation();
  const { email } = useSession().member;
  const { requestAction, submitAction, attemptsLeft, secondsUntilResend, errorMessage, isLocked } =
    useOtpChallenge(prompt);
  const [submissionCount, setSubmissionCount] = useState(0);
  // The code input is not a bottom-sheet input, so the sheet does not follow the keyboard itself.
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const title = t(`session.otp.purpose.${prompt.purpose}`);

  async function submitCode(code: string): Promise<void> {
    await submitAction.run(code);
    setSubmissionCount((count) => count + 1);
  }

  const pasteAction = useAction(async () => {
    const code = /\b\d{6}\b/.exec(await getStringAsync())?.[0];
    if (code) await submitCode(code);
    else showToast(t('session.otp.nothingToPaste'), { isError: true });
  });

  if (isLocked) {
    return (
      <Sheet title={title} onClose={prompt.cancel}>
        <EmptyState
          icon="lock-closed-outline"
          tone="danger"
          title={t('session.otp.locked')}
          message={errorMessage ?? ''}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={prompt.cancel}>
      {prompt.description !== undefined && (
        <Notice tone="info" icon="shield-checkmark-outline" message={prompt.description} />
      )}
      {requestAction.isRunning && (
        <AppText color="muted">{t('session.otp.sending', { email })}</AppText>
      )}
      {!requestAction.isRunning && attemptsLeft !== undefined && (
        <>
          <AppText color="muted">{t('session.otp.sent', { email })}</AppText>
          <OtpCodeInput key={submissionCount} onFilled={submitCode} />
          <AppText variant="caption" color="muted" align="center" aria-live="polite">
            {submitAction.isRunning
              ? t('session.otp.checking')
              : t('session.otp.attemptsLeft', { count: attemptsLeft })}
          </AppText>
        </>
      )}
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      <Row>
        <Button
          label={t('session.otp.paste')}
          variant="secondary"
          isCompact
          isFlexible
          isDisabled={attemptsLeft === undefined}
          onPress={pasteAction.run}
        />
        <Button
          label={
            secondsUntilResend > 0
              ? t('session.otp.resendIn', { seconds: secondsUntilResend })
              : t('session.otp.resend')
          }
          variant="text"
          isCompact
          isFlexible
          isDisabled={secondsUntilResend > 0}
          isLoading={requestAction.isRunning}
          onPress={requestAction.run}
        />
      </Row>
      {keyboardHeight > 0 && <View style={{ height: keyboardHeight }} />}
    </Sheet>
  );
}
