// The shared parts that screens are arranged from.
export { Button } from './buttons/Button.js';
export { ButtonRow } from './buttons/ButtonRow.js';
export { IconButton } from './buttons/IconButton.js';
export { LinkButton } from './buttons/LinkButton.js';
export { TileGrid } from './buttons/TileGrid.js';
export { Touchable } from './buttons/Touchable.js';
export { ClientPicker } from './catalog/ClientPicker.js';
export { ClientField, ClientSelect } from './catalog/ClientSelect.js';
export { ProductPicker } from './catalog/ProductPicker.js';
export { BarChart } from './charts/BarChart.js';
export { Donut } from './charts/Donut.js';
export { Legend } from './charts/Legend.js';
export { ProgressBar } from './charts/ProgressBar.js';
export { EmptyState } from './feedback/EmptyState.js';
export { ErrorText } from './feedback/ErrorText.js';
export { Loading } from './feedback/Loading.js';
export { Notice } from './feedback/Notice.js';
export { SuccessTick } from './feedback/SuccessTick.js';
export { hideToast, showToast, showProblem } from './feedback/toast.js';
export { BrandPanel } from './header/BrandPanel.js';
export { MenuButton } from './header/MenuButton.js';
export { Wordmark } from './header/Wordmark.js';
export { asField } from './inputs/asField.js';
export { CheckMark, Checkbox } from './inputs/Checkbox.js';
export { Choice } from './inputs/Choice.js';
export { DateDialog, DateButton, TimeButton } from './inputs/dateButtons.js';
export { DayStrip } from './inputs/DayStrip.js';
export {
  TextField,
  NumberField,
  AmountField,
  QtyField,
  DateField,
  TimeField,
  SelectField,
  ChoiceField,
} from './inputs/fields.js';
export { Input } from './inputs/Input.js';
export { MonthStepper } from './inputs/MonthStepper.js';
export { AmountInput, QtyInput } from './inputs/numberInputs.js';
export { PickerButton } from './inputs/PickerButton.js';
export { ReasonField } from './inputs/ReasonField.js';
export { Select } from './inputs/Select.js';
export { Stepper } from './inputs/Stepper.js';
export { SwitchRow } from './inputs/SwitchRow.js';
export { Card } from './layout/Card.js';
export { Divider } from './layout/Divider.js';
export { Fold } from './layout/Fold.js';
export { Footer } from './layout/Footer.js';
export { Row } from './layout/Row.js';
export { Screen } from './layout/Screen.js';
export { Stack } from './layout/Stack.js';
export { StatStrip } from './layout/StatStrip.js';
export { FilterChips } from './lists/FilterChips.js';
export { ListRow } from './lists/ListRow.js';
export { MenuCard } from './lists/MenuCard.js';
export { PagedList } from './lists/PagedList.js';
export { SearchBar } from './lists/SearchBar.js';
export { SwipeToDelete } from './lists/SwipeToDelete.js';
export { Tabs } from './lists/Tabs.js';
export { useConfirm } from './sheets/ConfirmProvider.js';
export { FormSheet } from './sheets/FormSheet.js';
export { OptionSheet } from './sheets/OptionSheet.js';
export { ScannerSheet } from './sheets/ScannerSheet.js';
export { Sheet } from './sheets/Sheet.js';
export { AppText } from './text/AppText.js';
export { Icon } from './text/Icon.js';
export { IconBadge } from './text/IconBadge.js';
export { KeyValue } from './text/KeyValue.js';
export { NumberBadge } from './text/NumberBadge.js';
export { SectionTitle } from './text/SectionTitle.js';
export { StatusChip } from './text/StatusChip.js';
