import { useTranslation } from 'react-i18next';
import { Rect, Svg } from 'react-native-svg';
import { fixedColors } from '../../theme/colors';
import { LOGO_CORNER_RADIUS, LOGO_SHAPES } from '../../theme/logo';
import { Row } from './Flex';
import { Typography } from './Typography';

export function Wordmark() {
  const { t } = useTranslation();
  return (
    <Row gap='sm'>
      <Svg aria-hidden width={34} height={34} viewBox='0 0 100 100'>
        <Rect width={100} height={100} rx={LOGO_CORNER_RADIUS} fill={fixedColors.brand} />
        {LOGO_SHAPES.map((shape, index) => (
          <Rect key={index} {...shape} />
        ))}
      </Svg>
      <Typography variant='heading'>{t('common.appName')}</Typography>
    </Row>
  );
}
