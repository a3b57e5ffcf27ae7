import { useQuery } from '@tanstack/react-query';

import { flushRoundWrites, type Round } from '@/features/rounds';
import { ApiError, useApi, type ApiClient, type Schemas } from '@/lib/api';
import { getLocalTime } from '@/lib/i18n';
import { useServices, type FileStore } from '@/lib/services';
import { getUserDirectory } from '@/lib/storage';

type VideoStatus = Schemas['VideoStatus'];

type VideoExport =
  | { step: 'queued' | 'rendering' | 'downloading'; progress: number; cancel(): void }
  | { step: 'ready'; uri: string }
  | { step: 'failed'; error: Error | null };

const POLL_INTERVAL_MS = 700;
/** The round can change between visits, so each visit asks the server again, and only once. */
const ONCE_PER_VISIT = { gcTime: 0, staleTime: Infinity };

function isPending(status?: VideoStatus): boolean {
  return status?.state !== 'ready' && status?.state !== 'failed';
}

/** The phone keeps only the latest video. Its file name is what a recipient sees. */
async function downloadVideo(
  { api, fileStore }: { api: ApiClient; fileStore: FileStore },
  round: Round,
  videoId: string,
  signal: AbortSignal,
): Promise<string | null> {
  const directory = `${getUserDirectory(round.playerId)}/videos`;
  const { day } = getLocalTime(round.startedAt, round.timeZone);
  const path = `${directory}/${videoId}/pinward-${day}.mp4`;
  if ((await fileStore.getUri(path)) === null) {
    await fileStore.delete(directory);
    const url = api.resolveUrl(`/videos/${videoId}/file`);
    await fileStore.download(url, path, { headers: api.getAuthHeaders(), signal });
  }
  return fileStore.getUri(path);
}

/** Requests the video on mount, follows its rendering and downloads it. A new `attempt` starts again. */
export function useVideoExport(
  round: Round,
  options: Schemas['VideoOptions'],
  attempt: number,
): VideoExport {
  const api = useApi();
  const { fileStore } = useServices();
  const queryKey = ['video', round.id, options, attempt];

  const request = useQuery({
    ...ONCE_PER_VISIT,
    queryKey: [...queryKey, 'request'],
    queryFn: async () => {
      await flushRoundWrites();
      return api.post('/rounds/{round_id}/videos', { path: { round_id: round.id }, body: options });
    },
  });
  const path = { video_id: request.data?.id ?? '' };
  const status = useQuery({
    gcTime: 0,
    queryKey: [...queryKey, 'status', path],
    queryFn: ({ signal }) => api.get('/videos/{video_id}', { path, signal }),
    enabled: ({ state }) => request.isSuccess && isPending(state.data ?? request.data),
    refetchInterval: ({ state }) =>
      state.error instanceof ApiError && !state.error.isRetryable ? false : POLL_INTERVAL_MS,
  });
  const video = status.data ?? request.data;
  const file = useQuery({
    ...ONCE_PER_VISIT,
    queryKey: [...queryKey, 'file', path],
    queryFn: ({ signal }) => downloadVideo({ api, fileStore }, round, path.video_id, signal),
    enabled: video?.state === 'ready',
  });

  const error = request.error ?? status.error ?? file.error;
  if (file.data) return { step: 'ready', uri: file.data };
  if (error || video?.state === 'failed') return { step: 'failed', error };
  return {
    step: video?.state === 'ready' ? 'downloading' : (video?.state ?? 'queued'),
    progress: video?.progress ?? 0,
    // If the request is lost, the server finishes the video and it expires unused.
    cancel: () => {
      if (video && isPending(video)) api.delete('/videos/{video_id}', { path }).catch(() => {});
    },
  };
}
