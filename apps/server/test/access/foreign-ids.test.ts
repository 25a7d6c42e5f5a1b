import { ruleRoutes, timerRoutes } from '@porchlight/contract/automations';
import { commandRoutes } from '@porchlight/contract/commands';
import { deviceRoutes } from '@porchlight/contract/devices';
import { eventRoutes } from '@porchlight/contract/events';
import { memberRoutes } from '@porchlight/contract/members';
import { roomRoutes } from '@porchlight/contract/rooms';
import { sceneRoutes } from '@porchlight/contract/scenes';
import { addMember, sendInvitation } from '@porchlight/dev/members';
import { startStack } from '@porchlight/dev/stack';
import { afterAll, describe, expect, it } from 'vitest';
import { setUpHomeWithReferences } from '../support/home-with-references';

const stack = await startStack();
afterAll(() => stack.close());

const own = await setUpHomeWithReferences(stack);
const foreign = await setUpHomeWithReferences(stack);
const foreignMember = await addMember(stack, foreign.owner);
const foreignInvitation = await sendInvitation(stack, foreign.owner, 'invited@example.com');
const foreignLampId = foreign.devices.Lamp.id;
const foreignCommand = await foreign.owner.command({ deviceId: foreignLampId, cluster: 'onoff', value: true });

const NOT_FOUND = { status: 404, code: 'not_found' };
const timer = {
  time: '07:00',
  action: 'on',
  targets: [own.devices.Lamp.id],
};
const rule = {
  sensorId: own.devices.Door.id,
  event: 'open',
  action: 'on',
  targets: [own.devices.Lamp.id],
};
const foreignTargets = {
  targets: [foreignLampId],
};
const foreignScene = { action: 'scene', sceneId: foreign.scene.id };
const foreignSensor = { sensorId: foreign.devices.Door.id };
const foreignItems = {
  items: [
    { deviceId: foreignLampId },
  ],
};

describe('an id from another home in the body', () => {
  it.each([
    [
      'a command\'s deviceId',
      commandRoutes.send,
      { deviceId: foreignLampId, cluster: 'onoff', value: false },
    ],
    [
      'a command\'s sceneId',
      commandRoutes.send,
      { sceneId: foreign.scene.id },
    ],
    [
      'a command\'s room',
      commandRoutes.send,
      { lights: foreign.room.id, on: false },
    ],
    [
      'a scene\'s items',
      sceneRoutes.create,
      { name: 'Night', ...foreignItems },
    ],
    [
      'a timer\'s targets',
      timerRoutes.create,
      {
        ...timer,
        ...foreignTargets,
      },
    ],
    [
      'a timer\'s sceneId',
      timerRoutes.create,
      {
        ...timer,
        ...foreignScene,
      },
    ],
    [
      'a rule\'s targets',
      ruleRoutes.create,
      {
        ...rule,
        ...foreignTargets,
      },
    ],
    [
      'a rule\'s sceneId',
      ruleRoutes.create,
      {
        ...rule,
        ...foreignScene,
      },
    ],
    [
      'a rule\'s sensorId',
      ruleRoutes.create,
      {
        ...rule,
        ...foreignSensor,
      },
    ],
  ])('is rejected on create as %s', async (_field, route, body) => {
    await expect(own.owner.call(route, { body })).rejects.toMatchObject(NOT_FOUND);
  });

  it.each([
    {
      field: 'a device\'s roomId',
      route: deviceRoutes.change,
      id: own.devices.Lamp.id,
      body: { roomId: foreign.room.id },
    },
    {
      field: 'a remote\'s targets',
      route: deviceRoutes.change,
      id: own.devices.Remote.id,
      body: foreignTargets,
    },
    {
      field: 'a button\'s sceneId',
      route: deviceRoutes.change,
      id: own.devices.Remote.id,
      body: {
        buttons: [
          { press: 'on', ...foreignScene },
        ],
      },
    },
    {
      field: 'a replacement device',
      route: deviceRoutes.replace,
      id: own.devices.Lamp.id,
      body: { withDeviceId: foreignLampId },
    },
    {
      field: 'a scene\'s items',
      route: sceneRoutes.change,
      id: own.scene.id,
      body: foreignItems,
    },
    {
      field: 'a timer\'s targets',
      route: timerRoutes.change,
      id: own.timer.id,
      body: foreignTargets,
    },
    {
      field: 'a timer\'s sceneId',
      route: timerRoutes.change,
      id: own.timer.id,
      body: foreignScene,
    },
    {
      field: 'a rule\'s targets',
      route: ruleRoutes.change,
      id: own.rule.id,
      body: foreignTargets,
    },
    {
      field: 'a rule\'s sceneId',
      route: ruleRoutes.change,
      id: own.rule.id,
      body: foreignScene,
    },
    {
      field: 'a rule\'s sensorId',
      route: ruleRoutes.change,
      id: own.rule.id,
      body: foreignSensor,
    },
  ])('is rejected on update as $field', async ({ route, id, body }) => {
    await expect(own.owner.call(route, {
      params: { id },
      body,
    })).rejects.toMatchObject(NOT_FOUND);
  });
});

describe('an id from another home in the URL', () => {
  it.each([
    { route: commandRoutes.read, id: foreignCommand.id },
    {
      route: deviceRoutes.change,
      id: foreignLampId,
      body: { name: 'Renamed' },
    },
    {
      route: deviceRoutes.replace,
      id: foreignLampId,
      body: { withDeviceId: own.devices.Spot.id },
    },
    { route: deviceRoutes.remove, id: foreignLampId },
    {
      route: roomRoutes.change,
      id: foreign.room.id,
      body: { name: 'Renamed' },
    },
    { route: roomRoutes.remove, id: foreign.room.id },
    {
      route: sceneRoutes.change,
      id: foreign.scene.id,
      body: { name: 'Renamed' },
    },
    { route: sceneRoutes.remove, id: foreign.scene.id },
    {
      route: timerRoutes.change,
      id: foreign.timer.id,
      body: { enabled: false },
    },
    { route: timerRoutes.remove, id: foreign.timer.id },
    {
      route: ruleRoutes.change,
      id: foreign.rule.id,
      body: { enabled: false },
    },
    { route: ruleRoutes.remove, id: foreign.rule.id },
    {
      route: memberRoutes.changeRole,
      id: foreignMember.membershipId,
      body: { role: 'owner' },
    },
    { route: memberRoutes.remove, id: foreignMember.membershipId },
    { route: memberRoutes.resendInvitation, id: foreignInvitation.membershipId },
  ])('is rejected by $route.method $route.url', async ({ route, id, body }) => {
    await expect(own.owner.call(route, {
      params: { id },
      body,
    })).rejects.toMatchObject(NOT_FOUND);
  });

  it('matches no events as a deviceId filter', async () => {
    const { events } = await own.owner.call(eventRoutes.list, {
      query: { deviceId: foreignLampId },
    });
    expect(events).toEqual([]);
  });
});
