import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { Row } from './Flex';

export type ButtonProps = ComponentProps<typeof Button>;

type Props = { secondary?: ButtonProps; primary: ButtonProps };

/** Two buttons side by side, which stack when large text needs the width. */
export function ButtonPair({ secondary, primary }: Props) {
  return (
    <Row gap='sm' align='stretch' wrap>
      {secondary && <Button variant='outline' {...secondary} style={styles.secondary} />}
      <Button {...primary} style={styles.primary} />
    </Row>
  );
}

const styles = StyleSheet.create({
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 4 }
});
