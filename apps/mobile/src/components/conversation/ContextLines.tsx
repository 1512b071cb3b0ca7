import { describeQuote, type Message } from '@sales-chat/core';
import IconArrowForwardUp from '@tabler/icons-react-native/IconArrowForwardUp';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconTag from '@tabler/icons-react-native/IconTag';
import IconTemplate from '@tabler/icons-react-native/IconTemplate';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconLabel, Text } from '@/components/ui';
import { useLanguage, useStrings } from '@/i18n';
import { conversationStrings } from '@/i18n/strings/conversation';
import { space, useTheme, type ColorRole } from '@/theme';

export function hasContext({
  isCorrection,
  forwarded,
  fromGroup,
  template,
  product,
  quoted,
}: Message): boolean {
  return isCorrection || forwarded || fromGroup || Boolean(template ?? product ?? quoted);
}

/** The lines above a message's words that say where it came from and what it is about. */
export function ContextLines({ message, ink }: { message: Message; ink: ColorRole }): ReactElement {
  const strings = useStrings(conversationStrings);
  const language = useLanguage();
  const { colors } = useTheme();
  const { isCorrection, forwarded, fromGroup, template, product, quoted } = message;
  const labels = [
    { glyph: IconPencil, text: isCorrection && strings.correction },
    { glyph: IconArrowForwardUp, text: forwarded && strings.forwarded },
    { glyph: IconUsers, text: fromGroup && strings.fromGroup },
    { glyph: IconTemplate, text: template && strings.template },
    { glyph: IconTag, text: product && strings.aboutProduct(product) },
  ];
  return (
    <>
      {labels.map(({ glyph, text }) =>
        text ? <IconLabel key={text} glyph={glyph} text={text} color={ink} variant="captionStrong" /> : null,
      )}
      {quoted && (
        <View testID="quote" style={[styles.quote, { borderLeftColor: colors[ink] }]}>
          <Text variant="footnote" color={ink} align="auto" numberOfLines={2}>
            {describeQuote(quoted.text, language)}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  quote: { marginVertical: 2, paddingLeft: space.sm, borderLeftWidth: 2 },
});
