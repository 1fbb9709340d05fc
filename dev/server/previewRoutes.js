import express from 'express';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { inProject } from '../paths.js';

const FONTS = JSON.parse(readFileSync(inProject('fonts.json'), 'utf8'));
const ICON = 'android/app/src/main/res/mipmap-xhdpi/ic_launcher.png';

const fontFace = name =>
  `@font-face { font-family: '${name}'; src: url('/fonts/${name}'); }`;

const sendFile = file => (_req, res) =>
  res.sendFile(file, { root: inProject(), maxAge: '1h' });

/** The pages around the app, and the files that a phone has in its package. */
export function previewRoutes({ regionDir, readBundle }) {
  const router = express.Router();

  router.use(express.static(inProject('dev/preview/public')));
  router.use('/map', express.static(path.join(regionDir, 'map')));
  router.use('/sql.js', express.static(inProject('node_modules/sql.js/dist')));
  router.get('/icon.png', sendFile(ICON));
  router.get('/app.js', async (_req, res) => {
    res.type('js').set('Cache-Control', 'no-store');
    res.end(await readBundle());
  });
  router.get('/fonts.css', (_req, res) => {
    res.type('css').send(Object.keys(FONTS).map(fontFace).join('\n'));
  });
  for (const [name, file] of Object.entries(FONTS)) {
    router.get(`/fonts/${name}`, sendFile(`node_modules/${file}`));
  }

  return router;
}
