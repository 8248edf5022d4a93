/** Runs at most `size` tasks at once, in the order given. */
export const createLimiter = (size) => {
  const waiting = [];
  let running = 0;
  return async (task) => {
    if (running < size) running += 1;
    else await new Promise((resolve) => waiting.push(resolve));
    try {
      return await task();
    } finally {
      if (waiting.length) waiting.shift()();
      else running -= 1;
    }
  };
};
