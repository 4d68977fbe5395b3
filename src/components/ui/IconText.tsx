import { useTheme } from '../../store/ThemeProvider';
import type { IconName } from '../../theme/icons';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Typography } from './Typography';

type Props = {
  icon: IconName;
  text: string | null;
  color?: string;
  isStrong?: boolean;
  numberOfLines?: number;
};

/** Renders nothing without `text`. */
export function IconText({ icon, text, color, isStrong, numberOfLines }: Props) {
  const { colors } = useTheme();
  if (!text) return null;
  return (
    <Row gap='xs'>
      <Icon name={icon} size={14} color={color} />
      <Typography
        variant={isStrong ? 'label' : 'secondary'}
        color={color ?? colors.foregroundMuted}
        numberOfLines={numberOfLines}
      >
        {text}
      </Typography>
    </Row>
  );
}
