import type { CrmErrorCode } from '@tonnebook/shared/commands/crm';
import { customers } from './crm/customers';
import { grades } from './crm/grades';
import { leads } from './crm/leads';
import { tasks } from './crm/tasks';
import { notes, timeline } from './crm/timeline';

export const crm = {
  customers,
  grades,
  leads,
  notes,
  tasks,
  timeline,
  recordType: { Lead: 'Lead', Customer: 'Customer', Contract: 'Contract' },
  searchCompany: 'Search company',
  everyone: 'Everyone',
  ownedBy: 'owner {{name}}',
  createQuotation: 'Create quotation',
  optionalDetails: 'Optional details',
  useLocation: 'Use my location',
  day: { yesterday: 'Yesterday', today: 'Today', tomorrow: 'Tomorrow' },
  fields: {
    company: 'Company',
    contactName: 'Contact',
    phone: 'Phone',
    phoneHint: 'Start with the country code, so that WhatsApp finds them.',
    address: 'Address',
    addressHint: 'Printed on their contracts and invoices.',
    grades: 'Grades of interest',
    status: 'Status',
    lostReason: 'Reason',
    owner: 'Owner',
    notes: 'Notes',
    added: 'Added',
  },
  tabs: {
    activity: 'Activity',
    details: 'Details',
    quotations: 'Quotations',
    overview: 'Overview',
    deals: 'Deals',
  },
  contact: {
    call: 'Call',
    whatsApp: 'WhatsApp',
    whatsAppCompany: 'WhatsApp {{company}}',
    noPhoneTitle: 'No phone number yet',
    noPhoneMessage: 'Add a number for {{company}} to call or message them from here.',
    addPhone: 'Add a number',
  },
  noQuotations: { title: 'No quotations yet', message: 'Quote a fixed or LME-linked price.' },
  picker: {
    emptyTitle: 'Nothing to choose yet',
    emptyMessage: 'Add the buyer under Leads or Customers first.',
    moreResults: 'Search to find others.',
  },
  duplicate: {
    title: 'This may be a duplicate',
    Lead: '{{company}} is already a lead.',
    Customer: '{{company}} is already a customer.',
    hidden: 'A colleague may already work with this company. Check with your Manager.',
    open: 'Open',
    confirm: 'Save anyway',
  },
  deletion: {
    title: 'Delete {{company}}?',
    message: 'Its notes and tasks are deleted too. This can’t be undone.',
    Lead: {
      action: 'Delete lead',
      done: 'Lead deleted',
      convertedMessage: 'The customer stays, with the notes and tasks. This can’t be undone.',
    },
    Customer: {
      action: 'Delete customer',
      done: 'Customer deleted',
      convertedMessage: 'The lead stays, with the notes and tasks. This can’t be undone.',
    },
  },
  reassign: {
    action: 'Reassign',
    title: 'Reassign {{name}}',
    leadsTitle_one: 'Reassign {{count}} lead',
    leadsTitle_other: 'Reassign {{count}} leads',
    workTitle: 'Reassign {{name}}’s open work',
    message:
      'Notes, open tasks and open quotations move too. Contracts keep their trader and commission.',
    workMessage:
      'Notes move with their leads and customers. Contracts keep their trader and commission.',
    newOwner: 'New owner',
    done: 'Reassigned',
    work: { leads: 'Leads', customers: 'Customers', tasks: 'Tasks', quotations: 'Quotations' },
    noWork: {
      title: 'Nothing to reassign',
      message: '{{name}} has no open leads, customers, tasks or quotations.',
    },
  },
  gradeCategory: { 'non-ferrous': 'Non-ferrous', ferrous: 'Ferrous', specialty: 'Specialty' },
  validation: {
    tooManyGrades: 'Choose up to 10 grades.',
    hsCode: 'Enter 4 to 10 digits.',
    aliases: 'Enter up to 10 aliases of up to 40 characters each.',
  },
};

export const crmErrors: Record<CrmErrorCode, string> = {
  'record-has-deals': 'This can’t be deleted because it has a quotation or a contract.',
  'assignee-inactive': 'That person has been deactivated. Choose someone else.',
  'grade-exists': 'The catalogue already has this grade. It may be archived.',
  'grade-limit-reached': 'You can add or change up to {{limit}} grades.',
  'location-denied': 'Location is turned off for Tonnebook. Choose from the list instead.',
  'location-unavailable': 'We couldn’t tell where you are. Choose from the list instead.',
  'contact-app-unavailable': 'That didn’t open. This device may have no app for it.',
};
