/** Android runs connection attempts and scan starts one at a time. */
export const createOperationQueue = () => {
  const operations = [];
  return {
    /** Calls `operation` once all earlier operations are removed. */
    addOperation: operation => {
      operations.push(operation);
      if (operations.length === 1) {
        operation();
      }
    },
    removeOperation: operation => {
      const index = operations.indexOf(operation);
      if (index >= 0) {
        operations.splice(index, 1);
      }
      if (index === 0) {
        operations[0]?.();
      }
    },
  };
};
