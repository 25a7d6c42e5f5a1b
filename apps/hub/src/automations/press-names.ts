// What a button does when nobody has assigned it, by the names that zigbee-herdsman-converters gives to presses.
export type Gesture = 'on' | 'off' | 'toggle' | 'brighter' | 'dimmer' | 'warmer' | 'cooler';

const GESTURES: [Gesture, RegExp][] = [
  ['on', /^on(?:_press)?$/],
  ['off', /^off(?:_press)?$/],
  ['toggle', /^(?:toggle|single|short_release)$/],
  ['brighter', /^(?:brightness_(?:step_up|move_up|up_click|up_hold)|up_press|up_hold|rotate_right)$/],
  ['dimmer', /^(?:brightness_(?:step_down|move_down|down_click|down_hold)|down_press|down_hold|rotate_left)$/],
  // The steps are in mireds, so up is warmer.
  ['warmer', /^color_temperature_(?:step|move)_up$/],
  ['cooler', /^color_temperature_(?:step|move)_down$/],
];

/** Which of several like buttons it was: `1_single`, `button_2_single`, `on_3`, `off_l1`, `single_left`. */
const POSITION = /^(?:button_)?\d+_|_(?:l?\d+|left|right|center|top|bottom)$/;

export function gestureOf(press: string): Gesture | undefined {
  const bare = press.replace(POSITION, '');
  return GESTURES.find(([, names]) => names.test(press) || names.test(bare))?.[0];
}

/** The button is down, and stays down until the remote says something else. */
export function startsHold(press: string): boolean {
  return /hold|move_(?:up|down)|long_press/.test(press) && !/release|stop/.test(press);
}
