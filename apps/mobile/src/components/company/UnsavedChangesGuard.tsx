import {
  type NavigationAction,
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Dialog } from '@/components/shared/Dialog';
import { useStrings } from '@/i18n';
import { companyStrings } from '@/i18n/strings/company';

/** Asks before its screen is left with changes, by whatever way. */
export function UnsavedChangesGuard({ isChanged }: { isChanged: boolean }): ReactElement | null {
  const { discard } = useStrings(companyStrings);
  const navigation = useNavigation();
  // A tapped alert opens its conversation over the screen, and must not wait for an answer.
  const isFocused = useIsFocused();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(isChanged, ({ data }) => setLeaving(data.action));
  if (!leaving || !isFocused) return null;
  return (
    <Dialog
      {...discard}
      destructive
      onConfirm={() => navigation.dispatch(leaving)}
      onCancel={() => setLeaving(null)}
    />
  );
}
