import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { buildQuotation } from '../../support/quotationBuilders';
import { advanceTime, pressButton, renderApp } from '../../support/renderApp';

const PNG_BASE64 = 'iVBORw0KGgoA';

it('shows unsaved text in the letterhead preview', async () => {
  await renderApp('/branding');

  fireEvent.changeText(screen.getByLabelText('Legal name'), 'Gulf Metals Trading FZE');
  await advanceTime();

  expect(
    within(screen.getByLabelText('Letterhead preview')).getByText('Gulf Metals Trading FZE'),
  ).toBeOnTheScreen();
});

it('uploads a logo that was saved offline once the phone reconnects', async () => {
  const updateCompanySettings = jest.fn();
  const services = await renderApp('/branding', {
    commands: { updateCompanySettings },
    isConnected: false,
  });
  await pressButton('Add logo');
  await pressButton('Save branding');
  expect(updateCompanySettings).not.toHaveBeenCalled();

  await act(async () => services.network.setConnected(true));
  await advanceTime();

  const [{ changes, previousValues }] = updateCompanySettings.mock.calls[0];
  expect(await services.media.read(changes.logoUrl)).toEqual({
    mimeType: 'image/png',
    base64: PNG_BASE64,
  });
  expect(previousValues).toEqual([['logoUrl', null]]);
});

it('deletes the stored file of a removed logo', async () => {
  const services = await renderApp('/branding', {
    tenant: { logoUrl: 'stored-logo' },
    commands: { updateCompanySettings: () => null },
  });
  const removeFile = jest.spyOn(services.media, 'remove');

  await pressButton('Remove logo');
  await pressButton('Save branding');

  expect(removeFile).toHaveBeenCalledWith('stored-logo');
});

it('prints the logo on a PDF after an offline restart', async () => {
  const quotation = buildQuotation({ status: 'Sent' });
  const url = `/quotations/${quotation.id}/pdf`;
  const options = { tenant: { logoUrl: 'stored-logo' }, records: { quotations: [quotation] } };
  const { storage } = await renderApp(url, {
    ...options,
    prepareServices: ({ media }) =>
      void jest
        .spyOn(media, 'read')
        .mockResolvedValue({ mimeType: 'image/png', base64: PNG_BASE64 }),
  });
  screen.unmount();
  const { files } = await renderApp(url, {
    ...options,
    isConnected: false,
    prepareServices: (services) => void Object.assign(services, { storage }),
  });

  await pressButton('Save to phone');

  expect(files.saveFile.mock.lastCall[0].html).toContain(`data:image/png;base64,${PNG_BASE64}`);
});

it('disables a locked base currency', async () => {
  await renderApp('/branding', { tenant: { isBaseCurrencyLocked: true } });

  expect(screen.getByRole('button', { name: /^Base currency/ })).toBeDisabled();
});

it('is closed to a Manager', async () => {
  await renderApp('/branding', { member: { role: 'Manager' } });

  expect(screen.getByText('You don’t have access')).toBeOnTheScreen();
});
