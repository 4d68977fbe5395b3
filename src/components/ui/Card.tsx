import { Children, Fragment, type PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../../store/ThemeProvider';
import { radii, shadows, spacing } from '../../theme/tokens';

type Props = ViewProps & { isPadded?: boolean };

export function Card({ isPadded, style, ...viewProps }: Props) {
  const { colors } = useTheme();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        isPadded && styles.padded,
        { backgroundColor: colors.card, borderColor: colors.outline },
        style
      ]}
    />
  );
}

function Divider() {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.outline }]} />;
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <Card>
      {Children.map(Children.toArray(children), (child, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

type RowGroupItemProps = PropsWithChildren<{ isFirst: boolean; isLast: boolean }>;

/** One row's part of a `RowGroup`, for a virtualised list, which cannot wrap its rows in a card. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps) {
  return (
    <Card style={[!isFirst && styles.openTop, !isLast && styles.openBottom]}>
      {!isFirst && <Divider />}
      {children}
    </Card>
  );
}

/** The one filled card of a screen. */
export function HeroCard({ style, ...viewProps }: ViewProps) {
  const { colors } = useTheme();
  return (
    <View {...viewProps} style={[styles.hero, { backgroundColor: colors.accentFill }, style]} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1, boxShadow: shadows.card },
  padded: { padding: spacing.lg, gap: spacing.md },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  divider: { height: 1, marginHorizontal: spacing.lg },
  hero: { padding: spacing.lg, borderRadius: radii.hero, boxShadow: shadows.accent }
});
