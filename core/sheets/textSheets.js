// CSV, and the web pages that ERP systems save under the name .xls.
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { Problem } from '../Problem.js';

const countOf = (text, pattern) => text.match(pattern)?.length ?? 0;

// A page may leave out </td>, which SheetJS needs.
const withClosedCells = html =>
  /<\/td/i.test(html)
    ? html
    : html.replace(/<td[\s>].*?(?=<t[dr][\s>]|<\/tr|$)/gis, '$&</td>');

function asHtml(text) {
  if (!/<\/table/i.test(text.slice(text.toLowerCase().lastIndexOf('<tr')))) {
    throw new Problem('imports.damaged');
  }
  // Excel shows a page's tables on one sheet; SheetJS would make a sheet of each.
  const rows = text.replace(/<\/?table[^<>]*>|<\?xml/gi, '');
  return {
    data: `<table>${withClosedCells(rows)}</table>`,
    rowCount: countOf(text, /<tr/gi),
    unescape: value =>
      value.replace(/&#(x[\da-f]{1,5}|\d{1,6});/gi, (_, code) =>
        String.fromCodePoint(Number(`0${code}`)),
      ),
  };
}

function asDelimited(text) {
  return {
    // SheetJS would take a CSV with the title <발주서> for XML.
    data: text.replace(/^\s*<(?![?!a-z])/i, '\u00a0$&'),
    isDelimited: true,
    rowCount: countOf(text, /\r\n?|\n/g) + 1,
    unescape(value, rowNumber) {
      // A quote that is never closed swallows the rows below it.
      if (/^".*[\r\n]/.test(value)) {
        throw new Problem('imports.openQuote', { row: rowNumber });
      }
      return value.replace(/^ +"(.*)"$/, '$1');
    },
  };
}

/** The text to hand to SheetJS, how many rows it has and how its cells are escaped. */
export function prepareText(bytes) {
  const text = legacyHookDecode(bytes);
  if (text.includes('\ufffd')) {
    const isBinary = text.includes('\0') || text.startsWith('%PDF');
    throw new Problem(isBinary ? 'imports.notASheet' : 'imports.badEncoding');
  }
  const isHtml = /^\s*</.test(text) && /<t[dh][\s>]/i.test(text);
  return isHtml ? asHtml(text) : asDelimited(text);
}
