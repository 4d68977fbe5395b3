import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming
} from 'react-native-reanimated';
import { useTheme } from '../../store/ThemeProvider';
import { MOTION_DURATION_MS, radii } from '../../theme/tokens';
import { Row } from '../ui/Flex';
import { ChatBubble } from './ChatBubble';

function PulsingDot({ index }: { index: number }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(0.3);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const pulse = withRepeat(withTiming(1, { duration: 2 * MOTION_DURATION_MS }), -1, true);
    opacity.set(withDelay(index * MOTION_DURATION_MS, pulse));
  }, [index, opacity]);

  return (
    <Animated.View
      style={[styles.dot, { backgroundColor: colors.foregroundMuted }, animatedStyle]}
    />
  );
}

export function TypingIndicator() {
  const { t } = useTranslation();
  return (
    <ChatBubble author='assistant'>
      <Row accessible role='progressbar' aria-label={t('assistant.typing')} gap='xs'>
        {[0, 1, 2].map((index) => (
          <PulsingDot key={index} index={index} />
        ))}
      </Row>
    </ChatBubble>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, marginVertical: 7, borderRadius: radii.pill }
});
