import { newSavedReply } from '@sales-chat/core';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormField, FormFooter, useSchemaForm } from '@/components/forms/Form';
import { ConfirmAction } from '@/components/shared/Dialog';
import { Button } from '@/components/ui';
import { commonStrings, useStrings } from '@/i18n';
import { composerStrings } from '@/i18n/strings/composer';
import {
  deleteSavedReply,
  fetchSavedReply,
  saveReply,
  type Editing,
} from '@/stores/conversation/savedReplies';
import { space, typography } from '@/theme';
import { hasStatus } from '@/utils/errors';

interface SavedReplyFormProps {
  editing: Editing;
  /** Reports what is typed, so that it outlasts the sheet. */
  onChange: (editing: Editing) => void;
  onDone: () => void;
}

export function SavedReplyForm({ editing, onChange, onDone }: SavedReplyFormProps): ReactElement {
  const strings = useStrings(composerStrings);
  const common = useStrings(commonStrings);
  const [isDeleting, setIsDeleting] = useState(false);
  const { clientId } = editing;
  const [was, setWas] = useState(editing.was);
  const isSaved = useRef(false);
  const form = useSchemaForm({
    schema: newSavedReply,
    defaults: { title: editing.title, text: editing.text },
    fieldOf: { invalid_saved_reply_title: 'title', invalid_saved_reply_text: 'text' },
    async onSubmit(reply) {
      await saveReply({ ...reply, was, clientId }).catch(async (error: unknown) => {
        // The refusal shows the newer words, so the next Save may replace them.
        if (was && hasStatus(error, 409)) setWas((await fetchSavedReply(was)) ?? was);
        throw error;
      });
      isSaved.current = true;
      onDone();
    },
  });
  const [title, text] = useWatch({ control: form.control, name: ['title', 'text'] });
  useEffect(() => {
    // A saved form empties itself, maybe before it is gone, and that must not open it again.
    if (!isSaved.current) onChange({ was, clientId, title, text });
  }, [was, clientId, title, text, onChange]);

  return (
    <>
      <FormField form={form} name="title" label={strings.savedTitle} />
      <FormField
        multiline
        form={form}
        name="text"
        label={strings.savedText}
        help={strings.savedTextHelp}
        returnKeyType="default"
        submitBehavior="newline"
        onSubmitEditing={undefined}
        style={styles.text}
      />
      {/* A second tap must not replace newer words that nobody has had time to read. */}
      <FormFooter guarded form={form} label={common.save} />
      <View style={styles.others}>
        <Button variant="text" label={common.cancel} onPress={onDone} />
        {was ? (
          <Button variant="dangerText" label={strings.delete} onPress={() => setIsDeleting(true)} />
        ) : null}
      </View>
      {isDeleting && was ? (
        <ConfirmAction
          title={strings.deleteTitle}
          message={strings.deleteHelp}
          confirmLabel={strings.delete}
          action={() => deleteSavedReply(was.id).then(onDone)}
          onClose={() => setIsDeleting(false)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  text: { height: 132, lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
  others: { marginTop: -space.sm, flexDirection: 'row', justifyContent: 'space-around' },
});
