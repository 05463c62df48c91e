import pLimit from "p-limit";

// A queue for each key, which exists only while it has work.
export const createQueues = (concurrency) => {
  const queues = new Map();
  return {
    // Work that is running or waiting.
    sizeOf: (key) => queues.get(key)?.size ?? 0,
    run: (key, work) => {
      if (!queues.has(key)) queues.set(key, { limit: pLimit(concurrency), size: 0 });
      const queue = queues.get(key);
      queue.size += 1;
      return queue.limit(work).finally(() => {
        queue.size -= 1;
        if (queue.size === 0) queues.delete(key);
      });
    },
  };
};
