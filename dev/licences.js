// Writes the list that Settings shows. Run `npm run licences` after adding a library.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const LIST = 'src/screens/settings/licences.json';

// These come from the server's packages, but ship inside the app's map page.
const MAP_LIBRARIES = ['leaflet', 'protomaps-leaflet'];

// Packages whose manifest does not name the licence in their LICENSE file.
const UNNAMED_LICENCES = { '@mapbox/polyline': 'BSD-3-Clause' };

const MAP_DATA = {
  name: 'OpenStreetMap',
  licence: 'ODbL-1.0',
  copyright: '© OpenStreetMap contributors',
  url: 'https://www.openstreetmap.org/copyright',
};

const COPYRIGHT_LINE = /^\W*Copyright (?:\(c\),? |© |(?=\d))([^<\r\n]+)/im;

const manifestIn = folder =>
  JSON.parse(readFileSync(`${folder}/package.json`, 'utf8'));

function copyrightIn(folder) {
  const file = readdirSync(folder).find(name => /^licen[sc]e/i.test(name));
  const text = file ? readFileSync(`${folder}/${file}`, 'utf8') : '';
  const [, holder] = text.match(COPYRIGHT_LINE) ?? [];
  return holder && `© ${holder.trim()}`;
}

function describe(dependency) {
  const folder = `node_modules/${dependency}`;
  const { name, license } = manifestIn(folder);
  return {
    name,
    licence: license ?? UNNAMED_LICENCES[name],
    copyright: copyrightIn(folder),
    url: `https://www.npmjs.com/package/${name}`,
  };
}

const dependencies = ['.', 'core']
  .flatMap(folder => Object.keys(manifestIn(folder).dependencies))
  .filter(name => !name.startsWith('@dalguji/'));
const libraries = [...new Set([...dependencies, ...MAP_LIBRARIES])].sort();

writeFileSync(
  LIST,
  `${JSON.stringify([MAP_DATA, ...libraries.map(describe)], null, 2)}\n`,
);
