import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import type { OutputFile } from '../services/files';
import type { Letterhead } from '../services/pdf/pdfDocument';
import { showToast } from '../services/toast';
import { useLogoDataUri } from './useLogo';

/** The company's branding for `renderPdf`; `undefined` while the logo loads. */
export function useLetterhead(): Letterhead | undefined {
  const { tenant } = useSession();
  const logoDataUri = useLogoDataUri();
  return logoDataUri === undefined ? undefined : { tenant, logoDataUri };
}

/** Returns a function that saves a file and then names it in a toast. */
export function useSaveFile(): (file: OutputFile) => Promise<void> {
  const { t } = useTranslation();
  const { files } = useServices();
  return async (file) => {
    const fileName = await files.saveFile(file);
    if (fileName) showToast(t(`files.saved.${files.destination}`, { fileName }));
  };
}
