import { MINUTE, SECOND, TIMINGS } from '@porchlight/contract/limits';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { blockWrites } from './support/block-writes';
import { AMSTERDAM, buildRule, buildTimer } from './support/config';
import { startTestHome } from './support/test-home';

async function startWithDoor() {
  const home = await startTestHome(['contact', 'light']);
  const [door, light] = home.devices;
  home.clearRecordings();
  return { home, door, light };
}

describe('the connection', () => {
  it('sends a heartbeat every 30 s', async () => {
    const home = await startTestHome([]);
    home.server.heartbeats = [];
    await home.advanceClock(3 * TIMINGS.heartbeat);
    expect(home.server.heartbeats).toHaveLength(3);
  });

  it('reports an unplugged coordinator immediately', async () => {
    const home = await startTestHome([]);
    home.radio.setPlugged(false);
    await home.flushMessages();
    expect(home.server.heartbeats.at(-1).radioReady).toBe(false);
  });

  it('is closed when the server does not answer for 20 s', async () => {
    const home = await startTestHome([]);
    await home.disconnectHub();
    home.server.faults.withholdWelcome = true;
    vi.useFakeTimers({
      toFake: ['setTimeout', 'clearTimeout'],
      shouldClearNativeTimers: true,
    });
    onTestFinished(() => vi.useRealTimers());
    await new Promise(resolve => home.hub.socket.once('connect', resolve).connect());
    await vi.advanceTimersByTimeAsync(20 * SECOND);
    expect(home.logMessages).toEqual([
      expect.stringContaining('forced close'),
    ]);
  });

  it('is retried after the server closes it and rejects a handshake', async () => {
    const home = await startTestHome([]);
    home.server.handshakes = [];
    home.server.faults.rejectedHandshakeCount = 1;
    home.server.socket.disconnect(true);
    await new Promise(resolve => home.hub.socket.once('welcome', resolve));
    expect(home.server.handshakes).toHaveLength(2);
  });
});

describe('a configuration', () => {
  it('is confirmed by its hash, also after a restart', async () => {
    const home = await startTestHome([]);
    const { configHash } = home.server.heartbeats.at(-1);
    await home.restartHub();
    expect(configHash).toHaveLength(64);
    expect(home.server.heartbeats.at(-1).configHash).toBe(configHash);
  });

  it.each([
    [
      'an unknown time zone',
      {
        place: { ...AMSTERDAM, timeZone: 'Europe/Atlantis' },
      },
    ],
    [
      'an invalid timer',
      {
        timers: [
          { kind: 'moonrise' },
        ],
      },
    ],
  ])('with %s is ignored, and the previous one keeps running', async (_, fields) => {
    const home = await startTestHome(['light']);
    await home.updateConfig({
      timers: [
        buildTimer({ time: '13:01', targets: home.devices }),
      ],
    });
    await home.updateConfig(fields);
    await home.advanceClock(MINUTE);
    expect(home.devices[0].state.on).toBe(true);
    expect(home.logMessages).toEqual([
      expect.stringContaining('may need an upgrade'),
    ]);
  });
});

describe('the outbox', () => {
  it.each([
    ['the server could not store it', 'rejectedBatchCount'],
    ['its acknowledgement was lost', 'lostReplyCount'],
  ])('resends an identical batch when %s', async (_, fault) => {
    const { home, door } = await startWithDoor();
    home.server.faults[fault] = 1;
    door.set({ contactOpen: true });
    await expect.poll(() => home.server.batches).toHaveLength(2);
    expect(home.server.batches[1]).toEqual(home.server.batches[0]);
  });

  it('keeps the runId and seq of an unacknowledged entry across a restart', async () => {
    const { home, door } = await startWithDoor();
    home.server.faults.lostReplyCount = 1;
    door.set({ contactOpen: true });
    await new Promise(resolve => home.hub.socket.once('disconnect', resolve));
    await home.restartHub();
    expect(home.server.batches[1]).toEqual(home.server.batches[0]);
  });

  it('does not resend an acknowledged entry after a restart', async () => {
    const { home, door } = await startWithDoor();
    await home.setDeviceState(door, { contactOpen: true });
    await home.restartHub();
    const entries = home.server.batches.flatMap(batch => batch.items.map(item => item.entry));
    expect(entries.filter(entry => entry.attr === 'contactOpen')).toHaveLength(1);
  });

  it('delivers the entries of several offline runs in order', async () => {
    const { home, door } = await startWithDoor();
    for (const battery of [90, 80, 70]) {
      await home.restartHub({ offline: true });
      await home.setDeviceState(door, { battery });
    }
    await home.connectHub();
    expect(home.getReports(door, 'battery').map(report => report.value)).toEqual([90, 80, 70]);
  });
});

describe('a hub that cannot write to its store', () => {
  it('applies a new configuration and delivers reports from memory', async () => {
    const { home, door, light } = await startWithDoor();
    blockWrites(home.dataDir);
    await home.updateConfig({
      rules: [
        buildRule(door, {
          event: 'open',
          targets: [light],
        }),
      ],
    });
    door.set({ contactOpen: true });
    await expect.poll(() => home.getReportedValue(light, 'on')).toBe(true);
  });

  it('logs the failure once', async () => {
    const { home } = await startWithDoor();
    blockWrites(home.dataDir);
    await home.updateConfig({ mode: 'away' });
    await home.updateConfig({ mode: 'home' });
    expect(home.logMessages).toEqual([
      expect.stringContaining('cannot write to its disk'),
    ]);
  });
});
