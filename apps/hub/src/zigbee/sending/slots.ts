export type Claim = {
  /** A node gets one request at a time. */
  ieee: string;
  background: boolean;
};

export type Slots = {
  /** Runs the request in a slot, in this same tick if one is free. */
  run: <Result>(claim: Claim, request: () => Promise<Result>) => Promise<Result>;
};

type Lane = 'prompt' | 'background' | 'doubtful';
type Waiting = Claim & { start: (lane: Lane) => void };

/**
 * Shares out the requests that a stick can have under way. herdsman's own queue is first come, first served, so
 * nothing is handed to it until it can start. Background work and doubtful nodes never hold every slot.
 */
export function createSlots(count: number, isDoubtful: (ieee: string) => boolean): Slots {
  const limits = {
    prompt: count,
    doubtful: Math.ceil(count / 2),
    background: Math.ceil(count / 4),
  };
  const running = { prompt: 0, doubtful: 0, background: 0 };
  const busy = new Set<string>();
  const waiting: Waiting[] = [];

  function freeLane({ ieee, background }: Claim): Lane | undefined {
    if (busy.size >= count || busy.has(ieee))
      return undefined;
    const lane = isDoubtful(ieee)
      ? 'doubtful'
      : background ? 'background' : 'prompt';
    const leavesOne = lane === 'prompt' || running.doubtful + running.background < count - 1;
    return leavesOne && running[lane] < limits[lane]
      ? lane
      : undefined;
  }

  function startNext(): void {
    while (waiting.length > 0 && busy.size < count) {
      const next = waiting.find(claim => freeLane(claim) === 'prompt')
        ?? waiting.find(claim => !claim.background && freeLane(claim))
        ?? waiting.find(claim => freeLane(claim) === 'background')
        ?? waiting.find(freeLane);
      const lane = next && freeLane(next);
      if (!lane)
        return;
      waiting.splice(waiting.indexOf(next), 1);
      next.start(lane);
    }
  }

  async function occupy<Result>(ieee: string, lane: Lane, request: () => Promise<Result>): Promise<Result> {
    busy.add(ieee);
    running[lane]++;
    try {
      return await request();
    }
    finally {
      busy.delete(ieee);
      running[lane]--;
      startNext();
    }
  }

  return {
    run(claim, request) {
      const lane = freeLane(claim);
      return lane
        ? occupy(claim.ieee, lane, request)
        : new Promise(resolve => waiting.push({
            ...claim,
            start: given => resolve(occupy(claim.ieee, given, request)),
          }));
    },
  };
}
