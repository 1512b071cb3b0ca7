import type { ReactElement } from 'react';
import { ConversationBody } from '@/components/conversation/ConversationBody';
import { ConversationHeader } from '@/components/conversation/ConversationHeader';
import { ConnectionBanner } from '@/components/queue/ConnectionBanner';
import { ErrorView, LoadingView, Screen } from '@/components/ui';
import { useOpenConversation } from '@/hooks/history/useOpenConversation';
import { describeProblem } from '@/i18n';
import type { RootScreenProps } from '@/routes';
import { useRow } from '@/stores/inbox/inbox';

export function ConversationScreen({ route, navigation }: RootScreenProps<'Conversation'>): ReactElement {
  const { conversationId } = route.params;
  // A tapped alert can put another conversation on this screen, and nothing seen in one counts for the other.
  return <Conversation key={conversationId} id={conversationId} onBack={navigation.goBack} />;
}

function Conversation({ id, onBack }: { id: string; onBack: () => void }): ReactElement {
  const row = useRow(id);
  const { error, reload } = useOpenConversation(id);
  const placeholder = error ? (
    <ErrorView message={describeProblem(error)} onRetry={reload} />
  ) : (
    <LoadingView />
  );
  return (
    <Screen>
      <ConversationHeader row={row} onBack={onBack} />
      <ConnectionBanner />
      {row ? <ConversationBody row={row} placeholder={placeholder} /> : placeholder}
    </Screen>
  );
}
