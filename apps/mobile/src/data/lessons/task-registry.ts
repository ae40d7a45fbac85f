import { observable } from '@legendapp/state';

interface Task {
  lessonId: string;
  name: string;
  controller: AbortController;
  result: Promise<void>;
}

/** The running network tasks of each lesson: at most one per name, each abortable. */
export function createTaskRegistry() {
  const tasks = new Set<Task>();
  const hasRunningTasks$ = observable(false);

  function findTasks(lessonId: string, name?: string): Task[] {
    return [...tasks].filter((task) => task.lessonId === lessonId && (!name || task.name === name));
  }

  /** Joins the running task of that `name`, if there is one, instead of calling `operation`. */
  function runTask(
    lessonId: string,
    name: string,
    operation: (signal: AbortSignal) => Promise<void>,
  ): Promise<void> {
    const [runningTask] = findTasks(lessonId, name);
    if (runningTask) return runningTask.result;

    const controller = new AbortController();
    const result = operation(controller.signal)
      .catch((error: unknown) => {
        if (!controller.signal.aborted) throw error;
      })
      .finally(() => {
        tasks.delete(task);
        hasRunningTasks$.set(tasks.size > 0);
      });
    const task: Task = { lessonId, name, controller, result };
    tasks.add(task);
    hasRunningTasks$.set(true);
    return result;
  }

  /** Aborts the task of that `name`, or all tasks of the lesson, and waits for them. They resolve. */
  async function abortTasks(lessonId: string, name?: string): Promise<void> {
    const matchingTasks = findTasks(lessonId, name);
    for (const task of matchingTasks) task.controller.abort();
    await Promise.allSettled(matchingTasks.map((task) => task.result));
  }

  return { hasRunningTasks$, runTask, abortTasks };
}

export type TaskRegistry = ReturnType<typeof createTaskRegistry>;
