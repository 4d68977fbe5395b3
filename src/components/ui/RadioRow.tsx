import { StyleSheet } from 'react-native';
import { minHeights, spacing } from '../../theme/tokens';
import { Checkbox } from './Checkbox';
import { Column } from './Flex';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type Props = { title: string; subtitle?: string; isChecked: boolean; onPress: () => void };

export function RadioRow({ title, subtitle, isChecked, onPress }: Props) {
  return (
    <Touchable role='radio' aria-checked={isChecked} onPress={onPress} style={styles.row}>
      <Column fill>
        <Typography variant='rowTitle'>{title}</Typography>
        {subtitle ? (
          <Typography variant='secondary' isMuted>
            {subtitle}
          </Typography>
        ) : null}
      </Column>
      <Checkbox isChecked={isChecked} isRound />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: minHeights.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md
  }
});
