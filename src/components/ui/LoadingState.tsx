import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../store/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { Column } from './Flex';
import { Typography } from './Typography';

type Props = { title: string; message: string };

export function LoadingState({ title, message }: Props) {
  const { colors } = useTheme();
  return (
    <Column gap='sm' style={styles.state}>
      <ActivityIndicator
        aria-label={title}
        size='large'
        color={colors.accent}
        style={styles.state}
      />
      <Typography variant='heading' role='heading' isCentered>
        {title}
      </Typography>
      <Typography isMuted isCentered>
        {message}
      </Typography>
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { padding: spacing.lg }
});
