import { createContext, use, type PropsWithChildren } from 'react';
import { Column, Row } from '../ui/Flex';
import { Typography } from '../ui/Typography';
import { FieldError } from './FieldError';

/** True inside a `FieldPair`, which shows its fields' errors across its whole width. */
export const IsPairedContext = createContext(false);

type Props = PropsWithChildren<{ label: string; hint?: string; error?: string }>;

/** A label above an input, and its error below. */
export function Field({ label, hint, error, children }: Props) {
  const isPaired = use(IsPairedContext);
  return (
    <Column gap='xs'>
      <Row justify='space-between' gap='sm'>
        <Typography variant='secondary' isMuted>
          {label}
        </Typography>
        {hint ? (
          <Typography variant='secondary' isMuted isTabular>
            {hint}
          </Typography>
        ) : null}
      </Row>
      {children}
      {!isPaired && <FieldError message={error} />}
    </Column>
  );
}
