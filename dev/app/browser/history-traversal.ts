/**
 * `history.go` is asynchronous, and expo-router waits only 100 ms for it. On a busy page it then writes to the
 * wrong entry, and takes the late `popstate` for the browser's Back button. A phone has no such history.
 */
export function deferHistoryCallsDuringTraversal(): void {
  /** `null` unless a traversal is in progress. */
  let deferredCalls: (() => void)[] | null = null;

  function wrapMethod<Args extends unknown[]>(method: (...args: Args) => void) {
    return function callOrDefer(...args: Args): void {
      if (deferredCalls) deferredCalls.push(() => callOrDefer(...args));
      else method(...args);
    };
  }

  const traverseHistory = history.go.bind(history);
  history.pushState = wrapMethod(history.pushState.bind(history));
  history.replaceState = wrapMethod(history.replaceState.bind(history));
  history.go = wrapMethod((delta?: number) => {
    deferredCalls = [];
    traverseHistory(delta);
  });

  addEventListener('popstate', (event) => {
    const calls = deferredCalls ?? [];
    deferredCalls = null;
    // A deferred call means that the router has stopped waiting for this event.
    if (calls.length > 0) event.stopImmediatePropagation();
    for (const call of calls) call();
  });
}
