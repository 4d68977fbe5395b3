import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../store/ThemeProvider';
import type { HueName } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { radii } from '../../theme/tokens';
import { Icon } from './Icon';

const SIZES = {
  small: { side: 36, iconSize: 18, borderRadius: radii.tile },
  medium: { side: 52, iconSize: 24, borderRadius: radii.card },
  large: { side: 80, iconSize: 38, borderRadius: radii.hero }
};

type Props = { icon: IconName; hue: HueName; size?: keyof typeof SIZES };

export function IconTile({ icon, hue, size = 'small' }: Props) {
  const { fill, text } = useTheme().hues[hue];
  const { side, iconSize, borderRadius } = SIZES[size];
  return (
    <View style={[styles.tile, { width: side, height: side, borderRadius, backgroundColor: fill }]}>
      <Icon name={icon} size={iconSize} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' }
});
