import { useNavigation } from '@react-navigation/native';
import Boxes from 'lucide-react-native/icons/boxes';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import PackageSearch from 'lucide-react-native/icons/package-search';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  MenuCard,
  Notice,
  Screen,
  SuccessTick,
} from '../../components/index.js';
import { useUndoImport } from './useUndoImport.js';

const RESULT_SCREENS = {
  orders: 'Orders',
  products: 'Products',
  stock: 'Products',
  clients: 'Clients',
  prices: 'Clients',
  balances: 'Collections',
};

// A business that is moving in has more lists to bring.
const FOLLOWING_KINDS = {
  products: { stock: Boxes, clients: Store },
  stock: { clients: Store, balances: HandCoins },
  clients: { prices: Tag, balances: HandCoins },
  prices: { balances: HandCoins, stock: Boxes },
  balances: { prices: Tag, stock: Boxes },
};

export function ImportDone({ title, kindName, outcome, onAnother }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const undo = useUndoImport();
  const {
    count,
    replacingCount,
    skippedCount,
    undoable,
    firstDay: date,
  } = outcome;
  const wording = name => t(`imports.kinds.${kindName}.${name}`, { count });

  async function undoThis() {
    if (await undo(undoable)) {
      onAnother();
    }
  }

  return (
    <Screen
      title={title}
      footer={
        <>
          <ButtonRow>
            {undoable && (
              <Button
                variant="secondary"
                label={t('imports.undo.action')}
                onPress={undoThis}
              />
            )}
            <Button
              variant="secondary"
              label={t('imports.done.another')}
              onPress={onAnother}
            />
          </ButtonRow>
          <Button
            label={wording('open')}
            onPress={() =>
              navigation.popTo(RESULT_SCREENS[kindName], date && { date })
            }
          />
        </>
      }
    >
      {replacingCount > 0 ? (
        <SuccessTick
          title={t('imports.revised.done', { count })}
          message={t('imports.revised.next', { count: replacingCount })}
        />
      ) : (
        <SuccessTick title={wording('done')} message={wording('next')} />
      )}
      {skippedCount > 0 && (
        <Notice message={t('imports.done.skipped', { count: skippedCount })} />
      )}
      {date && (
        <>
          <MenuCard
            icon={PackageSearch}
            title={t('orders.needs.title')}
            subtitle={t('imports.done.needs', { date })}
            onPress={() => navigation.navigate('OrderNeeds', { date })}
          />
          <MenuCard
            icon={Truck}
            title={t('common.menu.Deliveries')}
            subtitle={t('imports.done.deliveries', { date })}
            onPress={() => navigation.navigate('Deliveries', { date })}
          />
        </>
      )}
      {Object.entries(FOLLOWING_KINDS[kindName] ?? {}).map(([kind, icon]) => (
        <MenuCard
          key={kind}
          icon={icon}
          title={t(`imports.kinds.${kind}.title`)}
          subtitle={t(`imports.kinds.${kind}.headline`)}
          onPress={() => navigation.setParams({ kind })}
        />
      ))}
    </Screen>
  );
}
