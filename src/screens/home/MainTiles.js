import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ClipboardPicture,
  Hill,
  ReceiptPicture,
  TruckPicture,
} from '../../assets/illustrations.js';
import { AppText, Row, Touchable } from '../../components/index.js';
import { colors, radius, shadows, space } from '../../theme/tokens.js';

function Tile({ label, picture, onPress }) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.tile}>
      <View style={styles.hill}>
        <Hill />
      </View>
      <AppText
        variant="strong"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </AppText>
      <View style={styles.picture}>{picture}</View>
    </Touchable>
  );
}

/** The three things that the office does most. */
export function MainTiles() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Row align="stretch">
      <Tile
        label={t('common.menu.Orders')}
        picture={<ClipboardPicture />}
        onPress={() => navigate('Orders')}
      />
      <Tile
        label={t('common.menu.Deliveries')}
        picture={<TruckPicture />}
        onPress={() => navigate('Deliveries')}
      />
      <Tile
        label={t('home.newSale')}
        picture={<ReceiptPicture />}
        onPress={() => navigate('DocumentForm', { kind: 'sale' })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    padding: space.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  hill: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    borderBottomLeftRadius: radius.tile,
    borderBottomRightRadius: radius.tile,
  },
  label: { marginLeft: space.xxs, marginRight: -space.xs },
  picture: { alignSelf: 'flex-end', marginTop: space.xxs },
});
