export const scenes = [
  { name: 'owner', screen: 'Settings' },
  { name: 'driver', screen: 'Settings', as: 'driver' },
  { name: 'business', screen: 'BusinessDetails' },
  { name: 'about', screen: 'About' },
  { name: 'delete-account', screen: 'DeleteAccount' },
  {
    name: 'delete-business',
    screen: 'DeleteAccount',
    act: phone => phone.tap('Delete the business'),
  },
];
