import { OFFICE, OWNER } from '@dalguji/core/roles.js';
import { IssueTaxInvoiceScreen } from './IssueTaxInvoiceScreen.js';
import { TaxInvoiceScreen } from './TaxInvoiceScreen.js';
import { TaxInvoicesScreen } from './TaxInvoicesScreen.js';
import { TaxMonthEndScreen } from './TaxMonthEndScreen.js';

export const screens = [
  { name: 'TaxInvoices', component: TaxInvoicesScreen, roles: OFFICE },
  { name: 'TaxInvoice', component: TaxInvoiceScreen, roles: OFFICE },
  { name: 'IssueTaxInvoice', component: IssueTaxInvoiceScreen, roles: OWNER },
  { name: 'TaxMonthEnd', component: TaxMonthEndScreen, roles: OWNER },
];
