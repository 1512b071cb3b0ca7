import type { Member } from '@sales-chat/core';
import { foldText } from '@/utils/foldText';

/** The ids of members whose names differ at most in letter case, accents, spaces or punctuation. */
export function withAlikeNames(members: Pick<Member, 'userId' | 'displayName'>[]): Set<string> {
  const idsByName = new Map<string, string[]>();
  for (const { userId, displayName } of members) {
    const name = foldText(displayName);
    idsByName.set(name, [...(idsByName.get(name) ?? []), userId]);
  }
  return new Set([...idsByName.values()].filter((ids) => ids.length > 1).flat());
}
