import type { Home, Snapshot } from '@porchlight/contract/homes';
import { homeRoutes } from '@porchlight/contract/homes';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';
import * as z from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { saveNow, storageFor } from './storage';

const cacheSchema = z.object({
  snapshot: homeRoutes.read.response,
  /** The server's time when the snapshot was last known to be current. Null until one has been read. */
  currentAt: z.number().nullable(),
  /** The server's clock less the phone's. */
  clockOffset: z.number(),
});
type HomeCache = z.infer<typeof cacheSchema>;

const NOTHING: HomeCache = {
  snapshot: {
    home: null,
    role: null,
    hub: null,
    rooms: [],
    devices: [],
    scenes: [],
    timers: [],
    rules: [],
    now: new Date(0).toISOString(),
    today: null,
  },
  currentAt: null,
  clockOffset: 0,
};

export const useHomeCache = create(persist<HomeCache>(() => NOTHING, {
  name: 'home',
  version: 1,
  storage: storageFor(cacheSchema),
}));

export function getSnapshot(): Snapshot {
  return useHomeCache.getState().snapshot;
}

export function useSnapshot<Picked>(pick: (snapshot: Snapshot) => Picked): Picked {
  return useHomeCache(cache => pick(cache.snapshot));
}

/** For what is shown only inside a home. A sheet that is still sliding away when the home has gone keeps the last one. */
export function useHome(): Home {
  const current = useSnapshot(snapshot => snapshot.home);
  const [last, setLast] = useState(current);
  if (current && current !== last)
    setLast(current);
  const home = current ?? last;
  if (!home)
    throw new Error('This screen needs a home');
  return home;
}

export function useIsOwner(): boolean {
  return useSnapshot(snapshot => snapshot.role === 'owner');
}

/** Whatever has not changed keeps its identity, so that nothing showing it renders again. */
export function loadSnapshot(fresh: Snapshot): void {
  const now = Date.parse(fresh.now);
  useHomeCache.setState({
    snapshot: replaceEqualDeep(getSnapshot(), fresh),
    currentAt: now,
    clockOffset: now - Date.now(),
  });
  saveNow();
}

export function updateSnapshot(change: (snapshot: Snapshot) => Snapshot): void {
  const { snapshot, currentAt, clockOffset } = useHomeCache.getState();
  if (currentAt !== null) {
    useHomeCache.setState({
      snapshot: change(snapshot),
      currentAt: Date.now() + clockOffset,
    });
  }
}

export function forgetHome(): void {
  useHomeCache.setState(NOTHING);
  useHomeCache.persist.clearStorage();
}
