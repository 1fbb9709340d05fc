import { text } from 'node:stream/consumers';
import { fileText, pageOf } from '../../server/src/backups/format.js';
import { rowsOf } from './trade.js';

/** The backup calls of one owner. */
export function backupsOf(server, owner) {
  const api = () => server.as(owner);
  const make = async () => (await api().post('/backups').expect(201)).body;
  const download = async backup =>
    (await api().get(backup.fileRef).expect(200)).text;
  const upload = file =>
    api()
      .post('/backups')
      .type('application/octet-stream')
      .send(Buffer.from(file));

  async function restore(backup, typed) {
    const [{ name }] = await rowsOf(server, owner, 'business');
    return api()
      .post(`${backup.fileRef}/restore`)
      .send({ confirmation: typed ?? name });
  }

  return {
    make,
    download,
    upload,
    restore,
    list: async () => (await api().get('/backups')).body.backups,
    saveFile: async () => download(await make()),

    /** The reply of the step that refused the file, or of the restore. */
    async restoreFile(file) {
      const reply = await upload(file);
      return reply.ok ? restore(reply.body) : reply;
    },
  };
}

/** The file with other records, and a checksum that vouches for them. */
export function withRecords(file, change) {
  const { records, checksum, ...header } = JSON.parse(file);
  const pages = Object.entries(change(records)).map(([collection, rows]) =>
    pageOf(collection, rows),
  );
  return text(fileText(header, pages));
}
