import { Image, type ImageSource } from 'expo-image';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { bearerHeader } from '@ride/client';

import { radius } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { api } from '@/services/api';
import { useTokens } from '@/services/tokens';

import { AppText } from './app-text';

/** A private photo as a source for expo-image. Show it with `cachePolicy="memory"`, to keep it off the disk. */
export function usePrivatePhoto(photoId: string | null | undefined): ImageSource | undefined {
  const token = useTokens((state) => state.tokens?.accessToken);
  return useMemo(
    () => (photoId && token ? { uri: api.photoUrl(photoId), headers: bearerHeader(token) } : undefined),
    [photoId, token],
  );
}

interface Props {
  name: string;
  photoId?: string | null;
  size?: number;
}

/** Initials, covered by the photo once it has loaded. The name stands beside it, so it has no label. */
export function Avatar({ name, photoId, size = 52 }: Props): ReactElement {
  const source = usePrivatePhoto(photoId);
  const initials = name.split(' ', 2).map((word) => [...word][0]);
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: usePalette().goldTint }]}
    >
      <AppText
        tone="goldText"
        weight="semibold"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {initials.join('').toUpperCase()}
      </AppText>
      {source && <Image alt="" source={source} cachePolicy="memory" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
