import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { minHeights, spacing } from '../../theme/tokens';
import { Column } from './Flex';
import { Icon } from './Icon';
import { SplitRow } from './SplitRow';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type Props = PropsWithChildren<{
  title: string;
  subtitle?: string;
  titleColor?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  role?: 'button' | 'switch' | 'radio';
  isChecked?: boolean;
}>;

/** `children` appear under the subtitle. */
export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  hasChevron,
  onPress,
  role,
  isChecked,
  children
}: Props) {
  const content = (
    <>
      {leading}
      <Column fill>
        <SplitRow trailing={trailing}>
          <Typography variant='rowTitle' color={titleColor} numberOfLines={4}>
            {title}
          </Typography>
          {subtitle ? (
            <Typography variant='secondary' isMuted>
              {subtitle}
            </Typography>
          ) : null}
          {children}
        </SplitRow>
      </Column>
      {hasChevron && <Icon name='chevronRight' />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable role={role} aria-checked={isChecked} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: minHeights.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.md
  }
});
