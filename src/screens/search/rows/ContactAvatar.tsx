import type { ReactElement } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import type { ContactItem } from '../../../search/sources/contactsSource';
import { FONTS, PILL_RADIUS } from '../../../theme/theme';

/** Each contrasts at least 4.5:1 with white. */
const AVATAR_COLORS = [
  '#B3523A',
  '#4666B8',
  '#1F7A5A',
  '#7C55C7',
  '#A8456F',
  '#8A6414',
  '#1F7589',
];

interface ContactAvatarProps {
  contact: ContactItem;
  size?: number;
}

function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap(word => word.match(/\p{L}/u) ?? []);
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  return initials.join('').toUpperCase();
}

function pickColor(name: string): string {
  const hash = name
    .split('')
    .reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[hash % AVATAR_COLORS.length];
}

export function ContactAvatar({
  contact,
  size = 40,
}: ContactAvatarProps): ReactElement {
  const initials = getInitials(contact.label);
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {
          width: size,
          height: size,
          backgroundColor: pickColor(contact.label),
        },
      ]}
    >
      {initials ? (
        <Text
          allowFontScaling={false}
          style={[styles.initials, { fontSize: size * 0.36 }]}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="user-round" size={size / 2} tint="white" />
      )}
      {contact.photoUri !== null && (
        <Image
          testID="contact-photo"
          source={{ uri: contact.photoUri }}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
    overflow: 'hidden',
  },
  initials: {
    color: 'white',
    fontFamily: FONTS.semiBold,
    includeFontPadding: false,
  },
});
