import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type Spacing } from '../../theme/tokens';

type Props = ViewProps & {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  fill?: boolean;
  wrap?: boolean;
};

export function Column({ gap, align, justify, fill, wrap, style, ...viewProps }: Props) {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View {...viewProps} style={[layout, fill && styles.fill, wrap && styles.wrap, style]} />;
}

export function Row({ align = 'center', style, ...props }: Props) {
  return <Column {...props} align={align} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', maxWidth: '100%' },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' }
});
