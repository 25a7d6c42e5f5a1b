// The frames behind each remote's buttons.
import type { Kind } from '../../house/models';
import type { Bytes } from '../stick/bytes';
import type { Utterance } from './cluster';
import { Zcl } from 'zigbee-herdsman';
import { u16 } from '../stick/bytes';
import { Control } from './zcl';

const SCENES = Zcl.Clusters.genScenes.ID;
const ON_OFF = Zcl.Clusters.genOnOff.ID;
const LEVEL = Zcl.Clusters.genLevelCtrl.ID;
const HUE_BUTTONS = 0xFC00;

const OnOff = {
  off: 0x00,
  on: 0x01,
  toggle: 0x02,
  offWithEffect: 0x40,
};
const Level = {
  move: 0x01,
  step: 0x02,
  stop: 0x03,
  moveWithOnOff: 0x05,
  stepWithOnOff: 0x06,
  stopWithOnOff: 0x07,
};
const IKEA_ARROW = 0x07;
const [UP, DOWN] = [0, 1];
const HueButton = { on: 1, up: 2, down: 3, off: 4 };
const HueGesture = {
  press: 0,
  hold: 1,
  release: 2,
  holdRelease: 3,
};

function standard(cluster: number, command: number, body?: Bytes): Utterance {
  return {
    cluster,
    command,
    body,
    control: Control.clientCommand,
    via: cluster,
  };
}

/** IKEA's remotes send everything to wherever on/off is bound. */
function ikea(cluster: number, command: number, body?: Bytes): Utterance[] {
  const manufacturer = cluster === SCENES
    ? Zcl.ManufacturerCode.IKEA_OF_SWEDEN
    : undefined;
  return [
    {
      ...standard(cluster, command, body),
      manufacturer,
      via: ON_OFF,
    },
  ];
}

function hue(button: number, gesture: number): Utterance {
  const { ENUM8, UINT16 } = Zcl.DataType;
  return {
    cluster: HUE_BUTTONS,
    via: HUE_BUTTONS,
    control: Control.serverCommand,
    manufacturer: Zcl.ManufacturerCode.SIGNIFY_NETHERLANDS_B_V,
    command: 0x00,
    body: [
      u16(button),
      0,
      ENUM8,
      gesture,
      UINT16,
      u16(gesture === HueGesture.press
        ? 0
        : 8),
    ],
  };
}

/** One tap on a Hue dimmer is three frames: a standard command for bulbs, and the button's way down and up. */
function hueTap(button: number, forBulbs: Utterance): Utterance[] {
  return [
    forBulbs,
    hue(button, HueGesture.press),
    hue(button, HueGesture.release),
  ];
}

const PRESSES: Partial<Record<Kind, Record<string, Utterance[]>>> = {
  remote: {
    on: ikea(ON_OFF, OnOff.on),
    off: ikea(ON_OFF, OnOff.off),
    brightness_move_up: ikea(LEVEL, Level.moveWithOnOff, [UP, 83]),
    brightness_move_down: ikea(LEVEL, Level.move, [DOWN, 83, 0, 0]),
    brightness_stop: ikea(LEVEL, Level.stopWithOnOff),
  },
  toggleRemote: {
    toggle: ikea(ON_OFF, OnOff.toggle),
    brightness_up_click: ikea(LEVEL, Level.stepWithOnOff, [
      UP,
      43,
      u16(5),
    ]),
    brightness_down_click: ikea(LEVEL, Level.step, [
      DOWN,
      43,
      u16(5),
      0,
      0,
    ]),
    arrow_left_click: ikea(SCENES, IKEA_ARROW, [
      u16(257, 13),
    ]),
    arrow_right_click: ikea(SCENES, IKEA_ARROW, [
      u16(256, 13),
    ]),
  },
  hueRemote: {
    on_press: hueTap(HueButton.on, standard(ON_OFF, OnOff.on)),
    off_press: hueTap(HueButton.off, standard(ON_OFF, OnOff.offWithEffect, [0, 0])),
    up_press: hueTap(HueButton.up, standard(LEVEL, Level.step, [
      UP,
      30,
      u16(9),
    ])),
    down_press: hueTap(HueButton.down, standard(LEVEL, Level.step, [
      DOWN,
      30,
      u16(9),
    ])),
    up_hold: [
      standard(LEVEL, Level.step, [
        UP,
        56,
        u16(9),
      ]),
      hue(HueButton.up, HueGesture.hold),
    ],
    down_hold: [
      standard(LEVEL, Level.step, [
        DOWN,
        56,
        u16(9),
      ]),
      hue(HueButton.down, HueGesture.hold),
    ],
    up_hold_release: [
      standard(LEVEL, Level.stop),
      hue(HueButton.up, HueGesture.holdRelease),
    ],
    down_hold_release: [
      standard(LEVEL, Level.stop),
      hue(HueButton.down, HueGesture.holdRelease),
    ],
  },
};

/** None, for a button that the remote does not have. */
export function framesOfPress(kind: Kind, action: string): Utterance[] {
  return Object.entries(PRESSES[kind] ?? {}).find(([name]) => name === action)?.[1] ?? [];
}

/** A remote serves the clusters that it notifies from, and is a client of those that it commands. */
export function remoteClusterIds(kind: Kind): { inputs: number[]; outputs: number[] } {
  const frames = Object.values(PRESSES[kind] ?? {}).flat();
  const clustersOf = (control: number): number[] => [
    ...new Set(frames.filter(frame => frame.control === control).map(({ cluster }) => cluster)),
  ];
  return {
    inputs: clustersOf(Control.serverCommand),
    outputs: clustersOf(Control.clientCommand),
  };
}
