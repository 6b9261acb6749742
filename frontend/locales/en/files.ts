export const files = {
  format: { pdf: 'PDF', xlsx: 'Excel', csv: 'CSV' },
  save: { phone: 'Save to phone', browser: 'Download' },
  savePdf: { phone: 'Save to phone', browser: 'Save as PDF' },
  share: 'Share',
  email: 'Email PDF',
  preview: 'Preview of {{title}}',
  saved: {
    phone: 'Saved as {{fileName}}',
    browser: '{{fileName}} is in your downloads',
  },
  browser: {
    printTitle: 'First, save the PDF',
    printMessage:
      'A browser makes the PDF in its print window. Choose “Save as PDF” there, then come back to attach that file.',
    printAction: 'Open print window',
    pickTitle: 'Now choose that file',
    pickMessage: 'Choose {{fileName}}, which you just saved.',
    pickAction: 'Choose the PDF',
    shareTitle: 'Ready to share',
    shareAction: 'Open share menu',
    noShareMenuTitle: 'This browser can’t share this file',
    noShareMenuMessage:
      'Save it, then attach it in your chat or email. The phone app shares it directly.',
  },
  pdf: {
    pageNumber: 'Page {{pageNumber}} of {{pageCount}}',
    taxId: 'Tax ID {{taxId}}',
    seller: 'Seller',
    buyer: 'Buyer',
    bankDetails: 'Bank details',
    bankName: 'Bank',
    accountName: 'Account name',
    accountNumber: 'IBAN or account number',
    swiftCode: 'SWIFT',
  },
};
