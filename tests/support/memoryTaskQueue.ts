import type { Task } from '../../functions/src/jobs/taskQueue';

/** A `TaskQueue` that drops a repeated key, as Cloud Tasks does, and leaves running `tasks` to the caller. */
export function createMemoryTaskQueue() {
  const tasks: Task[] = [];
  const taskNames = new Set<string>();
  return {
    tasks,
    async enqueueTask(task: Task) {
      const taskName = `${task.functionName}/${task.key}`;
      if (!taskNames.has(taskName)) tasks.push(task);
      taskNames.add(taskName);
    },
  };
}
