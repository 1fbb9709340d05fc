import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/renderScreen.js';
import { BarChart } from './BarChart.js';

test("an arrow steps from the latest day's figure to the day before", async () => {
  const bars = [
    { label: 'Mon', value: 100 },
    { label: 'Tue', value: 200 },
    { label: 'Wed', value: 300 },
  ];
  await renderScreen(() => <BarChart label="Sales" bars={bars} />);
  fireEvent.press(screen.getByLabelText('Previous'));

  expect(screen.getByText('200')).toBeOnTheScreen();
});
