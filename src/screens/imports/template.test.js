import { kinds } from '@dalguji/core/imports/kinds/index.js';
import { CATALOG, listed, previewOf } from '../../../test/sheets.js';
import { i18n } from '../../i18n/index.js';
import { templateSheets } from './template.js';

const catalog = {
  clients: [listed('101', '가나식당')],
  products: [listed('1001', '쌀 20kg', { unit: '포' })],
};

describe.each(['ko', 'en'])('in %s', language => {
  beforeAll(() => i18n.changeLanguage(language));

  test.each(Object.keys(kinds))(
    'every column of the template for %s is read back',
    kind => {
      const [, { rows }] = templateSheets(kind, CATALOG.today);

      const { files, ready } = previewOf(rows, { kind, catalog });

      expect(Object.keys(files[0].layout.columns)).toHaveLength(rows[0].length);
      expect(ready).toHaveLength(1);
    },
  );
});
