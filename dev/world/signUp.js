// The steps of signing up, on a phone that is set to English.

export async function askForCode(phone, email) {
  await phone.fill('E-mail', email);
  await phone.tap('Send code');
  await phone.see('Enter the code');
}

export async function proveEmail(phone, world, email) {
  await askForCode(phone, email);
  await phone.fill('Code', await world.codeFor(email));
}

export async function createBusiness(phone) {
  await phone.tap('Create a business');
  await phone.fill('Business name', '새봄유통');
  await phone.fill('Registration number', '901-81-00018');
  await phone.fill('Representative', '박순자');
  await phone.fill('Address', '가람시 중구 시장로 12');
  await phone.tap('Create business');
  await phone.see("Today's sales");
}
