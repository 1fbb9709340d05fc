import { rowsOf } from './trade.js';

/** The backup calls of one owner. */
export function backupsOf(server, owner) {
  const api = () => server.as(owner);
  const make = async () => (await api().post('/backups').expect(201)).body;
  const download = async backup =>
    (await api().get(backup.fileRef).expect(200)).text;
  const upload = file =>
    api()
      .post('/backups/upload')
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

/** A backup file after `change` has been at its parsed contents. */
export function edited(file, change) {
  const contents = JSON.parse(file);
  change(contents);
  return JSON.stringify(contents);
}
