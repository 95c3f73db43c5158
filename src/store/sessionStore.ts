import { create } from 'zustand';
import { watchAccount } from '@/services/auth';
import { queryClient } from '@/services/queries';
import { openSavedAnswers } from '@/services/savedAnswers';
import { forgetMemberState } from './forget';

export const useSessionStore = create<{ phase: 'starting' | 'signedOut' | 'open' }>(() => ({
  phase: 'starting',
}));

export const watchSession = () =>
  watchAccount((accountId) => {
    queryClient.clear();
    if (!accountId) forgetMemberState();
    void openSavedAnswers(accountId).then(() =>
      useSessionStore.setState({ phase: accountId ? 'open' : 'signedOut' }),
    );
  });
