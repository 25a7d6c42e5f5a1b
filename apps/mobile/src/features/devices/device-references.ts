import type { Rule, Timer } from '@porchlight/contract/automations';
import type { Snapshot } from '@porchlight/contract/homes';

/** The records that change when the device is deleted. `isRequired` is true for a record that cannot work without it. */
export function findDeviceReferences(deviceId: string, { scenes, timers, rules, devices }: Pick<Snapshot, 'scenes' | 'timers' | 'rules' | 'devices'>) {
  const sceneReferences = scenes
    .filter(scene => scene.items.some(item => item.deviceId === deviceId))
    .map(scene => ({ scene, isRequired: scene.items.length === 1 }));

  const hasTarget = ({ action, targets }: Timer | Rule) => action !== 'scene' && targets.includes(deviceId);

  // The server also disables an automation whose scene loses its last light.
  const losesLastTarget = (automation: Timer | Rule) => (automation.action === 'scene'
    ? sceneReferences.some(({ scene, isRequired }) => isRequired && scene.id === automation.sceneId)
    : hasTarget(automation) && automation.targets.length === 1);

  return {
    scenes: sceneReferences,
    timers: timers
      .map(timer => ({
        timer,
        isRequired: losesLastTarget(timer),
      }))
      .filter(({ timer, isRequired }) => isRequired || hasTarget(timer)),
    rules: rules
      .map(rule => ({ rule, isRequired: rule.sensorId === deviceId || losesLastTarget(rule) }))
      .filter(({ rule, isRequired }) => isRequired || hasTarget(rule)),
    remotes: devices
      .filter(remote => remote.targets.includes(deviceId))
      .map(remote => ({ remote, isRequired: remote.targets.length === 1 })),
  };
}
