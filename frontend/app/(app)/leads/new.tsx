import type { ReactElement } from 'react';
import LeadForm from '../../../components/leads/LeadForm';

export default function NewLeadScreen(): ReactElement {
  return <LeadForm />;
}
