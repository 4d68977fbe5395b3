import { useEffect } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { useObservable } from '../../src/store/useObservable';
import { fixedColors } from '../../src/theme/colors';
import { radii, shadows, spacing, textVariants } from '../../src/theme/tokens';
import type { FakeNotifier } from '../FakeNotifier';

const DELIVERY_INTERVAL_MS = 1000;
const BANNER_DURATION_MS = 10_000;

type Props = { notifier: FakeNotifier };

/** Stands in for the system's notification banner. */
export function NotificationBanner({ notifier }: Props) {
  const reminder = useObservable(notifier.delivered).at(-1);

  useEffect(() => {
    const timer = setInterval(() => notifier.deliverDue(), DELIVERY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [notifier]);

  useEffect(() => {
    if (!reminder) return;
    const timer = setTimeout(() => notifier.delivered.setValue([]), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notifier, reminder]);

  function openReminder(recordId: string) {
    notifier.delivered.setValue([]);
    notifier.tapNotification(recordId);
  }

  if (!reminder) return null;
  return (
    <Pressable role='button' onPress={() => openReminder(reminder.recordId)} style={styles.banner}>
      <Text style={[textVariants.rowTitle, styles.text]}>{reminder.title}</Text>
      <Text style={[textVariants.secondary, styles.text]}>{reminder.body}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.hero,
    backgroundColor: fixedColors.ink,
    boxShadow: shadows.illustration
  },
  text: { color: fixedColors.white }
});
