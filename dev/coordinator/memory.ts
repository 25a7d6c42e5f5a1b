// What the stick and the nodes keep through a power cut.
import type { Binding } from './air-types';
import type { Value } from './nodes/cluster';
import type { Flash } from './stick/flash';
import { Buffer } from 'node:buffer';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

export type EndpointMemory = {
  groups: number[];
  /** Attributes whose reporting was configured, as `cluster.attribute`. */
  reported: string[];
  /** Raw values that the house has no word for, by `cluster.attribute`. */
  kept: Record<string, Value>;
};

export type NodeMemory = { networkId: string; address: number; bindings: Binding[]; endpoints: Record<number, EndpointMemory> };

export type Memory = { flash: Flash; nodes: Record<string, NodeMemory> };

type Stored = Omit<Memory, 'flash'> & { flash: [key: string, hex: string][] };

const SAVE_EVERY_MS = 500;

export function readMemory(file: string): Memory | undefined {
  if (!existsSync(file))
    return undefined;
  const { flash, nodes } = JSON.parse(readFileSync(file, 'utf8')) as Stored;
  return {
    nodes,
    flash: Object.fromEntries(flash.map(([key, hex]) => [
      key,
      Buffer.from(hex, 'hex'),
    ])),
  };
}

/** Saves changes as they come. The answer saves once more, and stops. */
export function keepMemory(memory: Memory, file: string): () => void {
  let saved = '';
  function save(): void {
    const stored: Stored = {
      nodes: memory.nodes,
      flash: Object.entries(memory.flash).map(([key, item]) => [
        key,
        item.toString('hex'),
      ]),
    };
    const text = JSON.stringify(stored);
    if (text === saved)
      return;
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(`${file}.new`, text);
    renameSync(`${file}.new`, file);
    saved = text;
  }
  const timer = setInterval(save, SAVE_EVERY_MS).unref();
  return () => {
    clearInterval(timer);
    save();
  };
}
