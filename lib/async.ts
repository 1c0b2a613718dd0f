export async function rejectAfterTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`Operation exceeded timeoutMs=${timeoutMs}`)), timeoutMs);
  });
  try {
    return await Promise.race([promise, timeout]);
  } finally {
    clearTimeout(timer);
  }
}

export type RunExclusive = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs operations one at a time, in call order. */
export function createMutex(): RunExclusive {
  let lastResult: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = lastResult.then(operation, operation);
    lastResult = result;
    return result;
  };
}

export function logFailure(operationName: string, error: unknown): void {
  console.warn(`${operationName} failed`, error);
}

/** For work that has no caller to report to, and that a later launch or sync repeats. */
export function runInBackground(operationName: string, promise: Promise<unknown>): void {
  promise.catch((error: unknown) => logFailure(operationName, error));
}

/** Lets pending touches and renders run before a long loop continues. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
