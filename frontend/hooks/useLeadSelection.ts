import { MAX_REASSIGNED_BUYERS } from '@tonnebook/shared/crm/buyers';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { interceptBackButton } from '../utils/backButton';

export interface LeadSelection {
  /** `undefined` while the list is not in selection mode. */
  selectedIds: string[] | undefined;
  /** Enters selection mode. It keeps the first `MAX_REASSIGNED_BUYERS` of `leadIds`. */
  selectLeads(leadIds: string[]): void;
  toggleLead(leadId: string): void;
  stopSelecting(): void;
}

export function useLeadSelection(): LeadSelection {
  const [selectedIds, setSelectedIds] = useState<string[]>();
  const toggleLead = useCallback(
    (leadId: string) =>
      setSelectedIds((leadIds = []) =>
        leadIds.includes(leadId)
          ? leadIds.filter((id) => id !== leadId)
          : [...leadIds, leadId].slice(0, MAX_REASSIGNED_BUYERS),
      ),
    [],
  );
  const stopSelecting = useCallback(() => setSelectedIds(undefined), []);
  const isSelecting = selectedIds !== undefined;

  useFocusEffect(
    useCallback(
      () => (isSelecting ? interceptBackButton(stopSelecting) : undefined),
      [isSelecting, stopSelecting],
    ),
  );

  return {
    selectedIds,
    selectLeads: (leadIds) => setSelectedIds(leadIds.slice(0, MAX_REASSIGNED_BUYERS)),
    toggleLead,
    stopSelecting,
  };
}
