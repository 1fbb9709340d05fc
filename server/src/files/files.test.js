import { anId } from '../../../test/builders.js';
import { onBothStores, outcomeOf } from '../../../test/server/sharedServer.js';
import { MAX_FILE_BYTES } from '../limits.js';

const PDF = Buffer.from('%PDF-1.7 영수증');

onBothStores(server => {
  const upload = (person, id, bytes = PDF, type = 'application/pdf') =>
    server.as(person).post('/files').query({ id }).type(type).send(bytes);
  const download = (person, id) => server.as(person).get(`/files/${id}`);

  test("the office reads a driver's upload as it was sent", async () => {
    const { clerk, driver } = await server.aTeam();
    const id = anId();
    await upload(driver, id);

    expect(await download(clerk, id)).toMatchObject({
      type: 'application/pdf',
      body: PDF,
    });
  });

  test('an upload whose reply was lost can be sent again', async () => {
    const owner = await server.anOwner();
    const id = anId();
    await upload(owner, id);

    expect(outcomeOf(await upload(owner, id))).toBe('201');
  });

  test('an upload with no id is given one', async () => {
    const owner = await server.anOwner();

    const { body } = await upload(owner);

    expect((await download(owner, body.id)).body).toEqual(PDF);
  });

  test('a file cannot be replaced', async () => {
    const { owner, driver } = await server.aTeam();
    const id = anId();
    await upload(owner, id);

    await upload(driver, id, Buffer.from('%PDF forged'));

    expect((await download(owner, id)).body).toEqual(PDF);
  });

  test('a web page is not a file that the server keeps', async () => {
    const reply = await upload(
      await server.anOwner(),
      anId(),
      '<script>',
      'text/html',
    );

    expect(outcomeOf(reply)).toBe('415 common.invalid');
  });

  test('a file over 10 MB is refused', async () => {
    const bytes = Buffer.alloc(MAX_FILE_BYTES + 1);

    const reply = await upload(await server.anOwner(), anId(), bytes);

    expect(outcomeOf(reply)).toBe('413 common.requestTooLarge');
  });
});
