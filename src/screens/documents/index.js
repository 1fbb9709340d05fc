import { EVERYONE, OFFICE } from '@dalguji/core/roles.js';
import { DocumentScreen } from './detail/DocumentScreen.js';
import { DocumentFormScreen } from './form/DocumentFormScreen.js';
import { ReturnFormScreen } from './form/ReturnFormScreen.js';
import { PurchasesScreen, SalesScreen } from './list/DocumentListScreen.js';

export const screens = [
  { name: 'Sales', component: SalesScreen, roles: OFFICE },
  { name: 'Purchases', component: PurchasesScreen, roles: OFFICE },
  { name: 'DocumentForm', component: DocumentFormScreen, roles: OFFICE },
  { name: 'ReturnForm', component: ReturnFormScreen, roles: EVERYONE },
  { name: 'Document', component: DocumentScreen, roles: EVERYONE },
];
