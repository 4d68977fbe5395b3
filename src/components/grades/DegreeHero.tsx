import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { classifyDegree, formatGpa, getDegreeProgress } from '../../domain/grading';
import { fixedColors } from '../../theme/colors';
import { radii, spacing } from '../../theme/tokens';
import { HeroCard } from '../ui/Card';
import { Column } from '../ui/Flex';
import { SplitRow } from '../ui/SplitRow';
import { TextButton } from '../ui/TextButton';
import { Typography } from '../ui/Typography';

type Props = { cgpa: number };

export function DegreeHero({ cgpa }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { white } = fixedColors;
  const { nextClass, fraction } = getDegreeProgress(cgpa);
  const gapText = nextClass
    ? t('grades.analytics.gap', {
        gap: formatGpa(nextClass.minCgpa - cgpa),
        name: t(`grades.degreeClasses.${nextClass.name}`)
      })
    : t('grades.analytics.topClass');

  const figure = (
    <Column
      accessible
      role='summary'
      aria-label={`${t('grades.cgpa')} ${formatGpa(cgpa)}`}
      align='flex-end'
    >
      <Typography variant='title' color={white} isTabular>
        {formatGpa(cgpa)}
      </Typography>
      <Typography variant='caption' color={white}>
        {t('grades.cgpa')}
      </Typography>
    </Column>
  );

  return (
    <HeroCard style={styles.hero}>
      <SplitRow gap='xs' trailing={figure}>
        <Typography variant='section' color={white}>
          {t('grades.analytics.degreeClass')}
        </Typography>
        <Typography variant='heading' color={white}>
          {t(`grades.degreeClasses.${classifyDegree(cgpa)}`)}
        </Typography>
      </SplitRow>
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${fraction * 100}%` }]} />
      </View>
      <SplitRow
        trailing={
          <TextButton
            label={t('grades.target.title')}
            color={white}
            hasChevron
            onPress={() => navigation.navigate('TargetPlanner')}
          />
        }
      >
        <Typography variant='secondary' color={white}>
          {gapText}
        </Typography>
      </SplitRow>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  hero: { paddingBottom: spacing.xs },
  track: {
    height: 8,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.heroTrack
  },
  progress: { height: 8, minWidth: 8, borderRadius: radii.pill, backgroundColor: fixedColors.white }
});
