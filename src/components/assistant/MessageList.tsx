import { useRef } from 'react';
import { FlatList } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useChat, type ChatMessage } from '../../store/ChatProvider';
import { screenStyles } from '../layout/Screen';
import { Notice } from '../ui/Notice';
import { ChatBubble } from './ChatBubble';
import { TypingIndicator } from './TypingIndicator';

type Props = { isOffline: boolean };

export function MessageList({ isOffline }: Props) {
  const { t } = useTranslation();
  const { messages, isWaiting, failure, retryQuestion } = useChat();
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const contentHeightRef = useRef(0);

  // `scrollToEnd` leaves out the list's padding and gaps.
  function scrollToBottom(contentHeight: number) {
    contentHeightRef.current = contentHeight;
    listRef.current?.scrollToOffset({ offset: contentHeight, animated: false });
  }

  function renderStatus() {
    if (isOffline)
      return <Notice tone='caution' icon='wifiOff' message={t('assistant.offline.title')} />;
    if (isWaiting) return <TypingIndicator />;
    return (
      failure && (
        <Notice
          message={t(`assistant.failures.${failure}`)}
          action={{ label: t('assistant.retry'), onPress: retryQuestion }}
        />
      )
    );
  }

  return (
    <FlatList
      ref={listRef}
      aria-live='polite'
      data={messages}
      renderItem={({ item }) => <ChatBubble author={item.role} text={item.text} />}
      ListFooterComponent={renderStatus()}
      onContentSizeChange={(_, height) => scrollToBottom(height)}
      onLayout={() => scrollToBottom(contentHeightRef.current)}
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={screenStyles.content}
    />
  );
}
