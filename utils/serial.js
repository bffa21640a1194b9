/** Returns a function that runs jobs one at a time, in order, whether or not earlier ones failed. */
export function createSerialQueue() {
  let last = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}
