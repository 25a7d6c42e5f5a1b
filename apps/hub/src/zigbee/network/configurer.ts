import type { Node } from '../nodes/node';
import type { Session } from './session';
import { HOUR } from '@porchlight/contract/limits';
import { configure, isConfigured } from '../nodes/configure';
import { remap } from '../nodes/node';
import { inBackground } from './session';

/** After this many failures a node gets one try an hour, which spares its battery. */
const EAGER_TRIES = 3;

/** Configures a node unless that is done or under way. Call it when the node has just been heard, and so is awake. */
export function createConfigurer(session: Session): (node: Node) => Promise<void> {
  const { coordinator, lifetime, log } = session;
  const held = new WeakSet<Node>();
  const failures = new WeakMap<Node, number>();

  return async (node) => {
    if (held.has(node) || isConfigured(node, coordinator))
      return;
    held.add(node);
    try {
      await configure(node, inBackground(session, node), coordinator);
      remap(node);
      failures.delete(node);
    }
    catch (err) {
      failures.set(node, (failures.get(node) ?? 0) + 1);
      log.info({ err, ieee: node.description.ieee }, 'Could not configure a device; it is tried again when it is next heard');
    }
    if ((failures.get(node) ?? 0) < EAGER_TRIES)
      held.delete(node);
    else
      lifetime.after(HOUR, () => held.delete(node));
  };
}
