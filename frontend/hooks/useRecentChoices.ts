import { useContext } from 'react';
import { SessionContext } from '../contexts/SessionContext';

const MAX_RECENT_CHOICES = 5;

interface RecentChoices {
  recentValues: string[];
  rememberValue(value: string): void;
}

/** The user's latest choices in the picker `pickerName`. They are kept in the persisted cache. */
export function useRecentChoices(pickerName: string | undefined): RecentChoices {
  const session = useContext(SessionContext);
  const queryClient = pickerName ? session?.workspace.queryClient : undefined;
  const queryKey = ['recentChoices', pickerName];
  return {
    recentValues: queryClient?.getQueryData<string[]>(queryKey) ?? [],
    rememberValue(value) {
      queryClient?.setQueryData<string[]>(queryKey, (values = []) =>
        [...new Set([value, ...values])].slice(0, MAX_RECENT_CHOICES),
      );
    },
  };
}
