import { AppError } from '@tonnebook/shared/errors';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { fireEvent, screen } from 'expo-router/testing-library';
import { buildLead } from '../../support/builders';
import { pressButton, renderApp } from '../../support/renderApp';

const FILE_CONTENT = 'Name,Trading as';
const pickedFile = new File(Paths.cache, 'buyers.csv');
const ASSET = { name: 'buyers.csv', uri: pickedFile.uri, size: 120 };
const RATE = { fromCurrency: 'USD', toCurrency: 'AED', rate: '3.6725', date: '2026-03-05' };

function buildPreview(records: object[], issues: object[] = []) {
  return {
    sheetNames: [''],
    sheetIndex: 0,
    columns: [
      { header: 'Name', example: 'Anil Shah', field: 'company', isLocked: false },
      { header: 'Trading as', example: 'Bay Alloys', field: null, isLocked: false },
    ],
    missingFields: [],
    questions: [],
    rows: records.map((record, index) => ({
      rowNumber: index + 2,
      status: 'ready',
      record,
      issues,
    })),
  };
}

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressButton(name);
}

beforeEach(() => {
  pickedFile.write(FILE_CONTENT);
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [ASSET] });
});

describe('choosing a file', () => {
  it('sends the content of the picked file', async () => {
    const previewLeadImport = jest.fn(() => buildPreview([buildLead()]));
    await renderApp('/import/leads', { commands: { previewLeadImport } });

    await pressButtons('Choose a file');

    expect(previewLeadImport).toHaveBeenCalledWith(
      { fileName: 'buyers.csv', base64: btoa(FILE_CONTENT), options: {} },
      expect.anything(),
    );
  });

  it('shows no error when the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    await renderApp('/import/leads');

    await pressButtons('Choose a file');

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
    expect(screen.queryByText(/went wrong|can’t reach/)).toBeNull();
  });

  it('rejects a file above 5 MB before uploading it', async () => {
    jest
      .mocked(getDocumentAsync)
      .mockResolvedValue({ canceled: false, assets: [{ ...ASSET, size: 6e6 }] });
    await renderApp('/import/leads');

    await pressButtons('Choose a file');

    expect(screen.getByText(/larger than 5 MB/)).toBeOnTheScreen();
  });

  it('says that it needs a connection', async () => {
    await renderApp('/import/leads', { isConnected: false });

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  });
});

describe('reviewing and importing', () => {
  it('moves a field to the column that the user chose', async () => {
    const previewLeadImport = jest.fn(() => buildPreview([buildLead()]));
    await renderApp('/import/leads', { commands: { previewLeadImport } });
    await pressButtons('Choose a file', /Trading as/);

    fireEvent.press(await screen.findByRole('radio', { name: 'Company' }));
    await pressButtons('Continue');

    expect(previewLeadImport.mock.lastCall[0].options).toEqual({ fields: [null, 'company'] });
  });

  it('asks before it imports a price under 100 USD/t', async () => {
    const preview = buildPreview(
      [{ metal: 'copper', date: '2026-03-02', price: '4.27' }],
      [{ code: 'low-price' }],
    );
    const importPrices = jest.fn();
    await renderApp('/import/prices', {
      commands: { previewPriceImport: () => preview, importPrices },
    });

    await pressButtons('Choose a file', 'Continue', 'Import 1 price');

    expect(await screen.findByText(/looks like a price per pound/)).toBeOnTheScreen();
    expect(importPrices).not.toHaveBeenCalled();
  });

  it('resumes at the failed batch with the same operation id', async () => {
    const importRates = jest
      .fn(({ rates }) => ({ importedCount: rates.length }))
      .mockResolvedValueOnce({ importedCount: 200 })
      .mockRejectedValueOnce(new AppError('unavailable', 'The response was lost'));
    const previewRateImport = () => buildPreview(Array(250).fill(RATE));
    await renderApp('/import/rates', { commands: { previewRateImport, importRates } });
    await pressButtons('Choose a file', 'Continue', 'Import 250 rates');
    await screen.findByText('200 of 250');

    await pressButtons('Continue import');

    const operationIds = importRates.mock.calls.map(([, { operationId }]) => operationId);
    expect(screen.getByText('250 rates imported')).toBeOnTheScreen();
    expect(operationIds).toEqual([expect.any(String), operationIds[2], operationIds[2]]);
  });
});
