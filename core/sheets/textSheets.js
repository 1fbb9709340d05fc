// CSV, and the web pages that ERP systems save under the name .xls.
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { Problem } from '../Problem.js';

const countOf = (text, pattern) => text.match(pattern)?.length ?? 0;

// Exports write ="00123" or '00123 to stop Excel from dropping the zeros.
const withoutTextGuard = text => text.replace(/^="(.*)"$|^'(\d.*)$/, '$1$2');

function asHtml(text) {
  if (!/<\/table/i.test(text.slice(text.toLowerCase().lastIndexOf('<tr')))) {
    throw new Problem('imports.damaged');
  }
  return {
    // Excel shows a page's tables on one sheet; SheetJS would make a sheet of each.
    data: `<table>${text.replace(/<\/?table[^<>]*>|<\?xml/gi, '')}</table>`,
    rowCount: countOf(text, /<tr/gi),
    unescape: value =>
      withoutTextGuard(
        value.replace(/&#(x[\da-f]{1,5}|\d{1,6});/gi, (_, code) =>
          String.fromCodePoint(Number(`0${code}`)),
        ),
      ),
  };
}

function asDelimited(text) {
  return {
    data: text,
    isDelimited: true,
    rowCount: countOf(text, /\r\n?|\n/g) + 1,
    unescape(value, rowNumber) {
      // A quote that is never closed swallows the rows below it.
      if (/^".*[\r\n]/.test(value)) {
        throw new Problem('imports.openQuote', { row: rowNumber });
      }
      return withoutTextGuard(value.replace(/^ +"(.*)"$/, '$1'));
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
