import type { PortalErrorCode } from '@tonnebook/shared/commands/portal';

export const portal = {
  gallery: {
    title: 'Materials gallery',
    add: 'Add offer',
    share: 'Share gallery',
    subject: 'Materials for sale from {{company}}',
    empty: {
      title: 'No offers yet',
      message: 'Photograph a lot, make it public and send buyers its link.',
    },
  },
  offer: {
    title: 'Offer',
    new: 'New offer',
    edit: 'Edit offer',
    save: 'Save offer',
    saved: 'Offer saved',
    share: 'Share offer',
    quote: 'Quote',
    seller: 'Seller',
    priceOnRequest: 'Price on request',
    published: 'The offer is public',
    unpublished: 'The offer is private',
    visibility: { public: 'Public', private: 'Private' },
    visibilityHint: {
      public: 'Anyone can open it in your gallery.',
      private: 'Buyers can’t open it.',
    },
    sections: { terms: 'Terms', publicPage: 'Public page' },
    fields: {
      title: 'Title',
      grade: 'Grade',
      tonnes: 'Quantity',
      description: 'Description',
      port: 'Port',
      price: 'Price',
      isPublic: 'Public offer',
      contactPhone: 'WhatsApp number',
    },
    units: { tonnes: 't', price: '/t' },
    hints: {
      title: 'Such as Zorba 95/2, ready to load',
      description: 'Quality, packing, loading time',
      price: 'On request',
      contactPhone: 'Optional. Buyers also see the seller’s name and email.',
    },
    validation: { countryCode: 'Start with the country code, like +971.' },
    writeLabel: {
      create: 'New offer · {{title}}',
      update: 'Offer update · {{title}}',
      delete: 'Delete offer · {{title}}',
    },
    publish: {
      title: 'Make this offer public?',
      message:
        'Buyers can only open a public offer. It will be listed in your gallery with the seller’s name and email.',
      action: 'Make public and share',
    },
    delete: {
      action: 'Delete offer',
      title: 'Delete {{title}}?',
      message: 'Its photos are deleted and its link stops working. This can’t be undone.',
      done: 'Offer deleted',
    },
    message: {
      grade: 'Grade: {{grade}}',
      quantity: 'Quantity: {{tonnes}}',
      port: 'Port: {{port}}',
      price: 'Price: {{price}}',
    },
  },
  photos: {
    label: 'Photos',
    cover: 'Cover',
    position: 'Photo {{position}} of {{total}}',
    counter: '{{position}} / {{total}}',
    source: { camera: 'Camera', library: 'Library' },
    addFrom: { camera: 'Add a photo with the camera', library: 'Add photos from the library' },
    preparing: 'Preparing photos',
    emptyHint: 'Up to {{maxCount}} photos. Location data is removed.',
    editHint: '{{photoCount}} of {{maxCount}}. Tap one to make it the cover or remove it.',
    makeCover: 'Make cover photo',
    remove: 'Remove photo',
  },
  leads: {
    title: 'Your leads for {{grade}}',
    quote: 'Quote {{company}}',
    whatsApp: 'Send to {{company}} on WhatsApp',
    empty: {
      title: 'No interested leads',
      message: 'Add {{grade}} to a lead’s grades of interest and it will show here.',
    },
  },
  share: {
    whatsApp: 'WhatsApp',
    linkedIn: 'LinkedIn',
    copy: 'Copy link',
    copied: 'Link copied',
    openMenu: 'Open share menu',
    openPage: 'See what buyers see',
  },
  kyc: {
    title: 'KYC',
    send: 'Send KYC link',
    confirmNewLink: 'Send new link',
    status: {
      NotStarted: {
        title: 'Not verified yet',
        message: 'The customer fills in a short form. No account is needed.',
      },
      Sent: { title: 'Link sent', message: 'It works until {{time}}.' },
      Expired: { title: 'The link has expired', message: 'It stopped working on {{time}}.' },
      Submitted: { title: 'Submitted for review', message: 'Received on {{time}}.' },
      Approved: { title: 'Approved', message: 'By {{reviewer}} on {{time}}.' },
      Rejected: {
        title: 'Rejected',
        message: 'By {{reviewer}}. The new link works until {{time}}.',
      },
    },
    resend: {
      action: 'Resend KYC link',
      title: 'Send {{company}} a new link?',
      message:
        'The earlier link stops working, and anything not yet submitted through it is cleared.',
    },
    reverify: {
      action: 'Verify again',
      title: 'Verify {{company}} again?',
      message: 'This withdraws the approval until they submit new details and those are approved.',
    },
    link: {
      title: 'KYC link',
      subject: 'Verify your company with {{seller}}',
      message:
        'Please verify {{company}} with {{seller}}. This link is only for you and works for {{dayCount}} days.\n{{url}}',
      emailStatus: {
        Sent: 'Emailed to {{email}}. You can share it too.',
        Queued: 'The email to {{email}} is waiting to be sent. You can share the link now.',
        Failed: 'The email to {{email}} failed. Share the link, or retry from the email log.',
        none: 'This customer has no email address, so share the link now.',
      },
    },
    review: {
      title: 'KYC review',
      open: 'Review submission',
      view: 'View submission',
      details: 'Company details',
      documents: 'Documents',
    },
    fields: {
      registrationNumber: 'Registration number',
      taxId: 'Tax ID',
      address: 'Address',
      bankName: 'Bank',
    },
    document: {
      title: 'Document',
      openImage: 'Open full size',
      openPdf: 'Open PDF',
      pdfTitle: 'PDF document',
      pdfMessage: 'It opens in your browser or PDF viewer, which may keep a copy.',
    },
    offline: {
      title: 'This needs a connection',
      message: 'KYC details and documents are never kept on this phone.',
    },
    approve: { action: 'Approve', done: 'KYC approved', writeLabel: 'Approve KYC · {{company}}' },
    reject: {
      action: 'Reject',
      title: 'Reject KYC for {{company}}?',
      reason: 'Reason',
      placeholder: 'Say what they need to correct',
      emailHint: 'We email this reason to {{email}} with a new link.',
      noEmailHint:
        'This customer has no email address. Resend the link afterwards to share it; its page shows this reason.',
      confirm: 'Reject KYC',
      done: 'KYC rejected',
      writeLabel: 'Reject KYC · {{company}}',
    },
  },
};

export const portalErrors: Record<PortalErrorCode, string> = {
  'kyc-link-not-allowed': 'This customer has already submitted their details, so no link was sent.',
  'kyc-already-reviewed': 'Someone else has already reviewed this submission.',
  'share-menu-unavailable': 'There’s no share menu here. Use one of the shortcuts instead.',
};
