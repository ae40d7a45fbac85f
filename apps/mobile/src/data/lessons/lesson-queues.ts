import pLimit, { type LimitFunction } from 'p-limit';

/** Serializes the storage operations of each lesson. */
export function createLessonQueues() {
  const queues = new Map<string, LimitFunction>();

  /** Runs the operations of one lesson one at a time, in call order. Not reentrant. */
  function runExclusive<Result>(lessonId: string, operation: () => Promise<Result>): Promise<Result> {
    const queue = queues.get(lessonId) ?? pLimit(1);
    queues.set(lessonId, queue);
    return queue(operation);
  }

  /** Resolves once the lesson's queue is acquired, and holds it until `released` resolves. */
  function acquireQueue(lessonId: string, released: Promise<void>): Promise<void> {
    const acquisition = Promise.withResolvers<void>();
    void runExclusive(lessonId, () => {
      acquisition.resolve();
      return released;
    });
    return acquisition.promise;
  }

  async function runExclusiveForAll(lessonIds: string[], operation: () => Promise<void>): Promise<void> {
    const release = Promise.withResolvers<void>();
    await Promise.all(lessonIds.map((lessonId) => acquireQueue(lessonId, release.promise)));
    await operation().finally(release.resolve);
  }

  return { runExclusive, runExclusiveForAll };
}
