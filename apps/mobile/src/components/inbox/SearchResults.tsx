import type { SearchHit } from '@sales-chat/core';
import type { ListRenderItem } from '@shopify/flash-list';
import IconSearch from '@tabler/icons-react-native/IconSearch';
import { useCallback, type ReactElement } from 'react';
import { PagedList } from '@/components/shared/PagedList';
import { EmptyView, Text } from '@/components/ui';
import { useStrings } from '@/i18n';
import { inboxStrings } from '@/i18n/strings/inbox';
import { useIsAccessLost, useRow } from '@/stores/inbox/inbox';
import { excerptOf, useSearchResults } from '@/stores/inbox/search';
import { RowContent } from './InboxRow';

interface SearchResultsProps {
  words: string;
  onOpen: (conversationId: string, seq?: number) => void;
}

const keyOf = ({ conversation, message }: SearchHit): string => `${conversation.id} ${message?.id}`;

export function SearchResults({ words, onOpen }: SearchResultsProps): ReactElement {
  const strings = useStrings(inboxStrings);
  const renderItem = useCallback<ListRenderItem<SearchHit>>(
    ({ item }) => <Hit hit={item} words={words} onOpen={onOpen} />,
    [words, onOpen],
  );
  return (
    <PagedList
      query={useSearchResults(words)}
      keyOf={keyOf}
      renderItem={renderItem}
      empty={<EmptyView icon={IconSearch} title={strings.nothingFound} help={strings.nothingFoundHelp} />}
    />
  );
}

function Hit({ hit, words, onOpen }: SearchResultsProps & { hit: SearchHit }): ReactElement | null {
  const { conversation, message } = hit;
  const row = useRow(conversation.id) ?? conversation;
  if (useIsAccessLost(row.id)) return null;
  const { phone, username } = row.contact;
  const handles = [phone, username && `@${username}`].filter(
    (handle) => handle && handle !== row.contact.name,
  );
  const parts = excerptOf(message?.text ?? handles.join(' · '), words);
  const text = parts.map((part) => part.text).join('');
  const marked = parts.map((part, index) =>
    part.isMatch ? (
      <Text key={index} variant="previewStrong" color="title">
        {part.text}
      </Text>
    ) : (
      part.text
    ),
  );
  return (
    <RowContent
      row={row}
      found={text ? { text, marked, at: message?.at } : undefined}
      onPress={() => onOpen(row.id, message?.seq)}
    />
  );
}
