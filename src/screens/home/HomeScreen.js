import { useToday } from '../../hooks/useToday.js';
import { useUser } from '../../hooks/useUser.js';
import { DriverHome } from './DriverHome.js';
import { OfficeHome } from './OfficeHome.js';

export function HomeScreen() {
  const { id, role } = useUser();
  const Home = role === 'driver' ? DriverHome : OfficeHome;
  return <Home userId={id} today={useToday()} />;
}
