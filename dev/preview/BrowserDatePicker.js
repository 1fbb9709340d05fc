import { DatePicker } from '../standIns/views/DatePicker.js';

function BrowserField({ testID, mode, value, onChangeText, onSubmitEditing }) {
  function submitOnEnter(event) {
    if (event.key === 'Enter') {
      event.preventDefault(); // or it presses the button that gets the focus back
      onSubmitEditing();
    }
  }

  return (
    <input
      className="picker"
      data-testid={testID}
      type={mode}
      value={value}
      onChange={event => onChangeText(event.target.value)}
      onKeyDown={submitOnEnter}
    />
  );
}

/** The stand-in dialog with the browser's own calendar and clock in it. */
export function BrowserDatePicker(props) {
  return <DatePicker {...props} Field={BrowserField} />;
}
