/** Four commands a second follow a finger closely, and leave the radio room for everything else. */
const SPACING = 250;

export type Job = {
  /** A waiting job gives way to the very next one of the same stream. Without a stream it is always sent. */
  stream: string | null;
  /** Settles when the next job may follow. */
  run: () => Promise<void>;
  replaced: () => void;
};

const lanes = new Map<string, Job[]>();

async function drain(name: string, waiting: Job[]): Promise<void> {
  for (let job = waiting.shift(); job; job = waiting.shift()) {
    await Promise.all([
      job.run(),
      job.stream !== null && new Promise(resolve => setTimeout(resolve, SPACING)),
    ]);
  }
  lanes.delete(name);
}

/** Runs a lane's jobs one at a time, because two requests under way together may reach the server in either order. */
export function enqueue(name: string, job: Job): void {
  const waiting = lanes.get(name);
  if (!waiting) {
    const opened = [job];
    lanes.set(name, opened);
    return void drain(name, opened);
  }
  if (job.stream !== null && waiting.at(-1)?.stream === job.stream)
    waiting.pop()?.replaced();
  waiting.push(job);
}
