import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { randomUUID } from 'node:crypto';
import { deviceFiles } from '../../../services/device/files';
import { buildLead } from '../../support/builders';
import { buildCopperPrice, buildQuotation } from '../../support/quotationBuilders';
import { pressButton, renderApp } from '../../support/renderApp';

const FILE_NAME = 'Quotation QT-2027-0001.pdf';

let pickedDirectory: Directory;

// expo-file-system runs on its own in-memory mock. The printed file holds the HTML.
beforeEach(() => {
  pickedDirectory = new Directory(Paths.document, randomUUID());
  pickedDirectory.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(pickedDirectory);
  jest.mocked(shareAsync).mockReset();
  jest.mocked(printToFileAsync).mockImplementation(async ({ html, base64 }) => {
    const file = new File(Paths.cache, `${randomUUID()}.pdf`);
    file.write(html);
    return { uri: file.uri, numberOfPages: 1, base64: base64 && (await file.base64()) };
  });
});

function installDeviceFiles(services) {
  services.files = deviceFiles;
}

function renderPreview() {
  const quotation = buildQuotation({ status: 'Sent' });
  return renderApp(`/quotations/${quotation.id}/pdf`, {
    records: { quotations: [quotation] },
    prepareServices: installDeviceFiles,
  });
}

describe('saving a PDF on the phone', () => {
  it('writes an A4 print to the picked directory', async () => {
    await renderPreview();

    await pressButton('Save to phone');

    expect(await screen.findByText(`Saved as ${FILE_NAME}`)).toBeOnTheScreen();
    expect(printToFileAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ width: 595, height: 842 }),
    );
    expect(await pickedDirectory.list()[0].text()).toContain('7,200.00');
  });

  it('needs no access to the printed file, which Expo Go on Android denies', async () => {
    jest
      .mocked(printToFileAsync)
      .mockResolvedValue({ uri: 'file:///outside/print.pdf', base64: btoa('%PDF-1.4') });

    await deviceFiles.saveFile({ fileName: FILE_NAME, html: '' });

    expect(await pickedDirectory.list()[0].text()).toBe('%PDF-1.4');
  });

  it('keeps an existing file and numbers the new one', async () => {
    const existingFile = pickedDirectory.createFile(FILE_NAME, 'application/pdf');
    existingFile.write('Earlier content');
    await renderPreview();

    await pressButton('Save to phone');

    expect(await screen.findByText('Saved as Quotation QT-2027-0001 (2).pdf')).toBeOnTheScreen();
    expect(await existingFile.text()).toBe('Earlier content');
  });

  it.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
    'shows no message when the picker rejects with %s',
    async (code) => {
      jest
        .mocked(Directory.pickDirectoryAsync)
        .mockRejectedValue(Object.assign(new Error('Cancelled'), { code }));
      await renderPreview();

      await pressButton('Save to phone');

      expect(screen.getByRole('button', { name: 'Save to phone' })).toBeEnabled();
      expect(screen.queryByText(/Saved as|couldn’t|went wrong/)).toBeNull();
    },
  );

  it('explains a directory that cannot be written', async () => {
    jest.spyOn(pickedDirectory, 'createFile').mockImplementation(() => {
      throw new Error('No space left on device');
    });
    await renderPreview();

    await pressButton('Save to phone');

    expect(screen.getByText(/The file couldn’t be saved there/)).toBeOnTheScreen();
  });
});

describe('sharing a PDF on the phone', () => {
  it('goes from an open lead to the share menu in five taps', async () => {
    const lead = buildLead({ status: 'Qualified' });
    const services = await renderApp(`/leads/${lead.id}`, {
      records: { leads: [lead], priceQuotes: [buildCopperPrice()] },
      commands: {
        createQuotation: ({ quotationId }) =>
          services.database.putRecord('quotations', buildQuotation({ id: quotationId })),
        repriceQuotation: () => ({ version: 1, previousTotal: '144000.00' }),
      },
      prepareServices: installDeviceFiles,
    });

    await pressButton('Create quotation');
    await pressButton(/^Grade:/);
    fireEvent.changeText(screen.getByLabelText('Search or type your own'), 'Millberry');
    fireEvent.press(await screen.findByRole('radio', { name: /Barley/ }));
    fireEvent.changeText(await screen.findByLabelText('Quantity'), '20');
    fireEvent.changeText(screen.getByLabelText('Share of LME'), '80');
    await pressButton('Preview PDF');
    await pressButton('Share');

    await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
    const [sharedUri, { mimeType }] = jest.mocked(shareAsync).mock.calls[0];
    expect(mimeType).toBe('application/pdf');
    expect(new File(sharedUri).name).toBe(FILE_NAME);
    expect(await new File(sharedUri).text()).toContain('USD 144,000.00');
  });

  it('explains a print that fails, and opens no share menu', async () => {
    jest.mocked(printToFileAsync).mockRejectedValue(new Error('Out of memory'));
    await renderPreview();

    await pressButton('Share');

    expect(await screen.findByText(/The PDF couldn’t be made/)).toBeOnTheScreen();
    expect(shareAsync).not.toHaveBeenCalled();
  });
});
