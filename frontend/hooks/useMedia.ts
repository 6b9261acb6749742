import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@tonnebook/shared/dates';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import { pickImages, type PickOptions } from '../services/media/pickImages';
import { useIsOnline } from './useConnection';

/** Half the lifetime of a signed URL. */
const SIGNED_URL_STALE_TIME_MS = 5 * MINUTE_MS;

/** Returns a function that opens the picker. A write with `files` uploads the URIs that it returns. */
export function useImagePicker(): (options: PickOptions) => Promise<string[]> {
  const { localFiles } = useServices();
  return (options) => pickImages(localFiles, options);
}

/** Returns a loadable URI for a stored URL or a local URI, or `undefined` while there is none. */
export function useDisplayUri(url: string): string | undefined {
  const { media, localFiles } = useServices();
  const isOnline = useIsOnline();
  const isLocal = localFiles.isLocalUri(url);
  const { data } = useQuery(
    {
      queryKey: ['displayUri', isLocal ? null : url],
      queryFn: () => media.getDisplayUri(url),
      enabled: isOnline && !isLocal,
      staleTime: SIGNED_URL_STALE_TIME_MS,
      retry: 2,
      meta: { isPersisted: false },
    },
    useSession().workspace.queryClient,
  );
  return isLocal ? localFiles.getDisplayUri(url) : (data ?? undefined);
}
