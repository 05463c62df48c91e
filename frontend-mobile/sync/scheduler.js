// Runs `round` one at a time. A round resolves to {delayMs, isFirm}: when the next is due, and
// whether nothing may bring that forward.
export const createScheduler = ({ round, timers, onBusy }) => {
  let isWanted = false;
  let isStopped = false;
  let isWaitingOut = false;
  let working = null;
  let timer;

  const runAfter = (delayMs) => {
    timers.clearTimeout(timer);
    timer = timers.setTimeout(() => {
      isWaitingOut = false;
      run();
    }, delayMs);
  };

  const work = async () => {
    timers.clearTimeout(timer);
    onBusy(true);
    let next;
    do {
      isWanted = false;
      next = await round();
      isWaitingOut = Boolean(next.isFirm);
    } while (isWanted && !isStopped && !isWaitingOut);
    working = null;
    if (!isStopped) runAfter(next.delayMs);
    onBusy(false);
  };

  // Says whether a round will start, now or straight after the present one.
  const run = () => {
    if (isStopped || isWaitingOut) return false;
    if (working) isWanted = true;
    else working = work();
    return true;
  };

  return {
    run,
    runSoon: (delayMs) => (working || isStopped || isWaitingOut ? run() : runAfter(delayMs)),
    // Long work checks this between its steps, and gives way.
    isInterrupted: () => isWanted || isStopped,
    stop: () => {
      isStopped = true;
      timers.clearTimeout(timer);
      return working;
    },
  };
};
