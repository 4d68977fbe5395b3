import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useIsTextLarge } from '../../store/TextScaleProvider';
import { useTheme } from '../../store/ThemeProvider';
import { radii, shadows, spacing } from '../../theme/tokens';
import { ChatBubble } from '../assistant/ChatBubble';
import { GpaHero } from '../grades/GpaHero';
import { GradeTile } from '../grades/GradeTile';
import { AgendaRow } from '../today/AgendaRow';
import { Card, RowGroup } from '../ui/Card';
import { Column } from '../ui/Flex';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Typography } from '../ui/Typography';

const EXAMPLE_CLASSES = [
  { name: 'literacy', hue: 'blue', start: '08:00', end: '10:00' },
  { name: 'calculus', hue: 'teal', start: '11:00', end: '13:00' },
  { name: 'economics', hue: 'orange', start: '15:00', end: '17:00' }
] as const;

/** Decoration only: screen readers skip it, and large text takes its room. */
function IllustrationFrame({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  if (useIsTextLarge()) return null;
  return (
    <Column aria-hidden justify='center' style={[styles.frame, { backgroundColor: colors.muted }]}>
      <Card isPadded style={styles.card}>
        {children}
      </Card>
    </Column>
  );
}

export function TimetableIllustration() {
  const { t } = useTranslation();
  return (
    <IllustrationFrame>
      <Typography variant='figure'>{t('signIn.examples.day')}</Typography>
      {EXAMPLE_CLASSES.map(({ name, ...row }) => (
        <AgendaRow key={name} {...row} {...t(`signIn.examples.${name}`, { returnObjects: true })} />
      ))}
    </IllustrationFrame>
  );
}

export function GradesIllustration() {
  const { t } = useTranslation();
  return (
    <IllustrationFrame>
      <GpaHero gpa={447} cgpa={415} change={41} />
      <RowGroup>
        <ListRow
          leading={<GradeTile mark={88} gradeScale='standard' />}
          {...t('signIn.examples.result', { returnObjects: true })}
        />
      </RowGroup>
    </IllustrationFrame>
  );
}

export function AssistantIllustration() {
  const { t } = useTranslation();
  return (
    <IllustrationFrame>
      {t('signIn.examples.chat', { returnObjects: true }).map((text, index) => (
        <ChatBubble key={text} author={index % 2 === 0 ? 'user' : 'assistant'} text={text} />
      ))}
    </IllustrationFrame>
  );
}

export function RemindersIllustration() {
  const { t } = useTranslation();
  return (
    <IllustrationFrame>
      <RowGroup>
        <ListRow
          leading={<IconTile icon='bellRing' hue='amber' />}
          {...t('signIn.examples.examReminder', { returnObjects: true })}
        />
        <ListRow
          leading={<IconTile icon='flag' hue='purple' />}
          {...t('signIn.examples.deadlineReminder', { returnObjects: true })}
        />
      </RowGroup>
    </IllustrationFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    maxHeight: 420,
    padding: spacing.lg,
    borderRadius: radii.hero,
    overflow: 'hidden'
  },
  card: {
    padding: spacing.md,
    gap: spacing.sm,
    transform: [{ rotate: '-2deg' }],
    boxShadow: shadows.illustration
  }
});
