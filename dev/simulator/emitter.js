export const createEmitter = () => {
  const subscriptions = new Set();
  return {
    /** Returns the function that removes `listener`. */
    subscribe: listener => {
      const subscription = {listener};
      subscriptions.add(subscription);
      return () => {
        subscriptions.delete(subscription);
      };
    },
    emit: (...values) => {
      for (const subscription of [...subscriptions]) {
        if (subscriptions.has(subscription)) {
          subscription.listener(...values);
        }
      }
    },
    getListenerCount: () => subscriptions.size,
    removeAllListeners: () => subscriptions.clear(),
  };
};
