import type { CrmErrorCode } from '@tonnebook/shared/commands/crm';

export const crm = {
  lead: 'Lead',
  addLead: 'Add lead',
  newLead: 'New lead',
  editLead: 'Edit lead',
  saveLead: 'Save lead',
  leadSaved: 'Lead saved',
  openCount: '{{count}} open',
  searchCompany: 'Search company',
  empty: {
    title: 'No leads yet',
    message: 'Add a buyer you’re talking to and follow them through to a contract.',
  },
  fields: {
    company: 'Company',
    contactName: 'Contact',
    phone: 'Phone',
    grades: 'Grades of interest',
    notes: 'Notes',
  },
  writeLabel: { createLead: 'New lead · {{company}}', updateLead: 'Lead update · {{company}}' },
  deleteLead: {
    action: 'Delete lead',
    title: 'Delete {{company}}?',
    message: 'This can’t be undone.',
    done: 'Lead deleted',
  },
  gradeCategory: { 'non-ferrous': 'Non-ferrous', ferrous: 'Ferrous', specialty: 'Specialty' },
  validation: { tooManyGrades: 'Choose up to 10 grades.' },
};

export const crmErrors: Record<CrmErrorCode, string> = {
  'record-has-deals': 'This can’t be deleted because it has a quotation or a contract.',
};
