import AsyncStorage from '@react-native-async-storage/async-storage';
import { useDraftStore } from '../draftStore';
import { usePreferencesStore } from '../preferencesStore';
import { useSessionStore } from '../sessionStore';

// As version 1 stores them. Later releases add cases, and change none.

const DRAFT = {
  id: '7f0c1c52-6f0e-4c0b-9a53-0d1f3a6c2b11',
  step: 2,
  title: 'Low Sun',
  altTitle: 'Sol bajo',
  duration: '3:25',
  language: 'es',
  genre: 'Folk',
  shares: [{ partyId: null, name: 'Writer Two', ipiNumber: '00000000199', role: 'author', percent: '33,3' }],
  album: 'Coast',
  releaseYear: '2026',
  isrc: 'ZZ-A01',
  attachment: { fileName: 'Demo.mp3', size: 900_000, partIds: ['first'], uri: 'file:///cache/Demo.mp3' },
  typedName: '',
};

const ACCOUNT = {
  id: 'member',
  email: 'writer@example.test',
  displayName: 'One',
  role: 'author',
  locale: 'de',
  partyId: 'party',
  partyName: 'Writer One',
  ipiNumber: null,
};

it.each([
  ['drafts', useDraftStore, { drafts: { new: DRAFT } }],
  ['session', useSessionStore, { account: ACCOUNT, lapse: 'expired', failedPrompts: 2 }],
  ['preferences', usePreferencesStore, { appearance: 'light', locale: null, isLocaleUnsent: true }],
])('the %s of version 1 open whole', async (name, store, state) => {
  await AsyncStorage.setItem(`songtally:${name}`, JSON.stringify({ state, version: 1 }));
  await store.persist.rehydrate();
  expect(store.getState()).toMatchObject(state);
});
