import { skipToken, useQuery } from '@tanstack/react-query';
import { buildDataUri } from '@tonnebook/shared/media';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import { useIsOnline } from './useConnection';

/**
 * The company's logo for a PDF, downloaded once and kept on the device. It is `undefined` while
 * loading, and `null` when the company has no logo or it cannot be loaded.
 */
export function useLogoDataUri(): string | null | undefined {
  const { media, localFiles } = useServices();
  const { tenant, workspace } = useSession();
  const isOnline = useIsOnline();
  const { logoUrl } = tenant;

  const download = useQuery(
    {
      queryKey: ['logoFile', logoUrl],
      queryFn: logoUrl
        ? async () => {
            const content = await media.read(logoUrl);
            return { mimeType: content.mimeType, localUri: localFiles.saveFile(content) };
          }
        : skipToken,
      enabled: isOnline,
      staleTime: Infinity,
    },
    workspace.queryClient,
  );
  const file = download.data;
  const dataUri = useQuery(
    {
      queryKey: ['logoDataUri', logoUrl],
      queryFn: file
        ? async () => buildDataUri(file.mimeType, await localFiles.readBase64(file.localUri))
        : skipToken,
      staleTime: Infinity,
      meta: { isPersisted: false },
    },
    workspace.queryClient,
  );

  const isUnavailable = file ? dataUri.isError : !logoUrl || !isOnline || download.isError;
  return isUnavailable ? null : dataUri.data;
}
