/** A button without words is of no use to a screen reader, so it cannot be built. */
export function requireLabel(label) {
  if (!label) {
    throw new Error('A button needs a label.');
  }
}
