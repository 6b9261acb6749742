export const customers = {
  title: 'Customers',
  add: 'Add customer',
  new: 'New customer',
  edit: 'Edit customer',
  save: 'Save customer',
  saved: 'Customer saved',
  export: 'Export customers',
  kycStatus: 'KYC {{status}}',
  openLead: 'Open the original lead',
  companyData: 'Company data',
  newContract: 'New contract',
  empty: {
    title: 'No customers yet',
    message: 'Convert a lead, or add a buyer you already trade with.',
  },
  noContracts: {
    title: 'No contracts yet',
    message: 'Start one from an accepted quotation, or from blank.',
  },
  writeLabel: { create: 'New customer · {{company}}', update: 'Customer update · {{company}}' },
};
