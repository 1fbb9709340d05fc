const LABELLED = /^([^:：]+)[:：] ?(.+)$/;

const labelOf = ({ text }) => text.replace(/[:：].*/, '');

/**
 * The values that a row names outside any table, as [{field, cell, column}]:
 * '납품일: 1월 8일' in one cell, or '거래처' with the name in the next.
 */
export function labelsIn({ cells }, meaningOf) {
  if (!cells.some(cell => cell && meaningOf(labelOf(cell)))) {
    return [];
  }
  const filled = cells.flatMap((cell, column) =>
    cell ? [{ cell, column }] : [],
  );
  return filled.flatMap(({ cell, column }, index) => {
    const [, label, value] = LABELLED.exec(cell.text) ?? [];
    const meaning = meaningOf(label ?? cell.text);
    const source = value
      ? { cell: { text: value }, column }
      : filled[index + 1];
    const isValue = source && !meaningOf(labelOf(source.cell));
    return meaning?.field && isValue ? [{ ...meaning, ...source }] : [];
  });
}
