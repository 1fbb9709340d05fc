import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, space, tones } from '../../theme/tokens.js';
import { Touchable } from '../buttons/Touchable.js';
import { SectionTitle } from '../text/SectionTitle.js';
import { Divider } from './Divider.js';

const withDividers = children =>
  Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));

/** The white surface that content sits on. `tone` colours its border. */
export function Card({
  title,
  action,
  gap = 'sm',
  divided,
  tone,
  onPress,
  label,
  style,
  children,
  ...viewProps
}) {
  const look = [
    styles.card,
    { gap: space[gap] },
    tone && { borderColor: tones[tone].fill },
    style,
  ];
  const content = (
    <>
      {title ? <SectionTitle title={title} action={action} /> : null}
      {divided ? withDividers(children) : children}
    </>
  );
  return onPress ? (
    <Touchable label={label} onPress={onPress} style={look} {...viewProps}>
      {content}
    </Touchable>
  ) : (
    <View style={look} {...viewProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});
