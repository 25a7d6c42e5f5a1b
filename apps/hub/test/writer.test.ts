import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { openStore } from '../src/store/open-store';

let store;
let onFlushed;

function changeEvery10Ms(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 10) {
    store.own.set('lastTime', elapsedMs);
    vi.advanceTimersByTime(10);
  }
}

beforeEach(() => {
  vi.useFakeTimers();
  store = openStore(':memory:');
  onFlushed = vi.fn();
  store.events.on('flushed', onFlushed);
});

afterEach(() => {
  store.close();
  vi.useRealTimers();
});

it('commits a short burst of changes once, after it ends', () => {
  changeEvery10Ms(60);
  expect(onFlushed).not.toHaveBeenCalled();
  vi.advanceTimersByTime(10);
  expect(onFlushed).toHaveBeenCalledOnce();
});

it('commits within 100 ms while changes continue', () => {
  changeEvery10Ms(100);
  expect(onFlushed).toHaveBeenCalledOnce();
});
