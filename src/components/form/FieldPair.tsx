import type { ReactElement } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useIsTextLarge } from '../../store/TextScaleProvider';
import { Column, Row } from '../ui/Flex';
import { IsPairedContext } from './Field';
import { FieldError } from './FieldError';

type FieldElement = ReactElement<{ name: string }>;

type Props = { children: [FieldElement, FieldElement]; isFirstNarrow?: boolean };

/** Two fields side by side. They stack when the text is large. */
export function FieldPair({ children, isFirstNarrow }: Props) {
  const { getFieldState } = useFormContext();
  const formState = useFormState();
  const [first, second] = children;
  if (useIsTextLarge())
    return (
      <Column gap='md'>
        {first}
        {second}
      </Column>
    );

  return (
    <Column gap='xs'>
      <IsPairedContext value>
        <Row gap='sm' align='flex-end'>
          <Column style={{ flex: isFirstNarrow ? 0.64 : 1 }}>{first}</Column>
          <Column fill>{second}</Column>
        </Row>
      </IsPairedContext>
      {children.map(({ props: { name } }) => (
        <FieldError key={name} message={getFieldState(name, formState).error?.message} />
      ))}
    </Column>
  );
}
