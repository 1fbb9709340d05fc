import { EVERYONE, OFFICE } from '@dalguji/core/roles.js';
import { CollectionsScreen, PayablesScreen } from './AccountsScreen.js';
import { PaymentFormScreen } from './PaymentFormScreen.js';
import { PaymentScreen } from './PaymentScreen.js';
import { StatementScreen } from './StatementScreen.js';

export const screens = [
  { name: 'Collections', component: CollectionsScreen, roles: OFFICE },
  { name: 'Payables', component: PayablesScreen, roles: OFFICE },
  { name: 'Statement', component: StatementScreen, roles: OFFICE },
  { name: 'PaymentForm', component: PaymentFormScreen, roles: EVERYONE },
  { name: 'Payment', component: PaymentScreen, roles: EVERYONE },
];
