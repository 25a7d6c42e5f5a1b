import type { Models } from 'zigbee-herdsman';
import { Zcl } from 'zigbee-herdsman';

export type Pace = {
  /** Decides when a request starts, how long it waits for its answer and whether it is tried again. */
  request: <Result>(attempt: (timeout: number) => Promise<Result>) => Promise<Result>;
  /** Throws once it is too late to send. */
  check: () => void;
};

type Command = ReturnType<typeof Zcl.Utils.getClusterCommand>;

/** Makers' own clusters answer with all sorts of statuses to commands that they do carry out. */
const STRICT_CLUSTERS = new Set(['genOnOff', 'genLevelCtrl', 'lightingColorCtrl']);

/** herdsman's default, which it has already put into the options of a read or write. Any other value is a definition's own. */
const HERDSMAN_TIMEOUT_MS = 10_000;

/** A frame can still wait behind herdsman's own traffic to that device. Its parameters are read as it finally leaves. */
function perishable(command: Command, { check }: Pace): Command {
  return {
    ...command,
    get parameters() {
      check();
      return command.parameters;
    },
  };
}

function pacedEndpoint(endpoint: Models.Endpoint, device: Models.Device, pace: Pace): Models.Endpoint {
  // Every read, write and command of an endpoint ends in this method.
  const zclCommand = (...[cluster, command, payload, options, ...rest]: Parameters<Models.Endpoint['zclCommand']>): Promise<unknown> => {
    const strict = typeof cluster === 'string' && STRICT_CLUSTERS.has(cluster) && rest[2] === Zcl.FrameType.SPECIFIC;
    const sent = strict && typeof command !== 'object'
      ? perishable(Zcl.Utils.getClusterCommand(Zcl.Utils.getCluster(cluster, undefined, device.customClusters), command), pace)
      : command;
    const definitionTimeout = options?.timeout === HERDSMAN_TIMEOUT_MS
      ? undefined
      : options?.timeout;
    return pace.request(async (timeout) => {
      // herdsman's recovery holds a slot for some 20 s, and its queue for sleepers delivers hours later.
      const paced = {
        ...options,
        timeout: definitionTimeout ?? timeout,
        disableRecovery: true,
        sendPolicy: 'immediate' as const,
      };
      const answer = await endpoint.zclCommand(cluster, sent, payload, paced, ...rest);
      if (strict && answer?.payload.statusCode)
        throw new Zcl.StatusError(answer.payload.statusCode);
      return answer;
    });
  };
  return new Proxy(endpoint, {
    get(target, key) {
      switch (key) {
        case 'zclCommand':
          return zclCommand;
        case 'bind':
          return (...binding: Parameters<Models.Endpoint['bind']>) => pace.request(() => target.bind(...binding));
        case 'getDevice':
          return () => device;
        default:
          return Reflect.get(target, key);
      }
    },
  });
}

/** Converters choose their own endpoints and pass no sending options on, so they are handed this view of the device. */
export function pacedDevice(device: Models.Device, pace: Pace): Models.Device {
  const view: Models.Device = new Proxy(device, {
    get(target, key) {
      if (key === 'endpoints')
        return target.endpoints.map(endpoint => pacedEndpoint(endpoint, view, pace));
      if (key === 'getEndpoint') {
        return (id: number) => {
          const endpoint = target.getEndpoint(id);
          return endpoint && pacedEndpoint(endpoint, view, pace);
        };
      }
      // A device has private fields, which a proxy cannot reach.
      const member: unknown = Reflect.get(target, key);
      return typeof member === 'function' && key !== 'constructor'
        ? member.bind(target)
        : member;
    },
    set: (target, key, value) => Reflect.set(target, key, value),
  });
  return view;
}
