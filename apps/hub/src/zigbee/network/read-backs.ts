import type { Cancel } from '@porchlight/domain/clock';
import type { Part } from '../mapping/part';
import type { Node } from '../nodes/node';
import type { Session } from './session';
import { MINUTE, SECOND } from '@porchlight/contract/limits';
import { every } from '@porchlight/domain/clock';
import { cannotReport } from '../nodes/configure';
import { requestField } from '../nodes/convert-change';
import { unlessRefused } from '../sending/failures';
import { inBackground } from './session';

type FieldName = keyof Part['fields'];

const LOOK: FieldName[] = ['color', 'white'];
const SWITCHED: FieldName[] = ['on', 'level', ...LOOK];
const EVERYTHING: FieldName[] = [
  ...SWITCHED,
  'watts',
  'meterKwh',
  'powerOn',
];

export type ReadBacks = {
  everything: (node: Node) => void;
  look: (node: Node) => void;
  /** A remote may have spoken to lamps directly, and some of them will not say so. */
  afterRemote: () => void;
};

export function startReadBacks(session: Session): ReadBacks {
  const { nodes, lifetime } = session;
  const due = new Map<Node, Set<FieldName>>();
  let cancelAfterRemote: Cancel | undefined;

  async function drain(node: Node, names: Set<FieldName>): Promise<void> {
    const device = inBackground(session, node);
    try {
      // A name that is asked for again meanwhile goes to the set's end, and is read again.
      for (const name of names) {
        names.delete(name);
        for (const part of node.parts) {
          const field = part.fields[name];
          if (field?.readable)
            await requestField({ node, part, device }, field).catch(unlessRefused);
        }
      }
    }
    catch {
      // It is doubted now, and so is read again when it is next heard.
    }
    due.delete(node);
  }

  function read(node: Node, wanted: FieldName[]): void {
    if (node.description.sleeps)
      return;
    const underWay = due.get(node);
    const names = underWay ?? new Set();
    wanted.forEach(name => names.add(name));
    due.set(node, names);
    if (!underWay)
      void drain(node, names);
  }

  function readSwitched(needsIt: (node: Node) => boolean): void {
    for (const node of nodes.values()) {
      if (needsIt(node))
        read(node, SWITCHED);
    }
  }

  // The hub hears nothing of a remote that is bound to one lamp alone.
  every(lifetime, MINUTE, () => readSwitched(node => cannotReport(node) && !session.traffic.doubts(node.device)));

  return {
    everything: node => read(node, EVERYTHING),
    look: node => read(node, LOOK),
    afterRemote() {
      cancelAfterRemote?.();
      // Some lamps agree to report and then never do.
      cancelAfterRemote = lifetime.after(SECOND, () => readSwitched(node => !node.device.meta.hasReported || cannotReport(node)));
    },
  };
}
