import { useTranslation } from 'react-i18next';
import { classifyDegree, formatGpa } from '../../domain/grading';
import type { TargetPlan } from '../../domain/targets';
import { fixedColors } from '../../theme/colors';
import { HeroCard } from '../ui/Card';
import { Column } from '../ui/Flex';
import { Typography } from '../ui/Typography';

type Props = { plan: TargetPlan | null };

export function TargetOutcome({ plan }: Props) {
  const { t } = useTranslation();
  const { white } = fixedColors;

  function describePlan(): { label: string; message: string } {
    const label = t('grades.target.needed');
    if (!plan) return { label, message: t('grades.target.incomplete') };
    const { grade, requiredGpa, bestPossibleCgpa } = plan;
    if (requiredGpa === 0) return { label, message: t('grades.target.secured') };
    if (grade) return { label, message: t('grades.target.reachable', grade) };
    return {
      label: t('grades.target.outOfReach'),
      message: t('grades.target.unreachable', {
        cgpa: formatGpa(bestPossibleCgpa),
        name: t(`grades.degreeClasses.${classifyDegree(bestPossibleCgpa)}`)
      })
    };
  }
  const { label, message } = describePlan();

  return (
    <HeroCard accessible aria-live='polite'>
      <Column gap='xs'>
        <Typography variant='section' color={white}>
          {label}
        </Typography>
        <Typography variant='display' color={white} isTabular>
          {formatGpa(plan?.requiredGpa ?? null)}
        </Typography>
        <Typography color={white}>{message}</Typography>
      </Column>
    </HeroCard>
  );
}
