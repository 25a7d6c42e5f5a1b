import type { Node } from '../nodes/node';
import type { Session } from './session';
import { configure, isConfigured } from '../nodes/configure';
import { remap } from '../nodes/node';
import { createAttemptLimiter } from './attempt-limiter';
import { inBackground } from './session';

/** Configures a node unless that is done or under way. Call it when the node has just been heard, and so is awake. */
export function createConfigurer(session: Session): (node: Node) => Promise<void> {
  const { coordinator, lifetime, log } = session;
  const runAttempt = createAttemptLimiter(lifetime);

  return async (node) => {
    if (isConfigured(node, coordinator))
      return;
    try {
      await runAttempt(node, async () => {
        await configure(node, inBackground(session, node), coordinator);
        remap(node);
      });
    }
    catch (err) {
      log.info({ err, ieee: node.description.ieee }, 'Could not configure a device; it is tried again when it is next heard');
    }
  };
}
