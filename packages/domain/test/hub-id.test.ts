import { hubIdInput } from '@porchlight/contract/typed-input';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { hubIdOf } from '../src/hub-id';

describe('a hub ID', () => {
  it('has a fixed derivation, on which printed labels depend', () => {
    expect(hubIdOf('0'.repeat(64))).toBe('R3RTDPCZWGN2');
  });

  it('is unchanged by input normalisation', () => {
    fc.assert(fc.property(fc.stringMatching(/^[0-9a-f]{64}$/), (secret) => {
      expect(hubIdInput.parse(hubIdOf(secret))).toBe(hubIdOf(secret));
    }), { seed: 1 });
  });
});
