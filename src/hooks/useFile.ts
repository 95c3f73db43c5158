import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { savedFileSchema } from '@/device/parts';
import type { FailureCode } from '@/services/failure';
import { device } from '@/services/handedIn';
import { fetchAndSave, savedAnswer } from '@/services/savedAnswers';
import { download } from '@/services/server';
import { toRequest, type FileCall, type Sent } from '@domain/calls/call';
import { useLoaded } from './useLoaded';
import { useSubmit } from './useSubmit';

const fetchFile = async <C extends FileCall>(call: C, input: Sent<C>) =>
  device().files.save(await download(call, input));

/** A file for showing. It is fetched for each visit; offline, the last visit's copy takes its place. */
export function useFile<C extends FileCall>(call: C, input: Sent<C>) {
  const { path, body } = toRequest(call, input);
  // A path alone does not tell which file a body asked for.
  const last = useMemo(() => (body ? undefined : savedAnswer(path, savedFileSchema)), [path, body]);
  const loaded = useLoaded(
    useQuery({
      queryKey: ['file', path],
      queryFn: () => fetchAndSave(path, () => fetchFile(call, input)),
      staleTime: 'static',
      gcTime: 0,
    }),
  );
  if (loaded.data || loaded.failure !== 'offline' || !last) return loaded;
  return { ...loaded, data: last.answer, outdatedSince: last.fetchedAt };
}

/** Fetches a file and opens the share sheet on it. */
export function useShareFile<C extends FileCall>(call: C, messages?: Partial<Record<FailureCode, string>>) {
  const { t } = useTranslation();
  return useSubmit(async (input: Sent<C>) => device().files.share(await fetchFile(call, input)), {
    isReadOnly: true,
    messages: { offline: t('connectToDownload'), ...messages },
  });
}
