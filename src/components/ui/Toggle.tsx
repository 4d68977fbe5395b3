import { Switch } from 'react-native';
import { useTheme } from '../../store/ThemeProvider';

type Props = { label: string; value: boolean; onChange: (value: boolean) => void };

export function Toggle({ label, value, onChange }: Props) {
  const { colors } = useTheme();
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      thumbColor={colors.onAccentFill}
      trackColor={{ true: colors.accentFill, false: colors.outlineStrong }}
    />
  );
}
