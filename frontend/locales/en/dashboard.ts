export const dashboard = {
  greeting: 'Hello, {{firstName}}',
  scope: {
    wholeTeam: 'whole team',
    own: 'your figures',
    filter: 'Filter by trader',
    title: 'Show figures for',
    everyone: 'Whole team',
  },
  period: {
    month: 'Month',
    quarter: 'Quarter',
    year: 'Year',
    quarterName: 'Q{{quarter}} {{year}}',
    previous: 'Previous period',
    next: 'Next period',
  },
  metric: {
    leads: 'Leads',
    dealsWon: 'Deals won',
    conversion: 'Conversion rate',
    dealValue: 'Deal value',
  },
  change: {
    up: '{{amount}} up on the previous period',
    down: '{{amount}} down on the previous period',
    points: '{{points}} pts',
  },
  explanation: {
    leads_one: '{{count}} lead added in {{period}}.',
    leads_other: '{{count}} leads added in {{period}}.',
    contracts_one:
      '{{count}} contract dated in {{period}}, cancelled ones left out. Worth {{total}}.',
    contracts_other:
      '{{count}} contracts dated in {{period}}, cancelled ones left out. Together {{total}}.',
    conversion:
      'Won ÷ (won + lost), for leads closed in {{period}}: {{wonCount}} won and {{lostCount}} lost.',
    pipeline_one: '{{count}} lead is at this stage now.',
    pipeline_other: '{{count}} leads are at this stage now.',
  },
  noRecords: { title: 'Nothing to list', message: 'Records appear here as soon as they count.' },
  empty: {
    title: 'No leads yet – add your first lead',
    message: 'Your figures fill in as leads turn into contracts.',
    action: 'Add your first lead',
  },
  checklist: {
    title: 'Set up your company',
    progress: '{{doneCount}} of {{totalCount}} done',
    prices: { title: 'Enter today’s LME prices', subtitle: 'For LME-linked quotations' },
    branding: { title: 'Add your logo and address', subtitle: 'They go on every PDF' },
    team: { title: 'Invite your team', subtitle: 'Managers and Traders' },
    policies: { title: 'Set commission rates', subtitle: 'Per trader, from a date' },
  },
  attention: {
    title: 'Needs you today',
    allClear: { title: 'You’re all caught up', subtitle: 'Nothing is overdue or about to expire.' },
    tasks: {
      title_one: '{{count}} task due',
      title_other: '{{count}} tasks due',
      explanation: 'Your open tasks that are overdue or due today.',
    },
    receivables: {
      title_one: '{{count}} invoice overdue',
      title_other: '{{count}} invoices overdue',
      preview_one: '{{name}} · {{count}} day late',
      preview_other: '{{name}} · {{count}} days late',
      explanation: 'Invoices past their due date with a balance left, oldest first.',
    },
    quotations: {
      title_one: '{{count}} quotation expiring',
      title_other: '{{count}} quotations expiring',
      preview: '{{name}} · valid until {{date, shortdate}}',
      explanation: 'Sent quotations whose last valid day is today or one of the next two.',
    },
    customers: {
      title_one: '{{count}} KYC to review',
      title_other: '{{count}} KYCs to review',
      explanation: 'Customers who have sent their details and are waiting for a decision.',
    },
    shipments: {
      title_one: '{{count}} shipment arriving',
      title_other: '{{count}} shipments arriving',
      preview: '{{name}} · ETA {{date, shortdate}}',
      explanation: 'Shipments at sea that are due within 7 days, or late.',
    },
  },
  pipeline: { title: 'Pipeline', openCount: '{{count}} open' },
  chart: { title: 'Deal value by month' },
  search: {
    title: 'Search',
    label: 'Company or number',
    intro: {
      title: 'Find anything',
      message: 'Type a company, a document number, a bill of lading or a container number.',
    },
    section: {
      leads: 'Leads',
      customers: 'Customers',
      quotations: 'Quotations',
      contracts: 'Contracts',
      shipments: 'Shipments',
      receivables: 'Invoices',
      creditNotes: 'Credit notes',
    },
  },
};
