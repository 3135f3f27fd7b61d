/**
 * Returns a function that runs `task` once in a microtask, however often it is called before then.
 * Unlike timers, microtasks run on a locked Android phone.
 */
export function createCoalescedTask(task) {
  let isScheduled = false;
  return function scheduleTask() {
    if (isScheduled) return;
    isScheduled = true;
    Promise.resolve().then(() => {
      isScheduled = false;
      task();
    });
  };
}
