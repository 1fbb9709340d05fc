import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../test/renderScreen.js';
import { Button } from '../components/index.js';
import { useCall } from './useCall.js';

test.each([
  ['010-1234-5678', 'tel:01012345678'],
  ['0507 1234 0678', 'tel:050712340678'],
  ['+82 10 1234 5678', 'tel:+821012345678'],
  ['+82 10 1234 0678', 'tel:+821012340678'],
  ['(02) 123-4567 (가게)', 'tel:021234567'],
  ['02-123-4567 / 010-1234-5678', 'tel:021234567'],
  ['02-123-4567 010-1234-5678', 'tel:021234567'],
  ['031-123-4567(010-1234-5678)', 'tel:0311234567'],
  ['010-1234-5678 (2층)', 'tel:01012345678'],
])('%s is dialled as %s', async (phone, url) => {
  function Caller() {
    const call = useCall();
    return <Button label="Call" onPress={() => call(phone)} />;
  }
  const { controls } = await renderScreen(Caller);

  fireEvent.press(screen.getByText('Call'));

  await waitFor(() => expect(controls.opened.get()).toEqual([url]));
});
