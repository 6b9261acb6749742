import { convertLead } from './convertLead';
import { deleteLead } from './deleteLead';
import { updateLead } from './updateLead';

export const crmHandlers = { convertLead, deleteLead, updateLead };
