import { LRUCache } from 'lru-cache';

export type Envelope<Content> = { from: string; seq: number; content: Content };

/** A starting sender repeats an empty envelope with this `seq`, so that receivers expect `seq` 1 even if 2 overtakes it. */
export const ANNOUNCEMENT_SEQ = 0;

type Peer<Content> = { next: number; early: Map<number, Content>; waitingFor?: number };

/** Notifications overtake each other, and are lost while a connection is down. This restores their order and tells of gaps. */
export function inOrder<Content>(deliver: (content: Content) => void, missed: () => void) {
  const peers = new LRUCache<string, Peer<Content>>({ max: 1000 });

  function drain(peer: Peer<Content>): void {
    for (let content = peer.early.get(peer.next); content !== undefined; content = peer.early.get(peer.next)) {
      peer.early.delete(peer.next++);
      deliver(content);
    }
  }

  return {
    /** A sender numbers from 1. */
    receive({ from, seq, content }: Envelope<Content>): void {
      const known = peers.get(from);
      const peer = known ?? {
        next: Math.max(seq, 1),
        early: new Map(),
      };
      peers.set(from, peer);
      if (seq === ANNOUNCEMENT_SEQ)
        return;
      if (known
        ? seq < peer.next
        : seq > 1) {
        missed();
      }
      if (seq >= peer.next)
        peer.early.set(seq, content);
      drain(peer);
    },
    /** Gives up on what was already overdue at the last call. */
    skipGaps(): void {
      for (const peer of peers.values()) {
        if (peer.early.size > 0 && peer.waitingFor === peer.next) {
          missed();
          while (peer.early.size > 0) {
            peer.next = Math.min(...peer.early.keys());
            drain(peer);
          }
        }
        peer.waitingFor = peer.early.size > 0
          ? peer.next
          : undefined;
      }
    },
  };
}
