/** Valhalla's bindings, or null where it ships no engine, as on Windows and Intel Macs. */
export async function loadValhalla() {
  try {
    return await import('@valhallajs/valhallajs');
  } catch {
    return null;
  }
}
