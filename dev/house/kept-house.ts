import type { Clock } from '@porchlight/domain/clock';
import type { DeviceMemory } from './device';
import type { House } from './house';
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { SECOND } from '@porchlight/contract/limits';
import { createHouse } from './house';

/** A house that is read from a file, and written back as it changes. */
export function openKeptHouse(file: string, clock: Clock): House {
  const house = createHouse(clock);
  let saved = existsSync(file)
    ? readFileSync(file, 'utf8')
    : '[]';
  for (const memory of JSON.parse(saved) as DeviceMemory[])
    house.add(memory.kind, memory);

  function save(): void {
    const current = JSON.stringify([
      ...house.devices.values(),
    ].map(device => device.memory));
    if (current === saved)
      return;
    writeFileSync(`${file}.new`, current);
    renameSync(`${file}.new`, file);
    saved = current;
  }
  const saving = setInterval(save, SECOND);

  return {
    ...house,
    close() {
      clearInterval(saving);
      house.close();
      save();
    },
  };
}
