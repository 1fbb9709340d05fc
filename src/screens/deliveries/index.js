import { EVERYONE, OFFICE } from '@dalguji/core/roles.js';
import { DeliveriesScreen } from './DeliveriesScreen.js';
import { DeliveryListScreen } from './DeliveryListScreen.js';
import { ListBuilderScreen } from './ListBuilderScreen.js';
import { PlanDayScreen } from './PlanDayScreen.js';

export const screens = [
  { name: 'Deliveries', component: DeliveriesScreen, roles: EVERYONE },
  { name: 'DeliveryList', component: DeliveryListScreen, roles: EVERYONE },
  { name: 'ListBuilder', component: ListBuilderScreen, roles: OFFICE },
  { name: 'PlanDay', component: PlanDayScreen, roles: OFFICE },
];
