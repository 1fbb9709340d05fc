import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  ButtonRow,
  Checkbox,
  DateDialog,
  Row,
} from '../../components/index.js';
import { useSheet } from '../../hooks/useSheet.js';
import { useOrderChanges } from './useOrderChanges.js';

/** The footer while orders are being ticked. */
export function SelectionActions({ selection, filter: { date, state } }) {
  const { t } = useTranslation();
  const moving = useSheet();
  const changes = useOrderChanges(selection.orders, selection.stop);
  const count = selection.orders.length;
  const secondary = { variant: 'secondary', disabled: count === 0 };
  return (
    <>
      <Row spread wrap>
        <Checkbox
          label={t('orders.selection.all')}
          value={selection.hasAll}
          onChange={selection.setAll}
        />
        <AppText variant="strong" aria-live="polite">
          {t('orders.selection.count', { count })}
        </AppText>
      </Row>
      {state === 'cancelled' ? (
        <Button
          label={t('orders.actions.reopen')}
          disabled={count === 0}
          onPress={changes.reopen}
        />
      ) : (
        <ButtonRow>
          <Button
            {...secondary}
            label={t('orders.actions.cancel', { count })}
            onPress={changes.cancel}
          />
          <Button
            {...secondary}
            label={t('orders.actions.move')}
            onPress={moving.open}
          />
          {changes.canConfirm && (
            <Button
              label={t('orders.actions.confirm')}
              onPress={changes.confirm}
            />
          )}
        </ButtonRow>
      )}
      <DateDialog {...moving.props} value={date} onPick={changes.move} />
    </>
  );
}
