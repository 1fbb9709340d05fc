import { screen } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp.js';

const hasRun = name => require.resolve(name) in require.cache;

test.each([
  ['SheetJS', 'xlsx'],
  ['the zip reader', 'fflate'],
  ['the PDF layouts', '@dalguji/core/paper/a4/page.js'],
  ['the PNG reader', 'upng-js'],
])('Home opens without loading %s', async (_, name) => {
  await renderApp();
  await screen.findAllByText('Orders');

  expect(hasRun('../App.js')).toBe(true);
  expect(hasRun(name)).toBe(false);
});
