/** One line a product, where it first appears, with its quantities added up. */
export function mergeLines(lines) {
  const totals = new Map();
  for (const { productId, qty } of lines) {
    totals.set(productId, (totals.get(productId) ?? 0) + qty);
  }
  return [...totals].map(([productId, qty]) => ({ productId, qty }));
}

/** Whether `lines` has each of `wanted`, in the same quantity. */
export function hasLines(lines, wanted) {
  const quantities = new Map(lines.map(line => [line.productId, line.qty]));
  return wanted.every(line => quantities.get(line.productId) === line.qty);
}
