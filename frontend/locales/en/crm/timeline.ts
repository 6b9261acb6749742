export const timeline = {
  created: { Lead: 'Lead added', Customer: 'Customer added' },
  converted: 'Became a customer',
  reassigned: 'Reassigned to {{name}}',
  email: { Queued: 'Email queued', Sent: 'Email sent', Failed: 'Email failed' },
  quotation: {
    Draft: 'Quotation drafted',
    Sent: 'Quotation sent',
    Accepted: 'Quotation accepted',
    Expired: 'Quotation expired',
  },
};

export const notes = {
  note: 'Note',
  add: 'Add a note',
  edit: 'Edit note',
  placeholder: 'What did you agree? What do they need?',
  save: 'Save note',
  saved: 'Note saved',
  delete: 'Delete note',
  deleteTitle: 'Delete this note on {{company}}?',
  deleteMessage: 'This can’t be undone.',
  deleted: 'Note deleted',
  writeLabel: { save: 'Note · {{company}}', delete: 'Delete note · {{company}}' },
};
