import { EVERYONE, OFFICE, OWNER } from '@dalguji/core/roles.js';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileCheck from 'lucide-react-native/icons/file-check';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Package from 'lucide-react-native/icons/package';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Printer from 'lucide-react-native/icons/printer';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';

const MENU = {
  deliveries: [
    { route: 'Orders', icon: ClipboardList, roles: OFFICE },
    { route: 'Deliveries', icon: Truck, roles: EVERYONE },
  ],
  catalog: [
    { route: 'Products', icon: Package, roles: OFFICE },
    { route: 'Clients', icon: Store, roles: OFFICE },
  ],
  books: [
    { route: 'Sales', icon: ReceiptText, roles: OFFICE },
    { route: 'Purchases', icon: PackagePlus, roles: OFFICE },
    { route: 'Collections', icon: HandCoins, roles: OFFICE },
    { route: 'Payables', icon: Wallet, roles: OFFICE },
    { route: 'TaxInvoices', icon: FileCheck, roles: OFFICE },
    { route: 'Calendar', icon: CalendarDays, roles: OFFICE },
    { route: 'Reports', icon: ChartColumn, roles: OFFICE },
  ],
  business: [
    { route: 'WorkLog', icon: NotebookPen, roles: EVERYONE },
    { route: 'Employees', icon: Users, roles: OWNER },
    { route: 'PrinterSettings', icon: Printer, roles: EVERYONE },
    { route: 'Settings', icon: Settings, roles: EVERYONE },
  ],
};

/** The menu's groups, with only what this role may open. */
export const menuFor = role =>
  Object.entries(MENU)
    .map(([group, items]) => ({
      group,
      items: items.filter(item => item.roles.includes(role)),
    }))
    .filter(({ items }) => items.length > 0);
