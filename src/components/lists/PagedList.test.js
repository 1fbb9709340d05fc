import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderScreen } from '../../../test/renderScreen.js';
import { ListRow, PagedList } from '../index.js';

function ShrinkingList() {
  const [rows, setRows] = useState([{ id: 'Rice' }, { id: 'Oil' }]);
  const renderRow = row => (
    <ListRow title={row.id} onPress={() => setRows([row])} />
  );
  return <PagedList query={{ rows }} renderRow={renderRow} />;
}

test('a list survives the late measurement of a row that has just gone', async () => {
  await renderScreen(ShrinkingList);
  await screen.findByText('Oil');
  const { onLayout } = screen.root.find(
    ({ type, props }) => type === 'View' && props.index === 1,
  ).props;
  fireEvent.press(screen.getByText('Rice'));

  const layout = { width: 320, height: 60 };
  expect(() => onLayout({ nativeEvent: { layout } })).not.toThrow();
});
