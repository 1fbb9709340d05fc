import { MAX_QTY } from '@dalguji/core/fields.js';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, space } from '../../theme/tokens.js';
import {
  AppText,
  ErrorText,
  Icon,
  Row,
  Stack,
  StatusChip,
  Stepper,
  Touchable,
} from '../index.js';

/**
 * A product with a stepper for its quantity. `tags` are chips, of which empty
 * ones are skipped. With `onPress` the words open the line for editing.
 */
export function LineRow({
  name,
  detail,
  tags = [],
  qty,
  onChangeQty,
  onPress,
  error,
  children,
}) {
  const { t } = useTranslation();
  // Cut down to the limit, a barcode typed as the quantity would be saved.
  const problem = qty > MAX_QTY ? t('common.problems.tooLarge') : error;
  const words = (
    <>
      <Row gap="xs">
        <AppText variant="strong">{name}</AppText>
        {onPress && <Icon icon={Pencil} tone="active" size={14} />}
      </Row>
      <Row wrap gap="xs">
        {detail ? <AppText variant="secondary">{detail}</AppText> : null}
        {tags.filter(Boolean).map(tag => (
          <StatusChip key={tag.label} {...tag} />
        ))}
      </Row>
    </>
  );
  return (
    <Stack gap="xs">
      <Row>
        {onPress ? (
          <Touchable
            label={t('documents.line.edit', { name })}
            onPress={onPress}
            style={styles.words}
          >
            {words}
          </Touchable>
        ) : (
          <Stack style={styles.words}>{words}</Stack>
        )}
        <Stepper
          label={name}
          value={qty}
          max={Infinity}
          onChange={onChangeQty}
        />
      </Row>
      <ErrorText message={problem} />
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  words: {
    flex: 1,
    gap: space.xxs,
    minHeight: sizes.control,
    justifyContent: 'center',
  },
});
