import type { Functions } from 'firebase-admin/functions';
import { FUNCTION_GROUP, FUNCTIONS_REGION } from '../../../domain/install';
import { computeHash } from '../hash';

export interface Task {
  /** The name of a task function, without the group prefix. */
  functionName: string;
  /** Deterministic for the task's cause. The queue drops a second task with the same key. */
  key: string;
  payload: Record<string, unknown>;
  delaySeconds?: number;
  /** How long the queue waits for a response before it retries. Cloud Tasks defaults to 600. */
  dispatchDeadlineSeconds?: number;
}

export interface TaskQueue {
  enqueueTask(task: Task): Promise<void>;
}

function isDuplicateTaskError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'functions/task-already-exists';
}

export function createTaskQueue(functions: Functions): TaskQueue {
  return {
    async enqueueTask({ functionName, key, payload, delaySeconds, dispatchDeadlineSeconds }) {
      const queueName = `locations/${FUNCTIONS_REGION}/functions/${FUNCTION_GROUP}-${functionName}`;
      try {
        await functions.taskQueue(queueName).enqueue(payload, {
          // Cloud Tasks slows down when task ids share a prefix.
          id: computeHash(key),
          scheduleDelaySeconds: delaySeconds,
          dispatchDeadlineSeconds,
        });
      } catch (error) {
        if (!isDuplicateTaskError(error)) throw error;
      }
    },
  };
}
