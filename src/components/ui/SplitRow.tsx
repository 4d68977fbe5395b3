import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsTextLarge } from '../../store/TextScaleProvider';
import type { Spacing } from '../../theme/tokens';
import { Column, Row } from './Flex';

const MIN_TEXT_WIDTH = 104;
// Leaves room beside large text for an icon, but for nothing wider.
const MIN_LARGE_TEXT_WIDTH = '84%';

type Props = PropsWithChildren<{ trailing: ReactNode; gap?: Spacing }>;

/** Text with `trailing` beside it, or under it when the text would become too narrow. */
export function SplitRow({ trailing, gap, children }: Props) {
  const flexBasis = useIsTextLarge() ? MIN_LARGE_TEXT_WIDTH : MIN_TEXT_WIDTH;
  return (
    <Row gap='sm' wrap>
      <Column gap={gap} style={[styles.text, { flexBasis }]}>
        {children}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1 }
});
