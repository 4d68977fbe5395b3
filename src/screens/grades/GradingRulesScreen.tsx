import { useTranslation } from 'react-i18next';
import { ScreenBody } from '../../components/layout/Screen';
import { StackLayout } from '../../components/layout/StackLayout';
import { Card, RowGroup } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { RadioRow } from '../../components/ui/RadioRow';
import { Section } from '../../components/ui/Section';
import { Table } from '../../components/ui/Table';
import { Typography } from '../../components/ui/Typography';
import {
  DEGREE_CLASSES,
  formatGpa,
  formatPoints,
  GRADE_SCALES,
  MAX_GPA,
  MAX_MARK,
  type GradeScale
} from '../../domain/grading';
import { useProfileUpdate } from '../../hooks/useProfileUpdate';

const SCALE_NAMES = Object.keys(GRADE_SCALES) as GradeScale[];

export function GradingRulesScreen() {
  const { t } = useTranslation();
  const { profile, updateProfile, saveError } = useProfileUpdate();

  const gradeRows = GRADE_SCALES[profile.gradeScale].map(
    ({ minMark, letter, points }, index, grades) => {
      const higher = grades[index - 1];
      return [`${minMark}–${higher ? higher.minMark - 1 : MAX_MARK}`, letter, formatPoints(points)];
    }
  );
  const classRows = [...DEGREE_CLASSES, { name: 'Fail', minCgpa: 0 } as const].map(
    ({ name, minCgpa }, index) => {
      const higher = DEGREE_CLASSES[index - 1];
      return [
        t(`grades.degreeClasses.${name}`),
        `${formatGpa(minCgpa)}–${formatGpa(higher ? higher.minCgpa - 1 : MAX_GPA)}`
      ];
    }
  );

  return (
    <StackLayout title={t('grades.rules.title')}>
      <ScreenBody>
        <Notice message={saveError} />
        <RowGroup>
          {SCALE_NAMES.map((gradeScale) => (
            <RadioRow
              key={gradeScale}
              {...t(`grades.rules.scales.${gradeScale}`, { returnObjects: true })}
              isChecked={gradeScale === profile.gradeScale}
              onPress={() => updateProfile({ gradeScale })}
            />
          ))}
        </RowGroup>
        <Section title={t('grades.rules.formulaTitle')}>
          <Card isPadded>
            <Typography variant='rowTitle'>{t('grades.rules.formula')}</Typography>
            <Typography variant='secondary' isMuted>
              {t('grades.rules.explanation')}
            </Typography>
          </Card>
        </Section>
        <Section title={t('common.tabs.Grades')}>
          <Table
            headers={t('grades.rules.gradeColumns', { returnObjects: true })}
            rows={gradeRows}
          />
        </Section>
        <Section title={t('grades.rules.classesTitle')}>
          <Table
            headers={t('grades.rules.classColumns', { returnObjects: true })}
            rows={classRows}
          />
        </Section>
      </ScreenBody>
    </StackLayout>
  );
}
