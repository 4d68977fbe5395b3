import { useTranslation } from 'react-i18next';
import type { ClassOccurrence } from '../../domain/agenda';
import { formatDuration, formatTimeRange } from '../../domain/formatting';
import { useOpenOccurrence } from '../../hooks/useOpenOccurrence';
import { useDisplayPreferences } from '../../store/PlannerProvider';
import { fixedColors } from '../../theme/colors';
import { HeroCard } from '../ui/Card';
import { CodeAndTime, DetailRow } from '../ui/DetailRow';
import { IconText } from '../ui/IconText';
import { RingGauge } from '../ui/RingGauge';
import { SplitRow } from '../ui/SplitRow';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

// Before a class, the ring is full until this many minutes remain.
const COUNTDOWN_RING_MINUTES = 60;

type Props = { occurrence: ClassOccurrence; minuteOfDay: number };

/** Counts down to the start of the next class, or to the end of the one in progress. */
export function ClassHero({ occurrence, minuteOfDay }: Props) {
  const { t } = useTranslation();
  const { use24h } = useDisplayPreferences();
  const openOccurrence = useOpenOccurrence();
  const { white } = fixedColors;
  const { startMinute, endMinute } = occurrence;
  const { courseCode, courseName, room, lecturer } = occurrence.record;

  const stage = startMinute <= minuteOfDay ? 'current' : 'next';
  const minutesLeft = (stage === 'current' ? endMinute : startMinute) - minuteOfDay;
  const ringMinutes = stage === 'current' ? endMinute - startMinute : COUNTDOWN_RING_MINUTES;
  const hours = Math.floor(minutesLeft / 60);
  const minutes = minutesLeft % 60;

  return (
    <Touchable
      aria-label={t(`today.hero.${stage}.summary`, {
        name: courseName,
        duration: formatDuration(minutesLeft)
      })}
      onPress={() => openOccurrence(occurrence)}
    >
      <HeroCard>
        <SplitRow
          gap='xs'
          trailing={
            <RingGauge
              fraction={minutesLeft / ringMinutes}
              value={hours > 0 ? t('today.hero.hours', { hours }) : String(minutes)}
              unit={
                hours > 0 ? t('today.hero.minutes', { minutes }) : t(`today.hero.${stage}.unit`)
              }
            />
          }
        >
          <Typography variant='section' color={white}>
            {t(`today.hero.${stage}.label`)}
          </Typography>
          <Typography variant='heading' color={white} numberOfLines={3}>
            {courseName}
          </Typography>
          <CodeAndTime
            code={courseCode === courseName ? null : courseCode}
            time={formatTimeRange(occurrence, use24h)}
            color={white}
          />
          <DetailRow>
            <IconText icon='mapPin' text={room} color={white} isStrong numberOfLines={2} />
            <IconText icon='user' text={lecturer} color={white} isStrong numberOfLines={1} />
          </DetailRow>
        </SplitRow>
      </HeroCard>
    </Touchable>
  );
}
