import { useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSheet } from '../../hooks/useSheet.js';
import { useUser } from '../../hooks/useUser.js';
import { menuFor } from '../../navigation/menu.js';
import { openFromHome } from '../../navigation/openFromHome.js';
import { sizes, space } from '../../theme/tokens.js';
import { Button } from '../buttons/Button.js';
import { IconButton } from '../buttons/IconButton.js';
import { Touchable } from '../buttons/Touchable.js';
import { Row } from '../layout/Row.js';
import { Stack } from '../layout/Stack.js';
import { Sheet } from '../sheets/Sheet.js';
import { AppText } from '../text/AppText.js';
import { IconBadge } from '../text/IconBadge.js';

function MenuGroups({ onOpen }) {
  const { t } = useTranslation();
  const { role } = useUser();
  return menuFor(role).map(({ group, items }) => (
    <Stack key={group} gap="xxs">
      <AppText role="heading" variant="label" tone="neutral">
        {t(`common.menu.groups.${group}`)}
      </AppText>
      <Row gap="none" wrap>
        {items.map(({ route, icon }) => (
          <Touchable
            key={route}
            role="menuitem"
            onPress={() => onOpen(route)}
            style={styles.item}
          >
            <IconBadge icon={icon} size={36} />
            <AppText>{t(`common.menu.${route}`)}</AppText>
          </Touchable>
        ))}
      </Row>
    </Stack>
  ));
}

/** The grouped menu, which reaches every part of the app from any screen. */
export const MenuButton = memo(() => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const menu = useSheet();

  function open(route) {
    menu.close();
    navigation.dispatch(openFromHome(route));
  }

  return (
    <>
      <IconButton
        icon={Menu}
        label={t('common.menu.title')}
        onBrand
        onPress={menu.open}
      />
      <Sheet
        {...menu.props}
        title={t('common.menu.title')}
        footer={
          <Button
            variant="secondary"
            icon={House}
            label={t('common.menu.Home')}
            onPress={() => open('Home')}
          />
        }
      >
        <MenuGroups onOpen={open} />
      </Sheet>
    </>
  );
});

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minWidth: '50%',
    minHeight: sizes.touch,
  },
});
