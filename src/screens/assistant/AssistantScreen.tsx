import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Composer } from '../../components/assistant/Composer';
import { MessageList } from '../../components/assistant/MessageList';
import { ScreenBody } from '../../components/layout/Screen';
import { TabLayout } from '../../components/layout/TabLayout';
import { Chip } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { useIsOffline } from '../../hooks/useSyncState';
import { useChat } from '../../store/ChatProvider';

export function AssistantScreen() {
  const { t } = useTranslation();
  const { messages, clearChat } = useChat();
  const isOffline = useIsOffline();
  const hasMessages = messages.length > 0;

  const emptyState = isOffline ? (
    <EmptyState icon='wifiOff' hue='slate' {...t('assistant.offline', { returnObjects: true })} />
  ) : (
    <EmptyState icon='sparkles' hue='indigo' {...t('assistant.welcome', { returnObjects: true })} />
  );

  return (
    <KeyboardAvoidingView behavior='padding' style={styles.screen}>
      <TabLayout
        title={t('common.tabs.Assistant')}
        subtitle={t('assistant.subtitle')}
        action={hasMessages && <Chip label={t('assistant.clear')} onPress={clearChat} />}
      >
        {hasMessages ? (
          <MessageList isOffline={isOffline} />
        ) : (
          <ScreenBody isCentered>{emptyState}</ScreenBody>
        )}
        <Composer isOffline={isOffline} />
      </TabLayout>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 }
});
