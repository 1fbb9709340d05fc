import { aClient, aProduct } from '../../../test/builders.js';

const scrollTo = (phone, text) =>
  phone.page
    .getByText(phone.worded(text))
    .evaluate(element => element.scrollIntoView());

export const scenes = [
  { name: 'owner', screen: 'Home' },
  { name: 'new-business', screen: 'Home', business: 'empty' },
  { name: 'trend', screen: 'Home', act: phone => phone.tap('Sales trend') },
  {
    name: 'to-do',
    screen: 'Home',
    as: 'clerk',
    act: phone => phone.tap('To do'),
  },
  {
    name: 'activity',
    screen: 'Home',
    act: phone => scrollTo(phone, 'Recent activity'),
  },
  { name: 'menu', screen: 'Home', act: phone => phone.tap('Menu') },
  { name: 'driver', screen: 'Home', as: 'driver' },
  { name: 'driver-empty', screen: 'Home', as: 'driver', business: 'empty' },
  {
    name: 'next-steps',
    screen: 'Home',
    business: 'empty',
    async act(phone) {
      await phone.perform('saveProducts', { products: [aProduct()] });
      await phone.perform('saveClients', { clients: [aClient()] });
    },
  },
];
