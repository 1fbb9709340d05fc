import { addDays } from '@dalguji/core/days.js';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Package from 'lucide-react-native/icons/package';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';

/** What is waiting for the office, most urgent first, and the clients whose usual order has not come. */
export function useToDos({ figures, waiting }, today) {
  const { attention } = useSyncStatus();
  const late = [];

  const tasks = [
    {
      name: 'attention',
      count: attention,
      icon: TriangleAlert,
      tone: 'error',
      opens: ['Attention'],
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
  ].filter(task => task.count > 0);

  return { tasks, late, count: tasks.length + late.length };
}
