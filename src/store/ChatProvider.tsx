import { useRef, useState, type PropsWithChildren } from 'react';
import { buildSnapshot } from '../domain/snapshot';
import { ApiError } from '../lib/api/errors';
import { createRequiredContext } from './createRequiredContext';
import { useProfile } from './PlannerProvider';
import { useServices } from './ServicesContext';
import { useAccount } from './SessionProvider';

const HISTORY_LENGTH = 6;
const MAX_HISTORY_TEXT_LENGTH = 1000;

export type ChatMessage = { role: 'user' | 'assistant'; text: string; at: Date };

type ChatFailure = 'busy' | 'rateLimited' | 'tooLarge';

type ChatState = { messages: ChatMessage[]; isWaiting: boolean; failure: ChatFailure | null };

type Chat = ChatState & {
  askQuestion: (text: string) => void;
  retryQuestion: () => void;
  clearChat: () => void;
};

const EMPTY_STATE: ChatState = { messages: [], isWaiting: false, failure: null };

const [ChatContext, useChat] = createRequiredContext<Chat>('Chat');
export { useChat };

function classifyFailure(error: unknown): ChatFailure {
  if (error instanceof ApiError && error.status === 429) return 'rateLimited';
  if (error instanceof ApiError && [413, 422].includes(error.status)) return 'tooLarge';
  return 'busy';
}

/** Holds the messages in memory only. They are gone on sign-out and when the app closes. */
export function ChatProvider({ children }: PropsWithChildren) {
  const { api, clock } = useServices();
  const { token, engine, replica } = useAccount();
  const profile = useProfile();
  const [state, setState] = useState(EMPTY_STATE);
  const controllerRef = useRef<AbortController | null>(null);

  async function requestReply(question: string, earlierMessages: ChatMessage[]) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const messages: ChatMessage[] = [
      ...earlierMessages,
      { role: 'user', text: question, at: clock.now() }
    ];
    setState({ ...EMPTY_STATE, messages, isWaiting: true });

    const snapshot = buildSnapshot(replica.records.getValue(), profile, clock.now());
    const history = earlierMessages.slice(-HISTORY_LENGTH).map(({ role, text }) => ({
      role,
      text: [...text].slice(0, MAX_HISTORY_TEXT_LENGTH).join('')
    }));
    try {
      const text = await api.askAssistant({ question, snapshot, history }, { token, signal });
      setState({
        ...EMPTY_STATE,
        messages: [...messages, { role: 'assistant', text, at: clock.now() }]
      });
    } catch (error) {
      if (signal.aborted) return;
      setState({ ...EMPTY_STATE, messages, failure: classifyFailure(error) });
      // A sync finds out whether the phone is offline or the session has ended.
      await engine.syncNow();
    }
  }

  const chat: Chat = {
    ...state,
    askQuestion: (text) => void requestReply(text, state.messages),
    retryQuestion() {
      const question = state.messages.at(-1);
      if (question) void requestReply(question.text, state.messages.slice(0, -1));
    },
    clearChat() {
      controllerRef.current?.abort();
      setState(EMPTY_STATE);
    }
  };

  return <ChatContext value={chat}>{children}</ChatContext>;
}
