import { useTranslation } from 'react-i18next';
import { formatGpa, MAX_GPA } from '../../domain/grading';
import { fixedColors } from '../../theme/colors';
import { HeroCard } from '../ui/Card';
import { IconText } from '../ui/IconText';
import { RingGauge } from '../ui/RingGauge';
import { SplitRow } from '../ui/SplitRow';
import { Typography } from '../ui/Typography';

const TREND_ICONS = { up: 'trendingUp', down: 'trendingDown', level: 'minus' } as const;

type Props = { gpa: number | null; cgpa: number | null; change: number | null };

function getTrend(change: number): keyof typeof TREND_ICONS {
  if (change === 0) return 'level';
  return change > 0 ? 'up' : 'down';
}

export function GpaHero({ gpa, cgpa, change }: Props) {
  const { t } = useTranslation();
  const { white } = fixedColors;
  const trend = getTrend(change ?? 0);
  const trendText =
    change === null ? null : t(`grades.trend.${trend}`, { change: formatGpa(Math.abs(change)) });
  const summary = t('grades.summary', { gpa: formatGpa(gpa), cgpa: formatGpa(cgpa) });

  return (
    <HeroCard
      accessible
      role='summary'
      aria-label={[summary, trendText].filter(Boolean).join('. ')}
    >
      <SplitRow
        gap='xxs'
        trailing={
          <RingGauge
            fraction={(cgpa ?? 0) / MAX_GPA}
            value={formatGpa(cgpa)}
            unit={t('grades.cgpa')}
          />
        }
      >
        <Typography variant='section' color={white}>
          {t('grades.semesterGpa')}
        </Typography>
        <Typography variant='display' color={white} isTabular>
          {formatGpa(gpa)}
        </Typography>
        <IconText icon={TREND_ICONS[trend]} text={trendText} color={white} isStrong />
      </SplitRow>
    </HeroCard>
  );
}
