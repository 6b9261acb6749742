import {
  buildLeadPatch,
  buildLeadQueryToken,
  buildNewLead,
  type LeadInput,
} from '@tonnebook/shared/crm/leads';
import type { QueryDefinition } from '@tonnebook/shared/query';
import type { Lead, LeadStatus } from '@tonnebook/shared/records/crm';
import { useTranslation } from 'react-i18next';
import { useSession } from '../contexts/SessionContext';
import {
  buildCommandWrite,
  buildOwnerCreate,
  buildOwnerUpdate,
  type WriteRequest,
} from '../services/writeQueue/writeRequests';

export interface LeadFilters {
  searchText: string;
  status?: LeadStatus;
}

export function buildLeadsQuery({ searchText, status }: LeadFilters): QueryDefinition<'leads'> {
  return {
    collection: 'leads',
    filters: [
      ['status', '==', status],
      ['searchTokens', 'array-contains', buildLeadQueryToken(searchText)],
    ],
    orderBy: [['updatedAt', 'desc']],
  };
}

interface LeadWrites {
  buildCreateWrite(recordId: string, input: LeadInput): WriteRequest;
  buildUpdateWrite(lead: Lead, changes: Partial<LeadInput>, version: number): WriteRequest;
}

export function useLeadWrites(): LeadWrites {
  const { t } = useTranslation();
  const { member } = useSession();
  return {
    buildCreateWrite: (recordId, input) =>
      buildOwnerCreate(
        {
          collection: 'leads',
          recordId,
          label: t('crm.writeLabel.createLead', { company: input.company }),
        },
        buildNewLead(input, member.id, Date.now()),
      ),

    buildUpdateWrite(lead, changes, version) {
      const target = {
        collection: 'leads',
        recordId: lead.id,
        label: t('crm.writeLabel.updateLead', { company: lead.company }),
      } as const;
      return lead.ownerId === member.id
        ? buildOwnerUpdate(target, buildLeadPatch(lead, changes, Date.now()))
        : buildCommandWrite(target, 'updateLead', { leadId: lead.id, version, changes });
    },
  };
}
