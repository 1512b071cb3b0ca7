import { fillTemplate, templateValueProblem, type ConversationRow, type Template } from '@sales-chat/core';
import IconSquare from '@tabler/icons-react-native/IconSquare';
import IconSquareCheck from '@tabler/icons-react-native/IconSquareCheck';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { TextField } from '@/components/forms/TextField';
import { Row, RowGroup } from '@/components/shared/Row';
import { Sheet } from '@/components/shared/Sheet';
import { Button, Icon, LoadingOrError, Text, Touchable } from '@/components/ui';
import { describeProblem, useStrings } from '@/i18n';
import { replyWindowStrings } from '@/i18n/strings/replyWindow';
import type { Coverage } from '@/stores/conversation/actions';
import { sendTemplate } from '@/stores/conversation/answers';
import { setFollowUp, tomorrowMorning, useFollowUp } from '@/stores/conversation/followUps';
import { startingValues, useTemplates, valueLabel } from '@/stores/conversation/templates';
import { serverNow } from '@/stores/shared/clock';
import { radius, ROW, space, themedStyles, TOUCH_TARGET } from '@/theme';
import { vibrate } from '@/utils/vibrate';

interface TemplateSheetProps {
  row: ConversationRow;
  /** What the template will answer. The sheet is open while there is one. */
  coverage: Coverage | null;
  onSent: () => void;
  onClose: () => void;
}

const keyOf = ({ name, language }: Template): string => `${name.replaceAll('_', ' ')} · ${language}`;

const preview = ({ text }: Template, values: Record<string, string>): string =>
  fillTemplate(text, values, (key) => `[${valueLabel(key)}]`);

/** Values that were typed outlast a closed sheet. */
export function TemplateSheet({ row, coverage, onSent, onClose }: TemplateSheetProps): ReactElement | null {
  const strings = useStrings(replyWindowStrings);
  const { data: templates, error, refetch } = useTemplates(row);
  const followUp = useFollowUp(row);
  const [chosenKey, setChosenKey] = useState<string>();
  const [typed, setTyped] = useState<Record<string, Record<string, string>>>({});
  if (coverage === null) return null;

  const valuesOf = (template: Template): Record<string, string> =>
    typed[keyOf(template)] ?? startingValues(template, row);
  const isOnly = templates?.length === 1;
  const chosen = templates?.find((template) => isOnly || keyOf(template) === chosenKey);

  const send = async (template: Template, values: Record<string, string>, remind: boolean): Promise<void> => {
    onClose();
    const reply = await sendTemplate(row, template, values, coverage);
    if (!reply) return;
    setChosenKey(undefined);
    onSent();
    const note = followUp?.note ?? row.dueNote ?? '';
    if (remind) await setFollowUp(row.id, tomorrowMorning(serverNow()), note, reply.clientId);
  };

  function content(): ReactElement {
    if (chosen) {
      return (
        <TemplateForm
          key={keyOf(chosen)}
          template={chosen}
          firstValues={valuesOf(chosen)}
          hasFollowUp={followUp !== null || coverage?.keepFollowUps === true}
          onChange={(values) => setTyped({ ...typed, [keyOf(chosen)]: values })}
          onSend={(values, remind) => void send(chosen, values, remind)}
          onChooseAnother={isOnly ? undefined : () => setChosenKey(undefined)}
        />
      );
    }
    if (!templates) return <LoadingOrError error={error} onRetry={refetch} />;
    if (templates.length === 0) return <Text>{strings.noneApproved}</Text>;
    return (
      <RowGroup>
        {templates.map((template) => (
          <Row key={keyOf(template)} label={keyOf(template)} onPress={() => setChosenKey(keyOf(template))}>
            <Text variant="footnote" numberOfLines={3}>
              {preview(template, valuesOf(template)).replace(/\s+/g, ' ')}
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

interface TemplateFormProps {
  template: Template;
  firstValues: Record<string, string>;
  hasFollowUp: boolean;
  onChange: (values: Record<string, string>) => void;
  onSend: (values: Record<string, string>, remindTomorrow: boolean) => void;
  onChooseAnother?: () => void;
}

/** A template's values, under the text that the client will read. */
function TemplateForm(props: TemplateFormProps): ReactElement {
  const { template, firstValues, hasFollowUp, onChange, onSend, onChooseAnother } = props;
  const strings = useStrings(replyWindowStrings);
  const styles = useStyles();
  // Kept here, as props reach a sheet's content a render late, which would move the caret and drop keystrokes.
  const [values, setValues] = useState(firstValues);
  // A template seldom settles the client's question, so a reminder is ticked, unless it would replace one.
  const [remind, setRemind] = useState(!hasFollowUp);
  const [hasTried, setHasTried] = useState(false);

  function change(key: string, value: string): void {
    setValues({ ...values, [key]: value });
    onChange({ ...values, [key]: value });
  }

  function errorOf(key: string): string | undefined {
    const problem = templateValueProblem(template, values, key);
    if (problem === 'template_too_long') return describeProblem(problem);
    return problem && hasTried ? strings.valueMissing : undefined;
  }

  function send(): void {
    if (!template.parameters.some(({ key }) => templateValueProblem(template, values, key)))
      return onSend(values, remind);
    setHasTried(true);
    vibrate('failed');
  }

  return (
    <>
      <View style={styles.preview}>
        <Text align="auto">{preview(template, values)}</Text>
      </View>
      {template.parameters.map(({ key }) => (
        <TextField
          key={key}
          label={valueLabel(key)}
          value={values[key]}
          onChangeText={(value) => change(key, value)}
          submitBehavior="blurAndSubmit"
          error={errorOf(key)}
        />
      ))}
      <View style={styles.footer}>
        <Touchable
          role="checkbox"
          aria-checked={remind}
          onPress={() => setRemind(!remind)}
          style={styles.check}
        >
          <Icon
            glyph={remind ? IconSquareCheck : IconSquare}
            size={24}
            color={remind ? 'accentText' : 'secondary'}
          />
          <Text style={styles.checkLabel}>{strings.remindTomorrow}</Text>
        </Touchable>
        <Text variant="footnote">
          {template.category === 'MARKETING' ? strings.marketingCharge : strings.charge}
        </Text>
        <Button size="large" label={strings.sendTemplate} onPress={send} />
        {onChooseAnother && <Button variant="text" label={strings.otherTemplate} onPress={onChooseAnother} />}
      </View>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  preview: { padding: space.md, borderRadius: radius.lg, backgroundColor: colors.selected },
  footer: { gap: space.sm, marginTop: -space.sm },
  check: { ...ROW, minHeight: TOUCH_TARGET, gap: space.sm },
  checkLabel: { flex: 1 },
}));
