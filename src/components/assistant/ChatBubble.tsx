import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChatMessage } from '../../store/ChatProvider';
import { useTheme } from '../../store/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { Row } from '../ui/Flex';
import { IconTile } from '../ui/IconTile';
import { Typography } from '../ui/Typography';

type Props = PropsWithChildren<{ author: ChatMessage['role']; text?: string }>;

export function ChatBubble({ author, text, children }: Props) {
  const { colors } = useTheme();
  const isUser = author === 'user';
  return (
    <Row gap='sm' align='flex-end' justify={isUser ? 'flex-end' : 'flex-start'}>
      {!isUser && <IconTile icon='sparkles' hue='indigo' />}
      <View
        style={[
          styles.bubble,
          styles[author],
          { backgroundColor: isUser ? colors.accentFill : colors.muted }
        ]}
      >
        {children ?? (
          <Typography
            testID={`${author}-message`}
            selectable
            color={isUser ? colors.onAccentFill : colors.foreground}
          >
            {text}
          </Typography>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexShrink: 1,
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: 18
  },
  user: { marginLeft: spacing.xxl, borderBottomRightRadius: spacing.xs },
  assistant: { marginRight: spacing.lg, borderBottomLeftRadius: spacing.xs }
});
