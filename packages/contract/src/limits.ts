export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const LIMITS = {
  devicesPerHub: 100,
  roomsPerHome: 50,
  scenesPerHome: 50,
  automationsPerHome: 100,
  membersPerHome: 10,
  buttonsPerRemote: 40,
  nameLength: 30,
  passwordMin: 8,
  passwordMax: 128,
  sunOffsetMin: 120,
  noMotionMin: 60,
  offAfterMin: 24 * 60,
  entriesPerBatch: 500,
  requestBytes: 256 * 1024,
  socketMessageBytes: 1024 * 1024,
} as const;

export const KELVIN = { min: 2200, max: 6500 } as const;

export const LOW_BATTERY_PERCENT = 15;

/** In milliseconds. */
export const TIMINGS = {
  rollback: 5 * SECOND,
  commandLife: 10 * SECOND,
  heartbeat: 30 * SECOND,
  hubSilence: 90 * SECOND,
  deviceSilence: 30 * MINUTE,
  batteryTrust: 25 * HOUR,
  pairing: 180 * SECOND,
  alertRepeat: 60 * SECOND,
  naturalLight: 10 * MINUTE,
  timerGrace: 5 * MINUTE,
  history: 30 * DAY,
} as const;
