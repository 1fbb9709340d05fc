import { Problem } from '@dalguji/core/Problem.js';
import { createFiles } from '../../dev/standIns/files.js';
import { createMemoryDisk } from '../../dev/standIns/memoryDisk.js';
import { aPhoneBusiness } from '../../test/phone.js';
import { keepFile } from './keepFile.js';
import { uploadFiles } from './uploadFiles.js';

const PDF = { bytes: Uint8Array.of(1, 2, 3), type: 'application/pdf' };

let phone;
beforeEach(async () => {
  const { db } = await aPhoneBusiness();
  phone = {
    db,
    api: { post: jest.fn() },
    device: { files: createFiles(createMemoryDisk()) },
  };
});

const sentIds = () =>
  phone.api.post.mock.calls.map(([, , { params }]) => params.id);

test('a kept file is uploaded once', async () => {
  const id = await keepFile(phone, PDF);

  await uploadFiles(phone);
  await uploadFiles(phone);

  expect(sentIds()).toEqual([id]);
});

test('a file whose upload failed is sent again the next time', async () => {
  const id = await keepFile(phone, PDF);
  phone.api.post.mockRejectedValueOnce(new Problem('common.offline'));
  await expect(uploadFiles(phone)).rejects.toThrow('common.offline');

  await uploadFiles(phone);

  expect(sentIds()).toEqual([id, id]);
});

test('a file that the server refuses holds up no other', async () => {
  const ids = [await keepFile(phone, PDF), await keepFile(phone, PDF)];
  phone.api.post.mockRejectedValueOnce(new Problem('common.invalid'));

  await expect(uploadFiles(phone)).rejects.toThrow('common.invalid');

  expect(sentIds()).toEqual(ids);
});

test('a file is uploaded even after the system has cleared the original', async () => {
  const path = await phone.device.files.write('receipt.pdf', PDF.bytes);
  await keepFile(phone, { path, type: PDF.type });
  await phone.device.files.remove(path);

  await uploadFiles(phone);

  expect(new Uint8Array(phone.api.post.mock.calls[0][1])).toEqual(PDF.bytes);
});
