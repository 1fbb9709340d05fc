// An order's lines are [{productId, qty}], one a product.

const quantitiesOf = lines =>
  new Map(lines.map(line => [line.productId, line.qty]));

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
  const quantities = quantitiesOf(lines);
  return wanted.every(line => quantities.get(line.productId) === line.qty);
}

export const areSameLines = (lines, others) =>
  lines.length === others.length && hasLines(lines, others);

/** Those of `lines` whose product is on none of `others`. */
export function linesMissingFrom(others, lines) {
  const quantities = quantitiesOf(others);
  return lines.filter(line => !quantities.has(line.productId));
}

export const sharedProductCount = (lines, others) =>
  lines.length - linesMissingFrom(others, lines).length;

/** Each product whose quantity differs, as {productId, from, to}. */
export function changesBetween(before, after) {
  const from = quantitiesOf(before);
  const to = quantitiesOf(after);
  return [...new Set([...to.keys(), ...from.keys()])]
    .map(productId => ({
      productId,
      from: from.get(productId) ?? 0,
      to: to.get(productId) ?? 0,
    }))
    .filter(change => change.from !== change.to);
}

/** What `lines` want on top of `had`. */
export const linesBeyond = (had, lines) =>
  changesBetween(had, lines)
    .filter(({ from, to }) => to > from)
    .map(({ productId, from, to }) => ({ productId, qty: to - from }));
