import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Row } from './Flex';
import { Typography } from './Typography';

/** A wrapping line of short details, such as a room and a lecturer. */
export function DetailRow({ children }: PropsWithChildren) {
  return (
    <Row wrap style={styles.row}>
      {children}
    </Row>
  );
}

type CodeAndTimeProps = { code: string | null; time: string; color?: string };

/** Wraps between the code and the time, rather than inside the time. */
export function CodeAndTime({ code, time, color }: CodeAndTimeProps) {
  return (
    <Row wrap style={styles.codeAndTime}>
      {code ? (
        <Typography variant='secondary' isMuted color={color}>{`${code} ·`}</Typography>
      ) : null}
      <Typography variant='secondary' isMuted isTabular color={color}>
        {time}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.md, rowGap: spacing.xxs },
  codeAndTime: { columnGap: spacing.xs }
});
