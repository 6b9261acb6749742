import { COMPONENT_LABELS } from '@tonnebook/shared/performance/weights';

export const performance = {
  title: 'Performance',
  score: 'Score',
  scoreCaption: 'Score for {{month, month}}',
  rankLabel: 'Rank {{rank}}',
  rank: 'Rank {{rank}} of {{rankedCount}}',
  change: {
    up: '▲ {{points}} on last month',
    down: '▼ {{points}} on last month',
    same: 'Same as last month',
    none: 'No score last month',
  },
  previous: 'Was {{score}}, rank {{rank}}',
  component: COMPONENT_LABELS,
  explanation: {
    wonValue: 'The value of contracts dated in the month, apart from cancelled ones.',
    conversion: 'Leads won, out of the leads won or lost in the month.',
    tasksOnTime: 'Tasks completed by their due time, out of those that fell due in the month.',
    collections: 'The share settled so far of the invoices that fell due in the month.',
  },
  detail: {
    wonValue_one: '{{count}} contract',
    wonValue_other: '{{count}} contracts',
    conversion: '{{wonLeadCount}} won of {{closedLeadCount}} closed',
    tasksOnTime: '{{onTimeTaskCount}} on time of {{dueTaskCount}} due',
    collections: '{{baseCurrency}} {{settledValue, amount}} settled of {{dueValue, amount}}',
  },
  nothingToMeasure: 'Nothing to measure',
  noRecords: 'Without any record in the month, this component scores 0.',
  points: '{{componentScore}}% of the best × weight {{weight}} = {{points}} points',
  previousFigure: 'Last month: {{figure}}',
  task: {
    due: 'Due {{dueTime}}',
    onTime: 'On time',
    late: 'Late',
    open: 'Not done',
  },
  leadClosed: 'Closed {{date, date}}',
  receivableDue: '{{number}}\nDue {{dueDate, shortdate}}',
  settledOf: 'of {{due}}',
  empty: {
    title: 'Nothing to score in {{month, month}}',
    message:
      'Scores appear once there is a contract, a closed lead, or a task or invoice that fell due.',
    action: 'Open leads',
  },
  export: {
    title: 'Export performance',
    description: 'Scores, components and the figures behind them for {{month, month}}.',
  },
  pdf: {
    ranking: 'Ranking',
    figures: 'The figures behind the scores',
    change: 'Change',
    weightedComponent: '{{component}} (weight {{weight}}%): {{explanation}}',
  },
  guide: {
    title: 'How scores work',
    scoring:
      'Each component is scaled from 0 to 100 against the month’s top trader, then weighted. Nothing to measure gives 0, and equal scores share a rank.',
  },
};

export const weights = {
  title: 'Scoring weights',
  introduction:
    'Share 100% between the four components. The weights apply to every month’s scores.',
  invalid: 'Enter a whole number from 0 to 100.',
  total: '{{total}} of 100',
  reset: 'Use the defaults',
  save: 'Save weights',
  saved: 'Weights saved',
};
