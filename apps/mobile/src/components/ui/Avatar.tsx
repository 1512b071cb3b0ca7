import IconUser from '@tabler/icons-react-native/IconUser';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CENTRED, radius } from '@/theme';
import { avatarFills } from '@/theme/colors';
import { Icon } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  url?: string | null;
  size?: number;
}

/** Letters only: a phone number or an emoji makes no initials. */
function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => /\p{L}/u.exec(word)?.[0] ?? []);
  return letters.slice(0, 2).join('').toUpperCase();
}

function fillOf(name: string): string | undefined {
  const hash = Array.from(name).reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 9973, 7);
  return avatarFills[hash % avatarFills.length];
}

/** The initials lie under the photo, so they show while it loads and if its link has expired. */
export function Avatar({ name, url, size = 48 }: AvatarProps): ReactElement {
  const initials = initialsOf(name);
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: fillOf(name) }]}>
      {initials ? (
        <Text
          variant="name"
          color="onFill"
          allowFontScaling={false}
          style={{ fontSize: size * 0.4, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon glyph={IconUser} size={size / 2} color="onFill" />
      )}
      {url ? <Image source={url} recyclingKey={url} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { ...CENTRED, borderRadius: radius.full, overflow: 'hidden' },
});
