import { Buffer } from 'node:buffer';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { createReassembler, splitMessage } from '../src/realtime/fragments';
import { inOrder } from '../src/realtime/in-order';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 50 };
const textArbitrary = fc.tuple(fc.string({ unit: 'binary' }), fc.nat(2000)).map(([text, count]) => text.repeat(count));

it('leaves 300 bytes of a notification for the adapter\'s header', () => {
  fc.assert(fc.property(fc.uuid(), textArbitrary, (messageId, text) => {
    for (const fragment of splitMessage(messageId, text))
      expect(Buffer.byteLength(JSON.stringify(fragment))).toBeLessThan(7700);
  }), PROPERTY_OPTIONS);
});

it('reassembles multi-byte messages whose fragments are shuffled together', () => {
  fc.assert(fc.property(fc.array(textArbitrary, { maxLength: 3 }), fc.gen(), (texts, generate) => {
    const fragments = texts.flatMap((text, index) => splitMessage(String(index), text));
    const delivered = [];
    generate(fc.shuffledSubarray, fragments, { minLength: fragments.length }).forEach(createReassembler(text => delivered.push(text)));
    expect(delivered.toSorted()).toEqual(texts.toSorted());
  }), PROPERTY_OPTIONS);
});

it('reports an envelope with a lost fragment as missed', () => {
  const [deliver, onMissed] = [
    vi.fn(),
    vi.fn(),
  ];
  const incoming = inOrder(deliver, onMissed);
  const fragments = [
    'first',
    'x'.repeat(20_000),
    'third',
  ].flatMap((content, index) => splitMessage(String(index), { from: 'peer', seq: index + 1, content }));

  fragments.filter(fragment => fragment.index !== 1).forEach(createReassembler(incoming.receive));
  incoming.skipGaps();
  incoming.skipGaps();

  expect(deliver.mock.calls.flat()).toEqual(['first', 'third']);
  expect(onMissed).toHaveBeenCalledOnce();
});
