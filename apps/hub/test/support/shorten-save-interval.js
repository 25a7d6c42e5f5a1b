// Preloaded into a hub process, because zigbee-herdsman's 5-minute database save interval is not configurable.
const SAVE_INTERVAL = 300_000;
const originalSetInterval = globalThis.setInterval;

globalThis.setInterval = (callback, delay, ...args) => originalSetInterval(callback, delay === SAVE_INTERVAL
  ? 200
  : delay, ...args);
