import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { Card } from '../ui/Card';
import { SplitRow } from '../ui/SplitRow';
import { Typography } from '../ui/Typography';

type Props = {
  title: string;
  legend?: ReactNode;
  /** What a screen reader says instead of the chart. */
  summary: string;
  children: (width: number) => ReactNode;
};

export function ChartCard({ title, legend, summary, children }: Props) {
  const { width, handleLayout } = useLayoutSize();
  return (
    <Card isPadded>
      <SplitRow trailing={legend}>
        <Typography variant='figure' role='heading'>
          {title}
        </Typography>
      </SplitRow>
      <View accessible role='img' aria-label={summary} onLayout={handleLayout}>
        {width > 0 && children(width)}
      </View>
    </Card>
  );
}
