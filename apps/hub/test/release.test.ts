import { MINUTE } from '@porchlight/contract/limits';
import { describe, expect, it, vi } from 'vitest';
import { blockWrites } from './support/block-writes';
import { buildTimer } from './support/config';
import { findFilesContaining } from './support/temp-directory';
import { startTestHome } from './support/test-home';

/** Releases a hub that has a timer, a countdown and an unanswered command, then runs it for 10 min. */
async function releaseBusyHub() {
  const home = await startTestHome(['light']);
  const [light] = home.devices;
  await home.updateConfig({
    timers: [
      buildTimer({
        time: '13:05',
        targets: [light],
      }),
    ],
  });
  await home.sendSetting(light, 'offAfter', 5);
  await home.advanceClock(MINUTE);
  home.house.faults.drop = true;
  await home.sendSetting(light, 'onoff', true);
  home.clearRecordings();
  await home.server.socket.emitWithAck('release');
  await home.advanceClock(10 * MINUTE);
  return { home, light };
}

describe('a released hub', () => {
  it('keeps its ID', async () => {
    const { home } = await releaseBusyHub();
    const { id } = home.hub;
    await home.restartHub();
    expect(home.hub.id).toBe(id);
  });

  it('removes its devices from the network', async () => {
    const { light } = await releaseBusyHub();
    expect(light.network).toBe('alone');
  });

  it('runs none of its automations', async () => {
    const { home } = await releaseBusyHub();
    expect(home.sentChanges).toEqual([]);
  });

  it('sends the server nothing about its old home', async () => {
    const { home } = await releaseBusyHub();
    await home.restartHub();
    expect(home.server.entries).toEqual([]);
    expect(home.server.heartbeats.at(-1).configHash).toBeNull();
  });

  it('leaves nothing of its old home on disk', async () => {
    const { home, light } = await releaseBusyHub();
    await home.stopHub();
    expect(findFilesContaining(home.dataDir, light.ieee)).toEqual([]);
    expect(findFilesContaining(home.dataDir, home.config.homeId)).toEqual([]);
  });

  it('acknowledges only after the deletion is on disk', async () => {
    const home = await startTestHome(['light']);
    const unblockWrites = blockWrites(home.dataDir);
    const onAcknowledged = vi.fn();
    home.server.socket.emit('release', onAcknowledged);
    await home.flushMessages();
    expect(onAcknowledged).not.toHaveBeenCalled();

    unblockWrites();
    home.store.flush();
    await home.flushMessages();
    expect(onAcknowledged).toHaveBeenCalledOnce();
  });
});
