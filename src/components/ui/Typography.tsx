import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme } from '../../store/ThemeProvider';
import { textVariants } from '../../theme/tokens';

type Props = TextProps & {
  variant?: keyof typeof textVariants;
  color?: string;
  isMuted?: boolean;
  isCentered?: boolean;
  isTabular?: boolean;
  isStruck?: boolean;
  /** Shrinks the text to fit one line, for a short label in a fixed width. */
  isFitted?: boolean;
};

const FITTED_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true, testID: 'fitted-text' };

export function Typography({
  variant = 'body',
  color,
  isMuted,
  isCentered,
  isTabular,
  isStruck,
  isFitted,
  style,
  ...textProps
}: Props) {
  const { colors } = useTheme();
  return (
    <Text
      {...(isFitted && FITTED_PROPS)}
      {...textProps}
      style={[
        styles.text,
        textVariants[variant],
        { color: color ?? (isMuted ? colors.foregroundMuted : colors.foreground) },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        isStruck && styles.struck,
        style
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  struck: { textDecorationLine: 'line-through' },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] }
});
