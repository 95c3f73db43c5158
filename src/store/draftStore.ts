import AsyncStorage from '@react-native-async-storage/async-storage';
import { omit } from 'es-toolkit';
import * as z from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { songDraftSchema, type SongDraft } from '@/utils/songDraft';

/** The slot of the new song. Changes to a draft or rejected song are kept beside it, under that song's id. */
export const NEW_SONG_SLOT = 'new';

const savedSchema = z.object({ drafts: z.record(z.string(), songDraftSchema) });
type Drafts = z.infer<typeof savedSchema>;

export const useDraftStore = create<Drafts>()(
  persist((): Drafts => ({ drafts: {} }), {
    name: 'songtally:drafts',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    merge: (saved, current) => savedSchema.safeParse(saved).data ?? current,
  }),
);

export const hasUnsentDraft = ({ drafts }: Drafts) => Object.keys(drafts).length > 0;

export const savedDraft = (slot: string) => useDraftStore.getState().drafts[slot];

export function saveDraft(slot: string, draft: SongDraft) {
  useDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [slot]: draft } }));
}

export function discardDraft(slot: string) {
  useDraftStore.setState(({ drafts }) => ({ drafts: omit(drafts, [slot]) }));
}
