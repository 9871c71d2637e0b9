/** Settles as `promise` does, or rejects after `timeoutMs`. The operation itself keeps running. */
export function applyTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  operationName: string,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`${operationName} exceeded timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
