import { formatNumber } from '../amounts.js';
import { Problem } from '../Problem.js';
import { signatureOf } from '../sheets/header.js';
import { MAX_ROWS_AT_ONCE } from '../sheets/limits.js';
import { Finder } from './Finder.js';
import { aliasKey } from './identify.js';
import { readFile } from './readFile.js';

/**
 * What sheets of one kind are read against. It keeps its indexes, so make it
 * once and hand it to every preview of the same catalogue.
 */
export function prepareCatalog(kind, { clients, products, today, ...rest }) {
  const { aliases = [], layouts = [], openedIds = [] } = rest;
  const isListed = record => !record.archived;
  const isUsableClient = client =>
    isListed(client) && !(kind.isForCustomers && client.type === 'supplier');
  return {
    today,
    clients: new Finder(clients, isUsableClient),
    products: new Finder(products, isListed),
    aliases: new Map(
      aliases.map(row => [aliasKey(row.clientId, row.alias), row.productId]),
    ),
    layouts,
    openedIds: new Set(openedIds),
  };
}

/** Builds the indexes that nearly every sheet needs, for while the user is still picking one. */
export function indexAhead(catalog) {
  for (const finder of [catalog.clients, catalog.products]) {
    finder.index('code');
    finder.index('name');
  }
  return catalog;
}

const tooManyAtOnce = () =>
  new Problem('imports.tooManyAtOnce', { max: formatNumber(MAX_ROWS_AT_ONCE) });

/**
 * What importing these files would do. Nothing is written: the same files with
 * more fixes give the next preview. Each of the `ready` and `toFix` rows has the
 * `fileIndex` that it came from.
 */
export function previewImport(kind, files, catalog) {
  const known = { ...catalog, seen: new Map() };
  let rowCount = 0;
  const read = files.map(file => {
    const result = readFile(file, kind, known);
    rowCount += result.rows.length;
    return rowCount > MAX_ROWS_AT_ONCE
      ? readFile({ ...file, problem: tooManyAtOnce() }, kind, known)
      : result;
  });
  const rows = read.flatMap((file, fileIndex) =>
    file.rows.map(row => ({ fileIndex, ...row })),
  );
  return {
    files: read,
    ready: rows.filter(row => !row.problem),
    toFix: rows.filter(row => row.problem),
  };
}

/** The clients' own names for products that the user has explained in this preview. */
export function newAliases({ ready }) {
  const explained = ready
    .map(row => row.value)
    .filter(({ ownName }) => ownName?.isNew)
    .map(({ client, product, ownName }) => [
      ownName.key,
      { clientId: client.id, alias: ownName.alias, productId: product.id },
    ]);
  return [...new Map(explained).values()];
}

/** The columns that the user has pointed out in this preview, by their header. */
export function newLayouts({ files }, { layouts: remembered }) {
  return files.flatMap(({ grid, layout }) => {
    const isNew =
      layout?.isConfirmed &&
      !remembered.some(known => known.columns === layout.columns);
    const header =
      isNew && grid.rows.find(row => row.number === layout.headerRow);
    return header
      ? [{ header: signatureOf(header), columns: layout.columns }]
      : [];
  });
}
