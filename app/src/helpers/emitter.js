const rethrow = (error) =>
  setTimeout(() => {
    throw error;
  });

/** Listeners by name. One that throws reaches the crash reporter without stopping the others. */
export const createEmitter = () => {
  const listeners = new Map();
  return {
    on: (name, listener) => {
      if (!listeners.has(name)) listeners.set(name, new Set());
      listeners.get(name).add(listener);
      return () => void listeners.get(name).delete(listener);
    },
    emit: (name, ...values) => {
      for (const listener of [...(listeners.get(name) ?? [])]) {
        try {
          listener(...values);
        } catch (error) {
          rethrow(error);
        }
      }
    },
  };
};
