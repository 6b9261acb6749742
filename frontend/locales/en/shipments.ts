import type { ShipmentsErrorCode } from '@tonnebook/shared/commands/shipments';

export const shipments = {
  shipment: 'Shipment',
  numbered: 'Shipment {{sequenceNumber}}',
  writeLabel: '{{action}} · {{contractNumber}}, shipment {{sequenceNumber}}',
  containerCount_one: '1 container',
  containerCount_other: '{{count}} containers',
  billOfLading: 'B/L {{blNumber}}',
  arrival: {
    eta: 'ETA {{date, shortdate}}',
    none: 'No ETA yet',
    delivered: 'Delivered {{date, shortdate}}',
    late_one: '1 day late',
    late_other: '{{count}} days late',
    lateNotice_one: 'Expected yesterday. Update the ETA, or record its delivery.',
    lateNotice_other: 'Expected {{count}} days ago. Update the ETA, or record its delivery.',
  },
  list: {
    expectedCount_zero: 'No arrivals expected',
    expectedCount_one: '1 arrival expected',
    expectedCount_other: '{{count}} arrivals expected',
    expected: 'Expected',
    late: 'Late',
    search: 'B/L, container or customer',
    emptyTitle: 'No arrivals expected',
    emptyMessage: 'Add a shipment to a contract, and follow it here until it is delivered.',
    emptyAction: 'Go to contracts',
  },
  fields: {
    quantity: 'Quantity',
    lineTonnes: 'Tonnes of {{grade}}',
    lineHint:
      '{{remaining, tonnes}} left of {{total, tonnes}} at {{currency}} {{unitPrice, amount}}',
    containerCount: 'Number of containers',
    containers: 'Containers',
    voyage: 'Voyage',
    vessel: 'Vessel',
    blNumber: 'Bill of lading no.',
    etd: 'ETD',
    eta: 'ETA',
  },
  container: {
    numbered: 'Container {{position}}',
    add: 'Add container details',
    addAnother: 'Add another container',
    remove: 'Remove container {{position}}',
    hint: 'The net weights give the tonnes.',
    number: 'Container number',
    seal: 'Seal',
    sealValue: 'Seal {{seal}}',
    gross: 'Gross',
    tare: 'Tare',
    net: 'Net',
    unit: 'kg',
    weights: 'Gross {{gross}} · tare {{tare}}',
    netValue: 'Net {{weight}}',
    heavyLoad: 'Net {{weight}} is over 29 t, which is unusually heavy. Check the weights.',
  },
  form: {
    newTitle: 'New shipment',
    editTitle: 'Edit shipment',
    save: 'Save shipment',
    saved: 'Shipment saved',
    tonnesFrozen: 'This shipment has been invoiced, so its tonnes must stay the same.',
    toleranceTitle: 'Go over the tolerance?',
    toleranceMessage:
      'The contract allows {{maxTonnes, tonnes}} of {{grade}} in all. The extra will be invoiced at the contract price.',
    toleranceAction: 'Approve and save',
  },
  detail: {
    cancelled: 'The contract was closed before this shipment left.',
    noVoyage: 'No vessel, bill of lading or dates yet.',
    documents: 'Documents',
    openInvoice: 'Open invoice',
  },
  advance: {
    Loaded: { action: 'Mark loaded', date: 'Loaded on', done: 'Marked as loaded' },
    Shipped: { action: 'Mark shipped', date: 'Shipped on', done: 'Shipped and invoiced' },
    Delivered: { action: 'Mark delivered', date: 'Delivered on', done: 'Marked as delivered' },
  },
  invoiceNotice:
    'This invoices {{tonnes, tonnes}} worth {{currency}} {{value, amount}}, less any advance, and locks the tonnes.',
  revert: {
    action: 'Step back to {{status}}',
    title: 'Step shipment {{sequenceNumber}} back to {{status}}?',
    message: {
      Loaded: 'Its loading date is cleared.',
      Shipped: 'Its invoice becomes void, and the advance it deducted is released.',
      Delivered: 'Its delivery date is cleared, and its commission waits for the new delivery.',
    },
    confirm: 'Step back',
    done: 'Shipment stepped back',
  },
  delete: {
    action: 'Delete shipment',
    title: 'Delete shipment {{sequenceNumber}}?',
    message: 'Its {{tonnes, tonnes}} go back to {{contractNumber}}.',
    done: 'Shipment deleted',
  },
  packingList: {
    action: 'Packing list PDF',
    title: 'Packing list',
    totalGross: 'Total gross',
    totalTare: 'Total tare',
    totalNet: 'Total net',
  },
  validation: {
    containerNumber:
      'Check this number: four letters and seven digits, and the last digit must match.',
    duplicateContainer: 'This container is already listed.',
    tareAboveGross: 'Tare must be less than gross.',
    noTonnes: 'Enter the tonnes of at least one grade.',
    etaBeforeEtd: 'The ETA can’t be before the ETD.',
  },
};

export const shipmentsErrors: Record<ShipmentsErrorCode, string> = {
  'tolerance-exceeded':
    'The contract allows {{maxTonnes, tonnes}} of {{grade}} in all. Ask a Manager to enter more.',
  'shipment-tonnes-frozen':
    'This shipment has been invoiced, so its tonnes can’t change. A Manager can step it back or issue a credit note.',
  'shipment-status-changed':
    'This shipment’s status has changed meanwhile. Check it and try again.',
  'shipment-not-deletable': 'Only a planned shipment that was never invoiced can be deleted.',
  'invoice-has-settlements':
    '{{number}} has payments or credit notes, so this shipment can’t be stepped back.',
};
