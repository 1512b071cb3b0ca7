import { invitation, type Invitation } from '@sales-chat/core';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { FormField, FormFooter, useSchemaForm, VERBATIM } from '@/components/forms/Form';
import { Sheet } from '@/components/shared/Sheet';
import { useStrings } from '@/i18n';
import { teamStrings } from '@/i18n/strings/team';
import { inviteMember } from '@/stores/company/team';
import { showToast } from '@/stores/shared/toast';
import { RoleChoice } from './RoleChoice';

/** Stays mounted while closed, so that a stray tap outside loses nothing typed. */
export function InviteSheet({ visible, onClose }: { visible: boolean; onClose: () => void }): ReactElement {
  const words = useStrings(teamStrings);
  const form = useSchemaForm<Invitation>({
    schema: invitation,
    defaults: { email: '', displayName: '', role: 'manager' },
    fieldOf: { invalid_email: 'email', already_member: 'email', invalid_display_name: 'displayName' },
    onSubmit: async (values) => {
      await inviteMember(values);
      showToast({ title: words.invited(values.email), tone: 'success' });
      onClose();
    },
  });

  return (
    <Sheet visible={visible} title={words.inviteTitle} onClose={onClose}>
      <FormField
        {...VERBATIM}
        form={form}
        name="email"
        label={words.email}
        help={words.emailHelp}
        inputMode="email"
        autoComplete="off"
      />
      <FormField
        form={form}
        name="displayName"
        label={words.name}
        autoCapitalize="words"
        autoComplete="off"
      />
      <Controller
        control={form.control}
        name="role"
        render={({ field }) => <RoleChoice value={field.value} onChange={field.onChange} />}
      />
      <FormFooter form={form} label={words.sendInvitation} />
    </Sheet>
  );
}
