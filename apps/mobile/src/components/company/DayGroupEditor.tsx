import { type HoursSpan, MAX_SPANS_PER_DAY, WEEKDAYS } from '@sales-chat/core';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconX from '@tabler/icons-react-native/IconX';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, IconButton, Text } from '@/components/ui';
import { type DayGroup, type Weekday, withSpanAdded } from './dayGroups';
import { useLanguage, useStrings } from '@/i18n';
import { companyStrings } from '@/i18n/strings/company';
import { space } from '@/theme';
import { Choice, ChoiceGrid } from './ChoiceGrid';
import { TimeSheet, wordClock } from './TimeSheet';

/** Seven thumb-sized days need this much, at the usual text size. */
const WIDTH_FOR_A_WEEK = 356;

interface DayGroupEditorProps {
  group: DayGroup;
  /** Whether its last span may go, and the group with it. */
  isRemovable: boolean;
  onToggleDay: (day: Weekday) => void;
  onChangeSpans: (spans: HoursSpan[]) => void;
}

export function DayGroupEditor({
  group: { days, spans },
  isRemovable,
  onToggleDay,
  onChangeSpans,
}: DayGroupEditorProps): ReactElement {
  const words = useStrings(companyStrings);
  const { width, fontScale } = useWindowDimensions();
  return (
    <View style={styles.group}>
      <ChoiceGrid>
        {WEEKDAYS.map((day) => (
          <Choice
            key={day}
            role="checkbox"
            columns={width < WIDTH_FOR_A_WEEK * Math.max(fontScale, 1) ? 4 : 7}
            label={words.days[day].slice(0, 3)}
            name={words.days[day]}
            selected={days.includes(day)}
            onPress={() => onToggleDay(day)}
          />
        ))}
      </ChoiceGrid>
      {spans.map((span, index) => (
        <SpanEditor
          key={index}
          span={span}
          onChange={(changed) =>
            onChangeSpans(spans.map((other, position) => (position === index ? changed : other)))
          }
          onRemove={
            isRemovable || spans.length > 1
              ? () => onChangeSpans(spans.filter((_, position) => position !== index))
              : undefined
          }
        />
      ))}
      {spans.length < MAX_SPANS_PER_DAY && (
        <Button
          variant="text"
          size="small"
          icon={IconPlus}
          label={words.addSpan}
          onPress={() => onChangeSpans(withSpanAdded(spans))}
        />
      )}
    </View>
  );
}

interface SpanEditorProps {
  span: HoursSpan;
  onChange: (span: HoursSpan) => void;
  onRemove?: () => void;
}

function SpanEditor({ span, onChange, onRemove }: SpanEditorProps): ReactElement {
  const words = useStrings(companyStrings);
  const language = useLanguage();
  const [editing, setEditing] = useState<keyof HoursSpan | null>(null);
  const titles = { from: words.opens, to: words.closes };
  const time = (end: keyof HoursSpan): ReactElement => (
    <Button
      variant="outline"
      size="small"
      label={wordClock(span[end], language)}
      aria-label={`${titles[end]}: ${wordClock(span[end], language)}`}
      style={styles.time}
      onPress={() => setEditing(end)}
    />
  );
  return (
    <View>
      <View style={styles.span}>
        {time('from')}
        <Text aria-hidden variant="help" color="secondary">
          {words.to}
        </Text>
        {time('to')}
        {onRemove && (
          <IconButton glyph={IconX} size={18} color="secondary" label={words.removeSpan} onPress={onRemove} />
        )}
      </View>
      {span.to <= span.from && (
        <Text variant="footnote" color="secondary" align="center">
          {words.nextDay}
        </Text>
      )}
      {editing && (
        <TimeSheet
          title={titles[editing]}
          value={span[editing]}
          onChange={(clock) => onChange({ ...span, [editing]: clock })}
          onClose={() => setEditing(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm, padding: space.sm, paddingBottom: space.xs },
  span: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 2 },
  time: { flex: 1, paddingHorizontal: 0 },
});
