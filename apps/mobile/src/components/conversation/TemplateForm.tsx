import { fillTemplate, singleLine, type Template } from '@sales-chat/core';
import IconSquare from '@tabler/icons-react-native/IconSquare';
import IconSquareCheck from '@tabler/icons-react-native/IconSquareCheck';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { TextField } from '@/components/forms/TextField';
import { Button, Icon, Text, Touchable } from '@/components/ui';
import { useStrings } from '@/i18n';
import { replyWindowStrings } from '@/i18n/strings/replyWindow';
import { radius, space, themedStyles, TOUCH_TARGET } from '@/theme';
import { vibrate } from '@/utils/vibrate';

interface TemplateFormProps {
  template: Template;
  values: Record<string, string>;
  hasFollowUp: boolean;
  onChange: (values: Record<string, string>) => void;
  onSend: (remindTomorrow: boolean) => void;
  onChooseAnother?: () => void;
}

/** A template's values, under the text that the client will read. */
export function TemplateForm(props: TemplateFormProps): ReactElement {
  const { template, values, hasFollowUp, onChange, onSend, onChooseAnother } = props;
  const strings = useStrings(replyWindowStrings);
  const styles = useStyles();
  // A template seldom answers the client's question, but a time already promised must not move unasked.
  const [remind, setRemind] = useState(!hasFollowUp);
  const [hasTried, setHasTried] = useState(false);
  const isMissing = (key: string): boolean => singleLine(values[key] ?? '') === '';

  function send(): void {
    if (!template.parameters.some(({ key }) => isMissing(key))) return onSend(remind);
    setHasTried(true);
    vibrate('failed');
  }

  return (
    <>
      <View style={styles.preview}>
        <Text align="auto">{fillTemplate(template.text, values)}</Text>
      </View>
      {template.parameters.map(({ key }) => (
        <TextField
          key={key}
          inSheet
          label={strings.valueFor(`{{${key}}}`)}
          value={values[key]}
          onChangeText={(value) => onChange({ ...values, [key]: value })}
          submitBehavior="blurAndSubmit"
          error={hasTried && isMissing(key) ? strings.valueMissing : undefined}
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
        <Text variant="footnote" color="secondary">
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
  check: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  checkLabel: { flex: 1 },
}));
