import { useNavigation } from '@react-navigation/native';

/** For a driver, a delivered stop opens its receipt and any other becomes the next one. */
export function useOpenStop() {
  const navigation = useNavigation();
  return ({ stopId, listId, saleDocId }) =>
    saleDocId
      ? navigation.navigate('Delivered', { stopId })
      : navigation.navigate('Round', { listId, stopId }, { pop: true });
}
