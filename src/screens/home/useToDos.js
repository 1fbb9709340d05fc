import { addDays } from '@dalguji/core/days.js';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileCheck from 'lucide-react-native/icons/file-check';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Package from 'lucide-react-native/icons/package';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import { lateClients } from '../../db/queries/rhythms.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';

const LATE_CLIENTS_SHOWN = 3;

/** What is waiting for the office, most urgent first, and the clients whose usual order has not come. */
export function useToDos(home, today) {
  const { figures, waiting, leftOpen, monthEndDue, unfiled } = home;
  const { attention } = useSyncStatus();
  const { data: late = [] } = useQuery(lateClients, {
    today,
    limit: LATE_CLIENTS_SHOWN,
  });

  const tasks = [
    {
      name: 'attention',
      count: attention,
      icon: TriangleAlert,
      tone: 'error',
      opens: ['Attention'],
    },
    {
      name: 'leftOpen',
      count: leftOpen?.count,
      icon: Truck,
      tone: 'error',
      opens: ['Deliveries', { date: leftOpen?.date }],
    },
    {
      name: 'noDriver',
      count: waiting.noDriver,
      icon: Truck,
      opens: ['Deliveries', { date: today }],
    },
    {
      name: 'unconfirmed',
      count: waiting.unconfirmed,
      icon: ClipboardList,
      opens: ['Orders', { date: waiting.firstUnconfirmedDay }],
    },
    {
      name: 'noDriverTomorrow',
      count: waiting.noDriverTomorrow,
      icon: Truck,
      tone: 'active',
      opens: ['Deliveries', { date: addDays(today, 1) }],
    },
    {
      name: 'lowStock',
      count: figures.lowStockCount,
      icon: Package,
      opens: ['Products', { lowStock: true }],
    },
    {
      name: 'overdue',
      count: figures.overdue,
      icon: HandCoins,
      tone: 'error',
      opens: ['Collections', { tab: 'overdue' }],
    },
    {
      name: 'monthEnd',
      count: monthEndDue ? 1 : 0,
      icon: FileCheck,
      opens: ['TaxMonthEnd'],
    },
    {
      name: 'unfiled',
      count: unfiled.count,
      icon: FileCheck,
      tone: 'active',
      opens: ['TaxInvoices'],
    },
  ].filter(task => task.count > 0);

  return { tasks, late, count: tasks.length + late.length };
}
