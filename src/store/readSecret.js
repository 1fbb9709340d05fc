/** The JSON kept under a key, or null. A keychain can lose its key, say on a new phone. */
export async function readSecret({ keychain, crashes }, key) {
  try {
    return JSON.parse((await keychain.get(key)) ?? null);
  } catch (error) {
    crashes.report(error);
    return null;
  }
}
