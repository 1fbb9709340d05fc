import { kinds } from '@dalguji/core/imports/kinds/index.js';
import {
  indexAhead,
  prepareCatalog,
  previewImport,
} from '@dalguji/core/imports/preview.js';
import { Problem } from '@dalguji/core/Problem.js';
import { assertFileSize } from '@dalguji/core/sheets/limits.js';
import { useMemo, useState } from 'react';
import { importCatalog } from '../../db/queries/imports.js';
import { useDb } from '../../hooks/useDb.js';
import { useDevice } from '../../hooks/useDevice.js';
import { useToday } from '../../hooks/useToday.js';

/** Reading a sheet holds the JavaScript thread, so progress is given time to be drawn first. */
export const afterPaint = () =>
  new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));

async function openFile({ files, crashes }, { name, size, path }) {
  const file = { name: name.normalize('NFC'), fixes: {} };
  try {
    assertFileSize(size);
    const { readGrid } = await import('@dalguji/core/sheets/readGrid.js');
    return { ...file, grid: readGrid(await files.read(path)) };
  } catch (error) {
    if (error instanceof Problem) {
      return { ...file, problem: error };
    }
    crashes.report(error);
    return { ...file, problem: new Problem('imports.unreadable') };
  }
}

/** The picked files, what the user has said about them, and the preview that follows. */
export function useImportFiles(kindName) {
  const kind = kinds[kindName];
  const db = useDb();
  const device = useDevice();
  const today = useToday();
  const [files, setFiles] = useState([]);
  const [catalog, setCatalog] = useState(null);
  const [progress, setProgress] = useState(null);
  const preview = useMemo(
    () => (files.length > 0 ? previewImport(kind, files, catalog) : null),
    [kind, files, catalog],
  );

  async function loadCatalog() {
    const records = await db.read(reader =>
      importCatalog(reader, { kind: kindName }),
    );
    return indexAhead(prepareCatalog(kind, { ...records, today }));
  }

  async function pick() {
    const [picked, fresh] = await Promise.all([
      device.picker.pickFiles({ kind: 'sheet', multiple: true }),
      loadCatalog(),
    ]);
    const opened = [];
    for (const file of picked) {
      setProgress({
        name: file.name,
        done: opened.length,
        total: picked.length,
      });
      await afterPaint();
      opened.push(await openFile(device, file));
    }
    setCatalog(fresh);
    setFiles(earlier => [...earlier, ...opened]);
    setProgress(null);
  }

  const change = (index, changesTo) =>
    setFiles(all =>
      all.map((file, at) =>
        at === index ? { ...file, ...changesTo(file) } : file,
      ),
    );

  const answer = (index, key, value) =>
    change(index, ({ fixes }) => ({ fixes: { ...fixes, [key]: value } }));

  /** Answers with a client or a product, which may have been added a moment ago. */
  async function choose(index, key, id) {
    if (!catalog.clients.get(id) && !catalog.products.get(id)) {
      setCatalog(await loadCatalog());
    }
    answer(index, key, id);
  }

  return {
    kindName,
    kind,
    catalog,
    preview,
    progress,
    hasAnswers: files.some(
      file => file.layout || Object.keys(file.fixes).length > 0,
    ),
    pick,
    answer,
    choose,
    setLayout: (index, layout) =>
      change(index, () => ({ layout: { ...layout, isConfirmed: true } })),
    remove: index => setFiles(all => all.filter((_, at) => at !== index)),
    clear: () => setFiles([]),
  };
}
