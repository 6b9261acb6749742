import type { MessagingErrorCode } from '@tonnebook/shared/commands/messaging';

export const messaging = {
  verifySender: 'You do this once, before your first email to someone else.',
  fields: { to: 'To', subject: 'Subject', body: 'Message' },
  composer: {
    title: 'New email',
    send: 'Send email',
    replyHint: 'Replies go to {{email}}.',
    accepted: 'Email on its way',
    writeLabel: 'Email · {{recipient}}',
  },
  log: {
    title: 'Email log',
    detailTitle: 'Email',
    sender: 'From',
    recipient: 'To {{email}}',
    sentAt: 'Sent',
    attemptCount: 'Attempts',
    secretBody: 'This email held a one-time code or a private link, so its text isn’t kept.',
    sending: 'This email is being sent.',
    failure: {
      unreachable: 'We couldn’t reach the mail server.',
      deferred: 'The mail server asked us to try later.',
      addressRejected: 'The mail server refused this address. Check its spelling.',
      messageRejected: 'The mail server refused this email.',
    },
    automaticRetry: 'We’ll try again on {{time}}.',
    manualRetry: 'It won’t be sent again unless you retry.',
    noRetry: 'It can’t be retried, so please send a new one.',
    retryOutcome: {
      Sent: 'Email sent',
      Queued: 'This email is already being sent',
      Failed: 'It still couldn’t be sent',
    },
    openRelated: {
      leads: 'Open lead',
      customers: 'Open customer',
      tasks: 'Open task',
      offers: 'Open offer',
      quotations: 'Open quotation',
      contracts: 'Open contract',
      shipments: 'Open shipment',
      receivables: 'Open invoice',
    },
    empty: {
      title: 'No emails yet',
      message: 'Every email sent from a lead, quotation or invoice is listed here.',
      action: 'Go to Leads',
    },
  },
  notifications: {
    title: 'Notifications',
    bellUnread: 'Notifications, some unread',
    unread: 'New',
    markAllRead: 'Mark all as read',
    writeLabel: 'Mark notifications as read',
    channelName: 'Reminders and updates',
    invitation: 'Get reminders and updates on this device.',
    turnOn: 'Turn on',
    denied: 'Notifications are off. Due tasks still show in Tasks.',
    empty: {
      title: 'You’re all caught up',
      message: 'Task reminders, new assignments and deal updates will appear here.',
      action: 'Open Tasks',
    },
  },
};

export const messagingErrors: Record<MessagingErrorCode, string> = {
  'email-not-verified': 'Verify your own email address before you email someone else.',
  'email-quota-exceeded':
    'Today’s email limit is reached ({{memberQuota}} a person, {{companyQuota}} a company). Try again tomorrow.',
  'email-not-retryable': 'This email can no longer be retried. Please send a new one.',
  'attachment-too-large':
    'The attachment is over {{megabytes}} MB. Share it from your phone instead.',
  'attachment-unsupported': 'Only a PDF can be attached.',
};
