import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { otpPromptStore } from '../../services/otpPrompt';
import OtpSheet from './OtpSheet';

/** Shows the dialog that `promptForOtp` asks for. */
export default function OtpHost(): ReactElement | null {
  const { prompt } = useStore(otpPromptStore);
  useEffect(() => () => otpPromptStore.getState().prompt?.cancel(), []);
  return prompt && <OtpSheet key={prompt.purpose} prompt={prompt} />;
}
