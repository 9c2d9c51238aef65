// The phone's time. It moves only when asked, so no check waits or races.
const drainPromises = () => new Promise((resolve) => setImmediate(resolve));

const createClock = (start) => {
  const tasks = new Set();
  let now = start;

  const nextBy = (limit) =>
    [...tasks]
      .filter(({ at, isHeld }) => at <= limit && !isHeld?.())
      .sort((a, b) => a.at - b.at)[0];

  /** Lets up to `ms` pass, and stops early once `isDone`. Says whether it is. */
  const pass = async (ms, isDone = () => false) => {
    const limit = now + ms;
    await drainPromises();
    while (!isDone()) {
      const task = nextBy(limit);
      now = Math.max(now, task?.at ?? limit);
      if (!task) return false;
      tasks.delete(task);
      task.run();
      await drainPromises();
    }
    return true;
  };

  return {
    now: () => now,
    pass,
    /** Only before anything has started. */
    set: (time) => (now = time),
    /** Gives a function that cancels. A held task runs late, once released. */
    after: (ms, run, isHeld) => {
      const task = { at: now + ms, run, isHeld };
      tasks.add(task);
      return () => tasks.delete(task);
    },
    cancelAll: () => tasks.clear(),
  };
};

module.exports = { createClock };
