import { screen } from 'expo-router/testing-library';
import { Linking, Platform, Share } from 'react-native';
import { buildLead } from '../../support/builders';
import { KYC_DETAILS, KYC_DOCUMENT } from '../../support/portalBuilders';
import { advanceTime, pressButton, renderApp } from '../../support/renderApp';

const KYC_URL = 'https://pages.test.example/kyc/token';
const SIGNED_URL = 'https://pages.test.example/media/file?signature=secret';
const SUBMITTED = { kycStatus: 'Submitted', kycSubmittedAt: 1_700_000_000_000 };

function renderKyc(url: string, kycState: object, options = {}) {
  const customer = buildLead({ id: 'customer-1', address: '', leadId: null, ...kycState });
  return renderApp(url, {
    records: { customers: [customer] },
    commands: {
      sendKycLink: () => ({ url: KYC_URL, emailStatus: null }),
      getKycSubmission: () => ({ details: KYC_DETAILS, documents: [KYC_DOCUMENT] }),
      getKycDocument: () => ({ ...KYC_DOCUMENT, url: SIGNED_URL }),
      approveKyc: () => null,
    },
    ...options,
  });
}

describe("a customer's KYC section", () => {
  it("offers the phone's share menu for a new link", async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderKyc('/customers/customer-1', { kycStatus: 'NotStarted' });

    await pressButton('Send KYC link');
    await pressButton('Open share menu');

    expect(screen.getByText(/has no email address/)).toBeOnTheScreen();
    expect(share.mock.calls[0][0].message).toContain(KYC_URL);
  });

  it('gives a Trader no action on a submission', async () => {
    await renderKyc('/customers/customer-1', SUBMITTED, { member: { role: 'Trader' } });

    await screen.findByText('Submitted for review');

    expect(screen.queryByRole('button', { name: /submission|KYC link/ })).toBeNull();
  });
});

describe('the KYC review', () => {
  it.each(['/kyc/customer-1', '/kyc/customer-1/file-1'])('denies a Trader %s', async (url) => {
    await renderKyc(url, SUBMITTED, { member: { role: 'Trader' } });

    expect(await screen.findByText('You don’t have access')).toBeOnTheScreen();
  });

  it('approves the submission that it shows', async () => {
    const { commands } = await renderKyc('/kyc/customer-1', SUBMITTED);
    await screen.findByText('PDF · 1.2 MB');

    await pressButton('Approve');

    expect(commands.executeCommand).toHaveBeenCalledWith(
      'approveKyc',
      { customerId: 'customer-1', submittedAt: SUBMITTED.kycSubmittedAt },
      expect.anything(),
    );
  });

  it('requires a reason for a rejection', async () => {
    await renderKyc('/kyc/customer-1', SUBMITTED);

    await pressButton('Reject');
    await pressButton('Reject KYC');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  });

  it('writes neither the details nor a signed URL to device storage', async () => {
    const { storage } = await renderKyc('/kyc/customer-1', SUBMITTED);
    await screen.findByText(KYC_DETAILS.taxId);
    await pressButton(/licence\.pdf/);

    await advanceTime(10_000);

    const storedText = JSON.stringify(await storage.multiGet(await storage.getAllKeys()));
    expect(storedText).toContain('Mundra Alloys');
    expect(storedText).not.toMatch(/24AABCM4821|signature/);
  });

  it('explains why it shows nothing offline', async () => {
    await renderKyc('/kyc/customer-1', SUBMITTED, { isConnected: false });

    expect(await screen.findByText(/never kept on this phone/)).toBeOnTheScreen();
  });

  it("shows a PDF in a private web view on iOS, and in the phone's viewer on Android", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderKyc('/kyc/customer-1/file-1', SUBMITTED);

    if (Platform.OS === 'ios') {
      const webView = await screen.findByLabelText('licence.pdf');
      expect(webView.props).toMatchObject({ incognito: true, source: { uri: SIGNED_URL } });
    } else {
      await pressButton('Open PDF');
      expect(openUrl).toHaveBeenCalledWith(SIGNED_URL);
    }
  });
});
