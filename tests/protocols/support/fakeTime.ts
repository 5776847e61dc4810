/** Advances fake time by `durationMs` and tells whether `promise` is still unsettled. */
export async function isPendingAfter(
  durationMs: number,
  promise: Promise<unknown>,
): Promise<boolean> {
  const onSettled = jest.fn();
  promise.then(onSettled, onSettled);
  await jest.advanceTimersByTimeAsync(durationMs);
  return onSettled.mock.calls.length === 0;
}

/** Advances fake time by `durationMs` and returns the result, so that a hang fails at once. */
export async function settleWithin<Result>(
  durationMs: number,
  promise: Promise<Result>,
): Promise<Result> {
  if (await isPendingAfter(durationMs, promise)) {
    throw new Error(`promise is still pending after durationMs ${durationMs}`);
  }
  return promise;
}
