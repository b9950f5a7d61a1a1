import { Children, Fragment } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { palette, radius, space } from '../../theme';
import Divider from './Divider';

interface Props extends ViewProps {
  /** For rows: a hairline between children, and no padding above or below. */
  divided?: boolean;
}

export default function Card({ divided, style, children, ...rest }: Props) {
  return (
    <View {...rest} style={[styles.card, !divided && styles.padded, style]}>
      {divided
        ? Children.map(children, (child, index) =>
            child ? (
              <Fragment>
                {index > 0 && <Divider />}
                {child}
              </Fragment>
            ) : null,
          )
        : children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: palette.card,
    borderColor: palette.line,
    borderRadius: radius.md,
    borderWidth: 1,
    paddingHorizontal: space.md,
  },
  padded: { paddingVertical: space.md },
});
