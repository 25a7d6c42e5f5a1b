import type { HubConfig, Place } from '@porchlight/contract/hub-config';
import type { HubContext } from '../context';
import type { Actions } from './actions';
import { HOUR, TIMINGS } from '@porchlight/contract/limits';
import { nextRun } from '@porchlight/domain/schedule';

// Moving the home shifts today's sunset a little, and that is still the same run.
const SAME_RUN = 12 * HOUR;

type Timer = HubConfig['timers'][number];

export function runTimers({ store, events, time, status }: HubContext, actions: Actions): void {
  const lastRuns = store.collection<{ run: number; since: string }>('timers');
  const planned = new Map<Timer, number | null>();
  let config: HubConfig | null = null;

  /** The earliest run that is still owed. */
  function plan(timer: Timer, place: Place, now: number): number | null {
    const run = nextRun(timer, place, Math.max(now - TIMINGS.timerGrace - 1, Math.min(Date.parse(timer.since), now)));
    const last = lastRuns.get(timer.id);
    const done = run !== null && last?.since === timer.since && Math.abs(run - last.run) < SAME_RUN;
    return done
      ? nextRun(timer, place, run)
      : run;
  }

  function fire(timer: Timer, run: number): void {
    const { id, kind, offsetMin, since } = timer;
    void actions.fire(actions.stepsOf(timer), {
      ...timer,
      cause: {
        type: 'timer',
        id,
        kind,
        time: timer.time,
        offsetMin,
      },
    });
    lastRuns.set(id, { run, since });
    planned.delete(timer);
  }

  events.on('tick', (now) => {
    if (!config || !time.trusted() || !status.radioReady)
      return;
    const due: [Timer, number][] = [];
    for (const timer of config.timers) {
      let run = planned.get(timer);
      if (run === undefined || (run !== null && now - run > TIMINGS.timerGrace))
        planned.set(timer, run = plan(timer, config.place, now));
      if (run !== null && run <= now)
        due.push([timer, run]);
    }
    // Late ones keep their order, so "on" at 19:00 and "off" at 19:02 leave the light off.
    due.sort(([, one], [, other]) => one - other).forEach(([timer, run]) => fire(timer, run));
  });
  events.on('jumped', () => planned.clear());
  events.on('config', (next) => {
    config = next;
    planned.clear();
    for (const id of lastRuns.keys()) {
      if (!next?.timers.some(timer => timer.id === id))
        lastRuns.delete(id);
    }
  });
}
