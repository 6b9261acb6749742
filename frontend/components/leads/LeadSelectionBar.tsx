import { MAX_REASSIGNED_BUYERS } from '@tonnebook/shared/crm/buyers';
import type { Lead } from '@tonnebook/shared/records/crm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LeadSelection } from '../../hooks/useLeadSelection';
import { useSheetState } from '../../hooks/useSheetState';
import ReassignBuyersSheet from '../crm/ReassignBuyersSheet';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Column from '../ui/Column';
import Row from '../ui/Row';

type Props = { selection: LeadSelection; loadedLeads: Lead[] };

export default function LeadSelectionBar({ selection, loadedLeads }: Props): ReactElement {
  const { t } = useTranslation();
  const reassignSheet = useSheetState();
  const { selectedIds = [], selectLeads, stopSelecting } = selection;
  const count = selectedIds.length;

  return (
    <Row>
      <Column isFlexible>
        <AppText variant="bodyStrong" aria-live="polite">
          {t('crm.leads.selection.count', { count })}
        </AppText>
        {count === MAX_REASSIGNED_BUYERS && (
          <AppText variant="small" color="muted">
            {t('crm.leads.selection.limit')}
          </AppText>
        )}
      </Column>
      <Button
        label={t('crm.leads.selection.selectAll')}
        variant="text"
        isCompact
        onPress={() => selectLeads(loadedLeads.map(({ id }) => id))}
      />
      <Button
        label={t('crm.reassign.action')}
        isCompact
        isDisabled={count === 0}
        onPress={reassignSheet.open}
      />
      {reassignSheet.isOpen && (
        <ReassignBuyersSheet
          title={t('crm.reassign.leadsTitle', { count })}
          type="Lead"
          buyerIds={selectedIds}
          onSaved={stopSelecting}
          onClose={reassignSheet.close}
        />
      )}
    </Row>
  );
}
