// npm run -s try:import -- SHEET CATALOG [KIND]
// Reads a sheet as the Import screen does, against a JSON file of
// {today, clients, products}, and prints what it would import.
import { fromQty } from '@dalguji/core/amounts.js';
import { dayOf } from '@dalguji/core/days.js';
import { groupOrders } from '@dalguji/core/imports/orders/groupOrders.js';
import { kinds } from '@dalguji/core/imports/kinds/index.js';
import {
  prepareCatalog,
  previewImport,
} from '@dalguji/core/imports/preview.js';
import { Problem } from '@dalguji/core/Problem.js';
import { unmetNeeds } from '@dalguji/core/sheets/header.js';
import { readGrid } from '@dalguji/core/sheets/readGrid.js';
import i18n from 'i18next';
import { readFileSync } from 'node:fs';

const ROWS_SHOWN = 10;

const readJson = path => JSON.parse(readFileSync(path, 'utf8'));

const stringsOf = area =>
  readJson(new URL(`../../src/i18n/en/${area}.json`, import.meta.url));

const t = await i18n.init({
  lng: 'en',
  resources: {
    en: {
      translation: {
        imports: stringsOf('imports'),
        common: stringsOf('common'),
      },
    },
  },
  interpolation: { escapeValue: false },
});

const wordsOf = ({ code, details }) =>
  t(code.replace('.', '.problems.'), { replace: details });

function refuse(message) {
  console.error(message);
  process.exit(1);
}

function catalogFrom(path, kind) {
  const {
    clients = [],
    products = [],
    today = dayOf(Date.now()),
  } = readJson(path);
  const withIds = records =>
    records.map(record => ({ id: record.code ?? record.name, ...record }));
  return prepareCatalog(kind, {
    today,
    clients: withIds(clients),
    products: withIds(products),
  });
}

/** What the column chooser would show. */
function chooserText({ grid, layout }, kind) {
  const asked = Object.values(kind.questions).map(question => question.fields);
  const missing = unmetNeeds([...kind.needs, ...asked], layout.columns);
  const fields = [
    ...new Set([...layout.disputed, ...missing.map(([field]) => field)]),
  ];
  return [
    t('imports.file.needsColumns'),
    t('imports.columns.missing', {
      fields: fields.map(field => t(`imports.fields.${field}`)).join(', '),
    }),
    t('imports.file.firstSheetOnly', { name: grid.sheetName }),
    ...grid.rows
      .slice(0, ROWS_SHOWN)
      .map(
        ({ number, cells }) =>
          `${number}: ${JSON.stringify(cells.map(cell => cell?.text ?? ''))}`,
      ),
  ].join('\n');
}

const QUESTIONS = {
  client: 'imports.file.askClient',
  date: 'imports.file.askDate',
};

const WHY_UNREAD = {
  refused: file => wordsOf(file.problem),
  needsColumns: chooserText,
  needsAnswers: ({ questions }) =>
    questions
      .filter(({ value }) => value === null)
      .map(
        ({ field }) =>
          `The sheet has no ${field} column. ${t(QUESTIONS[field])}`,
      )
      .join('\n'),
};

function resultOf(preview, kind, catalog) {
  const values = preview.ready.map(row => row.value);
  const errorRows = preview.toFix.map(row => row.number);
  if (kind !== kinds.orders) {
    const newId = () => 'new';
    return { errorRows, records: kind.recordsOf(values, { catalog, newId }) };
  }
  const lines = values.map(({ client, date, product, qty }) => [
    client.code,
    date,
    product.code,
    fromQty(qty),
  ]);
  return { orders: groupOrders(preview).length, errorRows, lines };
}

function tryImport(sheetPath, catalogPath, kind) {
  const catalog = catalogFrom(catalogPath, kind);
  const grid = readGrid(new Uint8Array(readFileSync(sheetPath)));
  const preview = previewImport(kind, [{ grid }], catalog);
  const [file] = preview.files;
  if (file.state !== 'read') {
    refuse(WHY_UNREAD[file.state](file, kind));
  }
  for (const { number, problem } of preview.toFix) {
    console.error(`Row ${number}: ${wordsOf(problem)}`);
  }
  console.log(JSON.stringify(resultOf(preview, kind, catalog)));
}

const [sheet, catalogFile, kindName = 'orders'] = process.argv.slice(2);
if (!catalogFile || !Object.hasOwn(kinds, kindName)) {
  refuse(
    `Usage: npm run -s try:import -- SHEET CATALOG [${Object.keys(kinds).join('|')}]`,
  );
}
try {
  tryImport(sheet, catalogFile, kinds[kindName]);
} catch (error) {
  if (!(error instanceof Problem) && !error.syscall) {
    throw error;
  }
  refuse(error.syscall ? error.message : wordsOf(error));
}
