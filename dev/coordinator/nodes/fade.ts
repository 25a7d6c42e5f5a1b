import type { Fields, Unit } from './cluster';

type Command = (field: Fields) => void;

export type Fade = {
  /** A command that a bulb may acknowledge and yet ignore, because it is still fading. */
  always: (run: Command) => Command;
  /** The same, and ignored too by a lamp that is off, unless the cluster's "execute if off" option is set or overridden. */
  whileOn: (cluster: string, run: Command) => Command;
  stop: () => void;
};

const TENTH_MS = 100;
const BULBS_OWN_TIME = 0xFFFF;

export function createFade({ device, clock, memory, state }: Unit): Fade {
  let endsAt = 0;

  const always = (run: Command): Command => (field) => {
    if (device.model.fadeDeaf && clock.now() < endsAt)
      return;
    const tenths = field('transtime') === BULBS_OWN_TIME
      ? 0
      : field('transtime');
    endsAt = tenths && clock.now() + tenths * TENTH_MS;
    run(field);
  };

  return {
    always,
    stop() {
      endsAt = 0;
    },
    whileOn: (cluster, run) => (field) => {
      const options = field('optionsMask') & 1
        ? field('optionsOverride')
        : Number(memory.kept[`${cluster}.options`]);
      if (state().on || options & 1)
        always(run)(field);
    },
  };
}
