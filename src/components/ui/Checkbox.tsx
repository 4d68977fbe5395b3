import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../store/ThemeProvider';
import { radii } from '../../theme/tokens';
import { Icon } from './Icon';

type Props = { isChecked: boolean; isRound?: boolean };

/** The mark alone. The enclosing control has the role and the state. */
export function Checkbox({ isChecked, isRound }: Props) {
  const { colors } = useTheme();
  const stateStyle = isChecked
    ? { backgroundColor: colors.accentFill, borderColor: colors.accentFill }
    : { borderColor: colors.outlineStrong };
  return (
    <View style={[styles.box, isRound && styles.round, stateStyle]}>
      {isChecked && <Icon name='check' size={16} color={colors.onAccentFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.block
  },
  round: { borderRadius: radii.pill }
});
