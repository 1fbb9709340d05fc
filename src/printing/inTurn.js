/** Returns `inTurn(job)`, which runs jobs one at a time, whether or not they fail. */
export function createTurns() {
  let last = Promise.resolve();
  return job => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}
