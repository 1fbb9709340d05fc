export const pause = ms => new Promise(resolve => setTimeout(resolve, ms));

/** The promise, or a rejection after `ms`: Bluetooth calls can wait for ever. */
export async function within(ms, promise) {
  let timer;
  const timeout = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new Error(`No answer in ${ms} ms`)), ms);
  });
  try {
    return await Promise.race([promise, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
