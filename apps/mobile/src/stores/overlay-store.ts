// What pending commands promise, laid over what devices have reported. A rollback only takes it away.
import type { StatePatch } from '@porchlight/domain/device-state';
import { create } from 'zustand';

/** By device id. */
export type Patches = Record<string, StatePatch>;

type Layer = { patches: Patches };

export const useOverlay = create<Patches>(() => ({}));
const layers = new Set<Layer>();

function redraw(deviceIds: string[]): void {
  const overlay = {
    ...useOverlay.getState(),
  };
  for (const id of deviceIds) {
    const merged: StatePatch = Object.assign({}, ...Array.from(layers, layer => layer.patches[id]));
    if (Object.keys(merged).length > 0)
      overlay[id] = merged;
    else
      delete overlay[id];
  }
  useOverlay.setState(overlay, true);
}

function without(older: Patches, newer: Patches): Patches {
  return Object.fromEntries(Object.entries(older).map(([id, patch]) => [
    id,
    Object.fromEntries(Object.entries(patch).filter(([field]) => !(field in (newer[id] ?? {})))),
  ]));
}

/** Answers the function that lifts the patches again. */
export function layOver(patches: Patches): () => void {
  // An older promise that is covered now must not show again if the newer command ends first.
  for (const older of layers)
    older.patches = without(older.patches, patches);
  const layer = { patches };
  layers.add(layer);
  redraw(Object.keys(patches));
  return () => {
    if (layers.delete(layer))
      redraw(Object.keys(patches));
  };
}

export function clearOverlay(): void {
  layers.clear();
  useOverlay.setState({}, true);
}
