import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldPair } from '../../components/form/FieldPair';
import { TextField } from '../../components/form/TextField';
import { TargetOutcome } from '../../components/grades/TargetOutcome';
import { FormLayout } from '../../components/layout/FormLayout';
import { StackLayout } from '../../components/layout/StackLayout';
import { RowGroup } from '../../components/ui/Card';
import { RadioRow } from '../../components/ui/RadioRow';
import { Section } from '../../components/ui/Section';
import { Typography } from '../../components/ui/Typography';
import { parseTarget, validateTargetForm } from '../../domain/forms/targetForm';
import { DEGREE_CLASSES, formatGpa, getDegreeProgress } from '../../domain/grading';
import { planTarget } from '../../domain/targets';
import { useTranscript } from '../../hooks/useTranscript';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useProfile } from '../../store/PlannerProvider';

export function TargetPlannerScreen() {
  const { t } = useTranslation();
  const { gradeScale } = useProfile();
  const transcript = useTranscript();
  const defaultClass = getDegreeProgress(transcript.cgpa ?? 0).nextClass ?? DEGREE_CLASSES[0];
  const form = useValidatedForm(
    {
      cgpa: formatGpa(defaultClass.minCgpa),
      creditUnits: String(transcript.gradedSemesters.at(-1)?.creditUnits ?? '')
    },
    validateTargetForm,
    'onChange'
  );
  const [cgpa, creditUnits] = useWatch({ control: form.control, name: ['cgpa', 'creditUnits'] });
  const target = parseTarget({ cgpa, creditUnits });

  return (
    <StackLayout title={t('grades.target.title')}>
      <FormLayout form={form}>
        <TargetOutcome plan={target && planTarget(transcript.countedResults, target, gradeScale)} />
        <Typography variant='secondary' isMuted>
          {t('grades.target.current', {
            cgpa: formatGpa(transcript.cgpa),
            count: transcript.creditUnits
          })}
        </Typography>
        <FieldPair>
          <TextField name='cgpa' label={t('grades.target.cgpa')} inputMode='decimal' />
          <TextField
            name='creditUnits'
            label={t('grades.target.creditUnits')}
            inputMode='decimal'
          />
        </FieldPair>
        <Section title={t('grades.target.degreeClass')}>
          <RowGroup>
            {DEGREE_CLASSES.map(({ name, minCgpa }) => (
              <RadioRow
                key={name}
                title={t(`grades.degreeClasses.${name}`)}
                subtitle={t('grades.target.from', { cgpa: formatGpa(minCgpa) })}
                isChecked={target?.cgpa === minCgpa}
                onPress={() => form.setValue('cgpa', formatGpa(minCgpa), { shouldValidate: true })}
              />
            ))}
          </RowGroup>
        </Section>
      </FormLayout>
    </StackLayout>
  );
}
