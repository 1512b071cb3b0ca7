import { channelType, type InboxFilters } from '@sales-chat/core';
import type { ReactElement } from 'react';
import { CHANNEL_GLYPHS } from '@/components/shared/ChannelMark';
import { PillRow, type PillRowItem } from '@/components/ui';
import { commonStrings, useStrings } from '@/i18n';
import { inboxStrings } from '@/i18n/strings/inbox';
import { setInboxFilters, useInbox } from '@/stores/inbox/inbox';
import { listName } from '@/stores/inbox/merge';
import { useIsHead } from '@/stores/session/session';

export function FilterChips(): ReactElement {
  const strings = useStrings(inboxStrings);
  const common = useStrings(commonStrings);
  const filters = useInbox((state) => state.filters);
  const isHead = useIsHead();

  function toggle<Name extends keyof InboxFilters>(
    name: Name,
    value: InboxFilters[Name],
    label: string,
  ): PillRowItem {
    const selected = filters[name] === value;
    return {
      key: `${name} ${value}`,
      label,
      selected,
      onPress: () => setInboxFilters({ ...filters, [name]: selected ? undefined : value }),
    };
  }

  const pills: PillRowItem[] = [
    {
      key: 'all',
      label: strings.all,
      selected: listName(filters) === listName({}),
      onPress: () => setInboxFilters({}),
    },
    toggle('filter', 'unanswered', strings.unanswered),
    ...(isHead ? [toggle('manager', 'none', common.unassigned)] : []),
    ...channelType.options.map((type) => ({
      ...toggle('channel', type, common.channelTypes[type]),
      icon: CHANNEL_GLYPHS[type],
    })),
  ];
  return <PillRow pills={pills} />;
}
