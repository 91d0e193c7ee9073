import { mediaRoutes, SECOND_MS } from '@dutyline/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { MediaSource } from '../adapters/types';
import { getQueueTopic, listUnsyncedStates } from '../lib/records/queueRows';
import { useAccount } from './useAccount';
import { useLocalQuery } from './useLocalQuery';
import { useServerSource } from './useServerSource';
import { useServices } from './useServices';

/** A photo is uploaded after its record, so a failed load is tried again. */
export const MEDIA_RETRY_INTERVAL_MS = 10 * SECOND_MS;

/** Resolves a media key to this phone's copy, or else to the server's. */
export function useMediaSource(key: string): UseQueryResult<MediaSource> {
  const { photoFiles } = useServices().adapters;
  const getSource = useServerSource();
  const { user } = useAccount();
  return useQuery({
    queryKey: ['media', user.id, key],
    gcTime: 0,
    refetchInterval: ({ state }) => (state.error ? MEDIA_RETRY_INTERVAL_MS : false),
    async queryFn() {
      const localUri = photoFiles.findPhotoUri(key);
      if (localUri) return { uri: localUri };
      return photoFiles.resolveRemoteSource(await getSource(mediaRoutes.download, { params: { key } }));
    },
  });
}

export function usePendingPhotoKeys(): string[] {
  const { user } = useAccount();
  const rows = useLocalQuery(['pendingPhotos', user.id], [getQueueTopic('media')], (reader) =>
    listUnsyncedStates(reader, user.id, 'photo'),
  ).data;
  return rows?.map(({ recordId }) => recordId) ?? [];
}
