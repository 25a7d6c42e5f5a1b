/** Settles as `promise` does, or resolves with `fallback` after `timeoutMs`. */
export function raceWithTimeout<Value, Fallback>(promise: Promise<Value>, timeoutMs: number, fallback: Fallback): Promise<Value | Fallback> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, timeoutMs, fallback);
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
