export const scenes = [
  { name: 'list-empty', screen: 'WorkLog', business: 'empty' },
  { name: 'list', screen: 'WorkLog' },
  { name: 'list-driver', screen: 'WorkLog', as: 'driver' },
  { name: 'form', screen: 'WorkLogForm' },
  {
    name: 'form-from-round',
    screen: 'WorkLogForm',
    as: 'driver',
    params: phone =>
      phone.first(
        "SELECT id AS listId FROM deliveryLists WHERE state = 'closed'",
      ),
  },
  {
    name: 'entry',
    screen: 'WorkLogForm',
    params: phone =>
      phone.first(
        'SELECT id AS workLogId FROM workLogs WHERE deliveryListId IS NOT NULL',
      ),
  },
];
