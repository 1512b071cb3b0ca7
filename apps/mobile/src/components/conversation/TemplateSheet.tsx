import { fillTemplate, type ConversationRow, type Template } from '@sales-chat/core';
import { useState, type ReactElement } from 'react';
import { Row, RowGroup } from '@/components/shared/Row';
import { Sheet } from '@/components/shared/Sheet';
import { ErrorView, LoadingView, Text } from '@/components/ui';
import { describeProblem, useStrings } from '@/i18n';
import { replyWindowStrings } from '@/i18n/strings/replyWindow';
import { sendTemplate } from '@/stores/conversation/answers';
import { setFollowUp, tomorrowMorning, useFollowUp } from '@/stores/conversation/followUps';
import { startingValues, useTemplates } from '@/stores/conversation/templates';
import { serverNow } from '@/stores/shared/clock';
import { TemplateForm } from './TemplateForm';

interface TemplateSheetProps {
  row: ConversationRow;
  /** What the template will answer. The sheet is open while there is one. */
  seenSeq: number | null;
  onSent: () => void;
  onClose: () => void;
}

const keyOf = ({ name, language }: Template): string => `${name.replaceAll('_', ' ')} · ${language}`;

/** Values that were typed outlast a closed sheet. */
export function TemplateSheet({ row, seenSeq, onSent, onClose }: TemplateSheetProps): ReactElement | null {
  const strings = useStrings(replyWindowStrings);
  const { data: templates, error, refetch } = useTemplates(row);
  const followUp = useFollowUp(row);
  const [chosenKey, setChosenKey] = useState<string>();
  const [typed, setTyped] = useState<Record<string, Record<string, string>>>({});
  if (seenSeq === null) return null;

  const valuesOf = (template: Template): Record<string, string> =>
    typed[keyOf(template)] ?? startingValues(template, row);
  const isOnly = templates?.length === 1;
  const chosen = templates?.find((template) => isOnly || keyOf(template) === chosenKey);

  const send = async (template: Template, remind: boolean): Promise<void> => {
    onClose();
    if (!(await sendTemplate(row, template, valuesOf(template), seenSeq))) return;
    setChosenKey(undefined);
    onSent();
    if (remind) await setFollowUp(row.id, tomorrowMorning(serverNow()), followUp?.note ?? row.dueNote ?? '');
  };

  function content(): ReactElement {
    if (chosen) {
      return (
        <TemplateForm
          template={chosen}
          values={valuesOf(chosen)}
          hasFollowUp={followUp !== null}
          onChange={(values) => setTyped({ ...typed, [keyOf(chosen)]: values })}
          onSend={(remind) => void send(chosen, remind)}
          onChooseAnother={isOnly ? undefined : () => setChosenKey(undefined)}
        />
      );
    }
    if (!templates)
      return error ? <ErrorView message={describeProblem(error)} onRetry={refetch} /> : <LoadingView />;
    if (templates.length === 0) return <Text>{strings.noneApproved}</Text>;
    return (
      <RowGroup>
        {templates.map((template) => (
          <Row key={keyOf(template)} label={keyOf(template)} onPress={() => setChosenKey(keyOf(template))}>
            <Text variant="footnote" color="secondary" numberOfLines={3}>
              {fillTemplate(template.text, valuesOf(template)).replace(/\s+/g, ' ')}
            </Text>
          </Row>
        ))}
      </RowGroup>
    );
  }

  return (
    <Sheet title={strings.useTemplate} onClose={onClose}>
      {content()}
    </Sheet>
  );
}
