import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { FailureCode } from '@/services/failure';
import { device } from '@/services/handedIn';
import { download } from '@/services/server';
import { toRequest, type FileCall, type Sent } from '@domain/calls/call';
import { useLoaded } from './useLoaded';
import { useSubmit } from './useSubmit';

const fetchFile = async <C extends FileCall>(call: C, input: Sent<C>) =>
  device().files.save(await download(call, input));

/** A file for showing. It is fetched once for each visit, and again where `edition` changes. */
export function useFile<C extends FileCall>(call: C, input: Sent<C>, edition = '') {
  const queryKey = ['file', toRequest(call, input).path, edition];
  return useLoaded(
    useQuery({ queryKey, queryFn: () => fetchFile(call, input), staleTime: 'static', gcTime: 0 }),
  );
}

/** Fetches a file and opens the share sheet on it. */
export function useShareFile<C extends FileCall>(call: C, messages?: Partial<Record<FailureCode, string>>) {
  const { t } = useTranslation();
  return useSubmit(async (input: Sent<C>) => device().files.share(await fetchFile(call, input)), {
    isReadOnly: true,
    messages: { offline: t('connectToDownload'), ...messages },
  });
}
