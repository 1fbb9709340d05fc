async function longestAway(phone) {
  return phone.first(
    `SELECT clientId FROM clientRhythms WHERE json_array_length(days) >= 6
     ORDER BY dueAround`,
  );
}

export const scenes = [
  { name: 'month', screen: 'Calendar' },
  {
    name: 'day',
    screen: 'Calendar',
    async act(phone) {
      await phone.tap('All');
      await phone.page.mouse.wheel(0, 460);
    },
  },
  { name: 'client', screen: 'Calendar', params: longestAway },
  { name: 'late', screen: 'Calendar', params: { tab: 'late' } },
];
