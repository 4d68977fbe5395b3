import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { checkLength, cleanText, MAX_LENGTHS } from '../../domain/forms/fields';
import { useChat } from '../../store/ChatProvider';
import { useTheme } from '../../store/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { FieldError } from '../form/FieldError';
import { Chip, ChipStrip } from '../ui/Chip';
import { Column, Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { TextBox } from '../ui/TextBox';

type Props = { isOffline: boolean };

export function Composer({ isOffline }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { askQuestion, isWaiting } = useChat();
  const [text, setText] = useState('');
  const error = checkLength(text, MAX_LENGTHS.question);
  const isBlocked = isOffline || isWaiting;
  const canSend = !isBlocked && !error && cleanText(text) !== '';

  function sendText() {
    if (!canSend) return;
    askQuestion(cleanText(text));
    setText('');
  }

  return (
    <Column gap='xs' style={styles.composer}>
      <ChipStrip>
        {t('assistant.suggestions', { returnObjects: true }).map((question) => (
          <Chip
            key={question}
            label={question}
            disabled={isBlocked}
            onPress={() => askQuestion(question)}
          />
        ))}
      </ChipStrip>
      <Row gap='sm'>
        <Column fill>
          <TextBox
            aria-label={t('assistant.placeholder')}
            placeholder={t('assistant.placeholder')}
            autoCapitalize='sentences'
            returnKeyType='send'
            submitBehavior='submit'
            editable={!isOffline}
            aria-disabled={isOffline}
            hasError={error !== undefined}
            value={text}
            onChangeText={setText}
            onSubmitEditing={sendText}
            style={isOffline && styles.disabled}
          />
        </Column>
        <IconButton
          icon='arrowUp'
          label={t('assistant.send')}
          color={colors.onAccentFill}
          fill={colors.accentFill}
          disabled={!canSend}
          onPress={sendText}
        />
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  disabled: { opacity: 0.45 }
});
