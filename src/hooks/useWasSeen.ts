import { createContext, use } from 'react';

export const WasSeen = createContext(true);

/** False in a tab that is drawn ahead of its first visit, where nothing should be fetched or move yet. */
export const useWasSeen = () => use(WasSeen);
