import { RequestTimeoutError } from './errors';

/** Rejects when `result` has not settled within `timeoutMs`. The caller cancels the work behind it. */
export async function enforceTimeout<Value>(
  result: Promise<Value>,
  url: URL,
  timeoutMs: number,
): Promise<Value> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    const message = `Request to ${url.href} exceeds timeoutMs=${timeoutMs}`;
    timer = setTimeout(() => reject(new RequestTimeoutError(message)), timeoutMs);
  });
  try {
    return await Promise.race([result, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
