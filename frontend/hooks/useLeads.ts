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
import { useAggregate } from './data/useAggregate';

/** The filters that the filter sheet sets. */
export interface LeadScope {
  ownerId?: string;
  grade?: string;
}

interface LeadFilters extends LeadScope {
  searchText?: string;
  status?: LeadStatus;
}

export function buildLeadsQuery({
  searchText = '',
  status,
  ownerId,
  grade,
}: LeadFilters): QueryDefinition<'leads'> {
  return {
    collection: 'leads',
    filters: [
      ['status', '==', status],
      ['searchTokens', 'array-contains', buildLeadQueryToken(searchText, grade)],
      ['ownerId', '==', ownerId],
    ],
    orderBy: [['updatedAt', 'desc']],
  };
}

function useLeadCount(scope: LeadScope, status: LeadStatus): number | undefined {
  return useAggregate(buildLeadsQuery({ ...scope, status })).data?.count;
}

/** The number of leads within `scope` in each open status; `undefined` until all are known. */
export function useOpenLeadCounts(scope: LeadScope): Record<string, number> | undefined {
  const counts = {
    New: useLeadCount(scope, 'New'),
    Contacted: useLeadCount(scope, 'Contacted'),
    Qualified: useLeadCount(scope, 'Qualified'),
    Quoted: useLeadCount(scope, 'Quoted'),
  };
  return Object.values(counts).includes(undefined) ? undefined : (counts as Record<string, number>);
}

interface LeadWrites {
  buildCreateWrite(recordId: string, input: LeadInput, ownerId: string): WriteRequest;
  buildUpdateWrite(lead: Lead, changes: Partial<LeadInput>, version: number): WriteRequest;
  buildConvertWrite(lead: Lead): WriteRequest;
}

export function useLeadWrites(): LeadWrites {
  const { t } = useTranslation();
  const { member } = useSession();
  return {
    buildCreateWrite(recordId, input, ownerId) {
      const label = t('crm.leads.writeLabel.create', { company: input.company });
      const target = { collection: 'leads', recordId, label } as const;
      return ownerId === member.id
        ? buildOwnerCreate(target, buildNewLead(input, ownerId, Date.now()))
        : buildCommandWrite(target, 'createLead', { leadId: recordId, ownerId, lead: input });
    },

    buildUpdateWrite(lead, changes, version) {
      const label = t('crm.leads.writeLabel.update', { company: lead.company });
      const target = { collection: 'leads', recordId: lead.id, label } as const;
      return lead.ownerId === member.id
        ? buildOwnerUpdate(target, buildLeadPatch(lead, changes, Date.now()))
        : buildCommandWrite(target, 'updateLead', { leadId: lead.id, version, changes });
    },

    buildConvertWrite({ id, company }) {
      const label = t('crm.leads.writeLabel.convert', { company });
      return buildCommandWrite({ collection: 'leads', recordId: id, label }, 'convertLead', {
        leadId: id,
      });
    },
  };
}
