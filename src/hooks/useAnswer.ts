import { useQuery } from '@tanstack/react-query';
import { once } from 'es-toolkit';
import { fetchAndSave, savedAnswer } from '@/services/savedAnswers';
import { send } from '@/services/server';
import { toRequest, type Answer, type Call, type Sent } from '@domain/calls/call';
import { useLoaded, type Loaded } from './useLoaded';
import { useWasSeen } from './useWasSeen';

/** A call's answer: at once from the device where it was seen before, then fresh from the server. */
export function useAnswer<C extends Call>(call: C, input: Sent<C>, { enabled = true } = {}) {
  const { path } = toRequest(call, input);
  const saved = once(() => savedAnswer(path, call.output));
  const query = useQuery({
    queryKey: ['answer', path],
    queryFn: (): Promise<unknown> => fetchAndSave(path, () => send(call, input)),
    initialData: () => saved()?.answer,
    initialDataUpdatedAt: () => saved()?.fetchedAt,
    enabled: useWasSeen() && enabled,
  });
  return useLoaded(query) as Loaded<Answer<C>>;
}
