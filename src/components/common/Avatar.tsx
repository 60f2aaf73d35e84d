import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { getInitials } from '@/domain/initials';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import { TONES, type Tone } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

import { Icon } from './Icon';
import { Text } from './Text';

const AVATAR_TONES: Tone[] = ['accent', 'success', 'danger', 'info', 'purple', 'teal'];

/** The same name always gets the same tone. */
function getAvatarTone(name: string): Tone {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'accent';
}

/** Covers the initials, which therefore show while the photo loads and when its file is missing. */
function AvatarPhoto({ hash }: { hash: string }) {
  const uri = usePhotoUri(hash);
  if (!uri) return null;
  return (
    <Image
      source={{ uri }}
      recyclingKey={hash}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}

interface AvatarProps {
  /** Empty for a walk-in or a deleted customer. */
  name: string;
  photoHash?: string | null;
  size?: number;
}

export function Avatar({ name, photoHash, size = 44 }: AvatarProps) {
  const { colors } = useTheme();
  const { foreground, tint } = TONES[name === '' ? 'neutral' : getAvatarTone(name)];
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[tint] }}
    >
      {name === '' ? (
        <Icon name="account-outline" size={size / 2} color={foreground} />
      ) : (
        <Text
          isBold
          color={foreground}
          allowFontScaling={false}
          style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
        >
          {getInitials(name)}
        </Text>
      )}
      {photoHash && <AvatarPhoto hash={photoHash} />}
    </View>
  );
}
