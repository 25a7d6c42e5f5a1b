// One change at a time to each device, in the order asked. Devices do not wait for each other.
import type { Cancel } from '@porchlight/domain/clock';
import type { HubContext } from '../context';
import type { Change } from '../radio';
import type { Device } from './registry';
import type { Origin } from './report';
import { SECOND, TIMINGS } from '@porchlight/contract/limits';
import { readingsAfter } from './changes';
import { isNews, report } from './report';

const SLOWEST_ANSWER = SECOND;

export type SendOptions = {
  origin: Origin;
  /** How many ms the change stays wanted. */
  within?: number;
  /** While it waits, the very next change of the same cluster takes its place, and it takes that one's outcome. */
  cluster?: string;
  /** Report what was set even if the hub believed it already, as the app is waiting to see it. */
  confirm?: boolean;
  background?: boolean;
};

type Job = SendOptions & {
  change: Change;
  /** In monotonic time. */
  deadline: number;
  waiters: ((done: boolean) => void)[];
  cancelExpiry?: Cancel;
  /** The device's state when the change was sent. */
  before?: Device['state'];
  answeredAt?: number;
};

export type Sender = ReturnType<typeof createSender>;

export function createSender(context: HubContext) {
  const { radio, clock, time, events, devices, status } = context;
  /** The first of a device's jobs is with the radio. */
  const queues = new Map<Device, Job[]>();
  const lastSent = new WeakMap<Device, Job>();
  const unansweredSince = new WeakMap<Device, number>();

  function takeIn(device: Device, job: Job): void {
    job.answeredAt = time.monotonic();
    unansweredSince.delete(device);
    for (const reading of readingsAfter(job.change)) {
      const attr = reading.attr as keyof Device['state'];
      const reportedMeanwhile = device.state[attr] !== job.before?.[attr];
      // A bulb may stop short of the white that it was sent, and say so before its answer is in.
      const settled = reportedMeanwhile && attr === 'ctKelvin' && isNews(device, reading);
      if (!settled && (device.state[attr] !== reading.value || (job.confirm && !reportedMeanwhile)))
        report(context, device, { reading, origin: job.origin });
    }
    events.emit('obeyed', device, job.change, job.origin);
  }

  function start(device: Device, job: Job): void {
    const within = job.deadline - time.monotonic();
    if (within <= 0)
      return finish(device, job, false);
    job.before = { ...device.state };
    lastSent.set(device, job);
    unansweredSince.set(device, unansweredSince.get(device) ?? time.monotonic());
    radio.send(device.address, job.change, { within, background: job.background }).then(() => {
      // An answer after the deadline comes too late for the outcome, but it is still the truth.
      if (!status.stopped && devices.byKey.get(device.key) === device)
        takeIn(device, job);
      finish(device, job, true);
    }, () => finish(device, job, false));
  }

  function settle(job: Job, done: boolean): void {
    job.cancelExpiry?.();
    job.waiters.forEach(resolve => resolve(done));
  }

  function finish(device: Device, job: Job, done: boolean): void {
    const queue = queues.get(device) ?? [];
    const place = queue.indexOf(job);
    if (place < 0)
      return;
    queue.splice(place, 1);
    settle(job, done);
    if (!queue[0]) {
      queues.delete(device);
      events.emit('idle', device);
    }
    else if (place === 0) {
      start(device, queue[0]);
    }
  }

  function abandon(device: Device): void {
    queues.get(device)?.forEach(job => settle(job, false));
    queues.delete(device);
  }

  function enqueue(device: Device, job: Job): void {
    const queue = queues.get(device) ?? [];
    const waiting = queue.length > 1
      ? queue.at(-1)
      : undefined;
    if (job.cluster && waiting?.cluster === job.cluster) {
      queue.pop();
      waiting.cancelExpiry?.();
      job.waiters = waiting.waiters.concat(job.waiters);
    }
    queues.set(device, queue);
    if (queue.push(job) === 1)
      start(device, job);
    if (queue.includes(job))
      job.cancelExpiry = clock.after(job.deadline - time.monotonic(), () => finish(device, job, false));
  }

  events.on('frame', device => unansweredSince.delete(device));
  events.on('forgotten', abandon);

  return {
    /** Resolves to whether the device answered in time. An idle device is sent its change before this returns. */
    send(device: Device, change: Change, options: SendOptions): Promise<boolean> {
      const deadline = time.monotonic() + (options.within ?? TIMINGS.commandLife);
      return new Promise(resolve => enqueue(device, {
        ...options,
        change,
        deadline,
        waiters: [resolve],
      }));
    },
    isBusy: (device: Device): boolean => queues.has(device),
    /** False for a device that is offline, or has left its last change unanswered for longer than a live one would. */
    answers(device: Device): boolean {
      return device.state.online === true && time.monotonic() - (unansweredSince.get(device) ?? Infinity) < SLOWEST_ANSWER;
    },
    lastSent: (device: Device): Readonly<Job> | undefined => lastSent.get(device),
    /** How the device will be once all that is on its way has arrived. */
    intended(device: Device): Pick<Device['state'], 'on' | 'level' | 'ctKelvin'> {
      return Object.assign({}, device.state, ...(queues.get(device) ?? []).map(job => job.change));
    },
    stop: (): void => [
      ...queues.keys(),
    ].forEach(abandon),
  };
}
