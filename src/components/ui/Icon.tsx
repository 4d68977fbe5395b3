import { View } from 'react-native';
import { useTheme } from '../../store/ThemeProvider';
import { icons, type IconName } from '../../theme/icons';

type Props = { name: IconName; size?: number; color?: string };

export function Icon({ name, size = 20, color }: Props) {
  const { colors } = useTheme();
  const Glyph = icons[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={color ?? colors.foregroundMuted} strokeWidth={2} />
    </View>
  );
}
