export async function listInvites(api) {
  const { data } = await api.get('/invites');
  return data.invites;
}

export async function createInvite(api, fields) {
  const { data } = await api.post('/invites', fields);
  return data;
}

export async function withdrawInvite(api, invite) {
  await api.delete(`/invites/${invite.id}`);
}

export async function signOutOtherPhones(api) {
  await api.post('/auth/sign-out-others', {});
}

export async function deleteAccount(api) {
  await api.delete('/account');
}

export async function deleteBusiness(api, confirmation) {
  // Erasing years of records outlasts the usual time-out.
  await api.delete('/business', { data: { confirmation }, timeout: 0 });
}
