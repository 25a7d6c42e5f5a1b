import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { inOrder } from '../src/realtime/in-order';

function receiveAll(sequenceNumbers) {
  const delivered = [];
  const onMissed = vi.fn();
  const receiver = inOrder(content => delivered.push(content), onMissed);
  for (const seq of sequenceNumbers)
    receiver.receive({ from: 'peer', seq, content: seq });
  return { delivered, onMissed, receiver };
}

it('delivers any permutation of envelopes in sequence order', () => {
  const later = [2, 3, 4, 5, 6, 7, 8, 9];
  fc.assert(fc.property(fc.shuffledSubarray(later, { minLength: later.length }), (shuffled) => {
    const { delivered, onMissed } = receiveAll([1, ...shuffled]);
    expect(delivered).toEqual([1, ...later]);
    expect(onMissed).not.toHaveBeenCalled();
  }), { seed: 1 });
});

it('waits one skipGaps interval for a missing envelope', () => {
  const { delivered, receiver } = receiveAll([1, 3]);
  receiver.skipGaps();
  expect(delivered).toEqual([1]);
});

it('reports a gap and delivers the rest after two skipGaps calls', () => {
  const { delivered, onMissed, receiver } = receiveAll([1, 3, 5]);
  receiver.skipGaps();
  receiver.skipGaps();
  expect(delivered).toEqual([1, 3, 5]);
  expect(onMissed).toHaveBeenCalledOnce();
});

it('reports a gap when the first envelope of a peer is not its first', () => {
  expect(receiveAll([4]).onMissed).toHaveBeenCalledOnce();
});
