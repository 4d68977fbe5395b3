import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../store/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { Typography } from '../ui/Typography';
import { Screen } from './Screen';

type Props = PropsWithChildren<{ title?: string; action?: ReactNode }>;

/** A screen with a back button. */
export function StackLayout({ title, action, children }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <Screen>
      <Row
        gap='xs'
        style={[styles.header, { borderBottomColor: title ? colors.outline : colors.background }]}
      >
        <IconButton
          icon='chevronLeft'
          size={26}
          color={colors.accent}
          label={t('common.back')}
          onPress={navigation.goBack}
        />
        <Row fill wrap justify='space-between'>
          {title ? (
            <Typography variant='subheading' role='heading'>
              {title}
            </Typography>
          ) : null}
          {action}
        </Row>
      </Row>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.xs, paddingRight: spacing.lg, borderBottomWidth: 1 }
});
