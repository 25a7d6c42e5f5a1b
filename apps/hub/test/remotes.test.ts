import { MINUTE, SECOND } from '@porchlight/contract/limits';
import { describe, expect, it } from 'vitest';
import { buildRemote, buildScene, toAddress } from './support/config';
import { startTestHome } from './support/test-home';

async function startWithRemote(buttons) {
  const home = await startTestHome(['remote', 'light', 'outlet']);
  const [remote, light, outlet] = home.devices;
  await home.updateConfig({
    remotes: [
      buildRemote(remote, [light, outlet], buttons),
    ],
  });
  home.clearRecordings();
  return { home, remote, light, outlet };
}

const getOnValues = (home, device) => home.getReports(device, 'on').map(report => report.value);

describe('a remote', () => {
  it.each([
    ['on', 'off'],
    ['on_press', 'off_press'],
    ['on_2', 'off_l1'],
    ['toggle', 'single'],
    ['1_single', 'button_2_single'],
    ['single_left', '1_short_release'],
  ])('switches its targets on with "%s" and off with "%s"', async (onPress, offPress) => {
    const { home, remote, light, outlet } = await startWithRemote();
    await home.pressButtons(remote, onPress);
    await home.pressButtons(remote, offPress);
    expect(getOnValues(home, light)).toEqual([true, false]);
    expect(getOnValues(home, outlet)).toEqual([true, false]);
  });

  it.each(['on_press_release', 'toggle_hold', 'arrow_left_click'])('only reports the unassigned press "%s"', async (press) => {
    const { home, remote } = await startWithRemote();
    await home.pressButtons(remote, press);
    expect(home.server.entries).toMatchObject([
      {
        ...toAddress(remote),
        attr: 'press',
        value: press,
      },
    ]);
  });

  it('is the reported source of a change to a bulb that cannot report', async () => {
    const home = await startTestHome(['remote', 'silentBulb']);
    const [remote, bulb] = home.devices;
    await home.updateConfig({
      remotes: [
        buildRemote(remote, [bulb]),
      ],
    });
    await home.pressButtons(remote, 'on');
    expect(home.getReports(bulb, 'on').at(-1)).toMatchObject({
      value: true,
      source: 'remote',
      remote: toAddress(remote),
    });
  });
});

describe('toggle', () => {
  it('applies twice for two presses that are faster than the light', async () => {
    const { home, remote, light } = await startWithRemote();
    home.house.faults.delayMs = 200;
    await home.pressButtons(remote, 'toggle', 'toggle');
    await home.advanceClock(SECOND);
    expect(getOnValues(home, light)).toEqual([true, false]);
  });

  it('switches all targets off when only some are on', async () => {
    const { home, remote, light, outlet } = await startWithRemote();
    await home.setDeviceState(light, { on: true });
    await home.pressButtons(remote, 'toggle');
    expect([light.state.on, outlet.state.on]).toEqual([false, false]);
  });

  it('ignores the state of a target that lost power while on', async () => {
    const { home, remote, light, outlet } = await startWithRemote();
    await home.pressButtons(remote, 'toggle');
    light.setPower(false);
    for (let count = 0; count < 3; count++) {
      await home.pressButtons(remote, 'toggle');
      await home.advanceClock(MINUTE);
    }
    expect(getOnValues(home, outlet)).toEqual([true, false, true, false]);
  });
});

describe('dimming', () => {
  it.each([
    ['brightness_move_down', 'brightness_stop'],
    ['brightness_down_hold', 'brightness_down_release'],
    ['down_hold', 'down_hold_release'],
  ])('runs at a constant rate from a repeated "%s" until "%s"', async (holdPress, releasePress) => {
    const { home, remote, light } = await startWithRemote();
    await home.setDeviceState(light, { on: true });
    await home.pressButtons(remote, holdPress);
    await home.advanceClock(800);
    await home.pressButtons(remote, holdPress);
    await home.advanceClock(200);
    await home.pressButtons(remote, releasePress);
    await home.advanceClock(5 * SECOND);
    expect(light.state.level).toBe(60);
  });

  it('stops at 1 % with the light on', async () => {
    const { home, remote, light } = await startWithRemote();
    await home.pressButtons(remote, 'on', 'brightness_move_down');
    await home.advanceClock(10 * SECOND);
    expect(light.state).toMatchObject({ on: true, level: 1 });
  });

  it('times out when the release is lost', async () => {
    const { home, remote, light } = await startWithRemote();
    await home.pressButtons(remote, 'on', 'brightness_move_down');
    await home.advanceClock(10 * SECOND);
    await home.sendSetting(light, 'level', 50);
    await home.advanceClock(10 * SECOND);
    expect(light.state.level).toBe(50);
  });

  it('up starts from 0 % on a light that is off', async () => {
    const { home, remote, light } = await startWithRemote();
    await home.pressButtons(remote, 'brightness_step_up', 'up_press', 'brightness_up_click');
    expect(light.state).toMatchObject({ on: true, level: 30 });
  });

  it('down does not switch a light on', async () => {
    const { home, remote } = await startWithRemote();
    await home.pressButtons(remote, 'brightness_step_down');
    expect(home.sentChanges).toEqual([]);
  });

  it('skips outlets', async () => {
    const { home, remote, light } = await startWithRemote();
    await home.pressButtons(remote, 'brightness_step_up');
    expect(home.sentChanges).toMatchObject([
      toAddress(light),
    ]);
  });
});

describe('an assigned button', () => {
  it('overrides the default action of its name', async () => {
    const { home, remote, light } = await startWithRemote([
      { press: 'off_press', action: 'on' },
    ]);
    await home.pressButtons(remote, 'off_press');
    expect(light.state.on).toBe(true);
  });

  it('activates a scene on a remote with no targets', async () => {
    const { home, remote, light } = await startWithRemote();
    const scene = buildScene([light], { level: 25 });
    await home.updateConfig({
      scenes: [scene],
      remotes: [
        buildRemote(remote, [], [
          { press: 'arrow_left_click', action: 'scene', sceneId: scene.id },
        ]),
      ],
    });
    await home.pressButtons(remote, 'arrow_left_click');
    expect(light.state).toMatchObject({ on: true, level: 25 });
  });

  it('toggles once for a hold that the remote repeats', async () => {
    const { home, remote, light } = await startWithRemote([
      { press: 'on_hold', action: 'toggle' },
    ]);
    for (let count = 0; count < 8; count++) {
      await home.pressButtons(remote, 'on_hold');
      await home.advanceClock(800);
    }
    expect(getOnValues(home, light)).toEqual([true]);
  });

  it('toggles for each hold of a remote that sends no release', async () => {
    const { home, remote, light } = await startWithRemote([
      { press: '1_hold', action: 'toggle' },
    ]);
    await home.pressButtons(remote, '1_hold');
    await home.advanceClock(3 * SECOND);
    await home.pressButtons(remote, '1_hold');
    expect(getOnValues(home, light)).toEqual([true, false]);
  });
});
