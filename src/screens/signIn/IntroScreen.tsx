import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Screen, ScreenBody, ScreenFooter } from '../../components/layout/Screen';
import { Headline } from '../../components/signIn/Headline';
import {
  AssistantIllustration,
  GradesIllustration,
  TimetableIllustration
} from '../../components/signIn/Illustrations';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Flex';
import { SwipeArea } from '../../components/ui/SwipeArea';
import { TextButton } from '../../components/ui/TextButton';
import { Wordmark } from '../../components/ui/Wordmark';
import { useTheme } from '../../store/ThemeProvider';
import { MOTION_DURATION_MS, radii, spacing } from '../../theme/tokens';
import type { ScreenProps } from '../types';

const CARDS = [
  { topic: 'timetable', Illustration: TimetableIllustration },
  { topic: 'grades', Illustration: GradesIllustration },
  { topic: 'assistant', Illustration: AssistantIllustration }
] as const;

export function IntroScreen({ navigation }: ScreenProps<'Onboarding'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [cardIndex, setCardIndex] = useState(0);
  const { topic, Illustration } = CARDS[cardIndex] ?? CARDS[0];

  function moveBy(step: number) {
    if (cardIndex + step >= CARDS.length) navigation.navigate('NotificationPrompt');
    else setCardIndex(Math.max(0, cardIndex + step));
  }

  return (
    <Screen>
      <ScreenBody>
        <Row justify='space-between'>
          <Wordmark />
          <TextButton
            label={t('signIn.intro.skip')}
            color={colors.foregroundMuted}
            onPress={() => moveBy(CARDS.length)}
          />
        </Row>
        <SwipeArea onSwipe={moveBy}>
          <Animated.View
            key={topic}
            entering={FadeIn.duration(MOTION_DURATION_MS)}
            style={styles.card}
          >
            <Illustration />
            <Headline title={t(`signIn.intro.${topic}.title`)} isCentered>
              {t(`signIn.intro.${topic}.message`)}
            </Headline>
          </Animated.View>
        </SwipeArea>
      </ScreenBody>
      <ScreenFooter>
        <Row
          accessible
          role='img'
          aria-label={t('signIn.intro.progress', { number: cardIndex + 1, total: CARDS.length })}
          gap='sm'
          justify='center'
          style={styles.dots}
        >
          {CARDS.map((card, index) => (
            <View
              key={card.topic}
              style={[
                styles.dot,
                index === cardIndex && styles.activeDot,
                { backgroundColor: index === cardIndex ? colors.accent : colors.outline }
              ]}
            />
          ))}
        </Row>
        <Button label={t('signIn.intro.next')} onPress={() => moveBy(1)} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.md },
  dots: { paddingBottom: spacing.md },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  activeDot: { width: 22 }
});
