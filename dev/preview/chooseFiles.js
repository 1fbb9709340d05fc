const ACCEPTED = {
  sheet: '.xlsx,.xlsm,.xls,.csv',
  backup: '.json',
  photo: 'image/jpeg,image/png',
};

const readFile = async file => ({
  name: file.name,
  type: file.type,
  bytes: new Uint8Array(await file.arrayBuffer()),
});

/** Opens the browser's file dialog. Gives no files when the user cancels. */
export async function chooseFiles({ kind, multiple = false }) {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: ACCEPTED[kind], multiple });
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Promise.all([...input.files].map(readFile));
}
