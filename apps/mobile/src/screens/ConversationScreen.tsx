import type { ReactElement } from 'react';
import { ConversationBody } from '@/components/conversation/ConversationBody';
import { ConversationHeader } from '@/components/conversation/ConversationHeader';
import { MessageOverlay } from '@/components/conversation/MessageOverlay';
import { ConnectionBanner } from '@/components/shared/ConnectionBanner';
import { ErrorView, LoadingView, Screen } from '@/components/ui';
import { useOpenConversation } from '@/components/conversation/useOpenConversation';
import { describeProblem } from '@/i18n';
import type { RootScreenProps } from '@/routes';
import { useRow } from '@/stores/inbox/inbox';

export function ConversationScreen({ route, navigation }: RootScreenProps<'Conversation'>): ReactElement {
  const { conversationId, seq } = route.params;
  // A tapped alert can put another conversation on this screen, or a search another message, which opens afresh.
  return (
    <Conversation
      key={`${conversationId} ${seq}`}
      id={conversationId}
      foundSeq={seq}
      onBack={navigation.goBack}
    />
  );
}

interface ConversationProps {
  id: string;
  foundSeq: number | undefined;
  onBack: () => void;
}

function Conversation({ id, foundSeq, onBack }: ConversationProps): ReactElement {
  const row = useRow(id);
  const { firstLoad, error, reload } = useOpenConversation(id, foundSeq);
  const placeholder = error ? (
    <ErrorView message={describeProblem(error)} onRetry={reload} />
  ) : (
    <LoadingView />
  );
  return (
    <Screen>
      <ConversationHeader row={row} onBack={onBack} />
      <ConnectionBanner />
      {row ? (
        <ConversationBody row={row} foundSeq={foundSeq} firstLoad={firstLoad} placeholder={placeholder} />
      ) : (
        placeholder
      )}
      <MessageOverlay />
    </Screen>
  );
}
