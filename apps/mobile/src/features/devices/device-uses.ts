import type { Rule, Timer } from '@porchlight/contract/automations';
import type { Snapshot } from '@porchlight/contract/homes';

/** Everything that deleting a device would change. `stops` marks what cannot work without it. */
export function usesOf(deviceId: string, { scenes, timers, rules, devices }: Pick<Snapshot, 'scenes' | 'timers' | 'rules' | 'devices'>) {
  const switches = ({ action, targets }: Timer | Rule) => action !== 'scene' && targets.includes(deviceId);
  return {
    scenes: scenes
      .filter(scene => scene.items.some(item => item.deviceId === deviceId))
      .map(scene => ({ scene, stops: scene.items.length === 1 })),
    timers: timers
      .filter(switches)
      .map(timer => ({ timer, stops: timer.targets.length === 1 })),
    rules: rules
      .filter(rule => rule.sensorId === deviceId || switches(rule))
      .map(rule => ({ rule, stops: rule.sensorId === deviceId || rule.targets.length === 1 })),
    remotes: devices
      .filter(remote => remote.targets.includes(deviceId))
      .map(remote => ({ remote, stops: remote.targets.length === 1 })),
  };
}
