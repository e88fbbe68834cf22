import type { PhotoKind } from '@ride/contract';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePrivatePhoto } from '@/components/common/avatar';
import { DocumentDrawing } from '@/components/svg/document-drawing';
import { radius } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useTranslation } from '@/hooks/use-translation';
import type { DraftPhoto } from '@/stores/application-draft';

interface Props {
  kind: PhotoKind;
  photo: DraftPhoto | undefined;
  width: number;
}

/** The photo as our staff will see it, or a sketch of what it should show. */
export function PhotoPreview({ kind, photo, width }: Props): ReactElement {
  const t = useTranslation();
  const palette = usePalette();
  const uploaded = usePrivatePhoto(photo?.id);
  const source = photo && photo.id === undefined ? { uri: photo.uri } : uploaded;
  return (
    <View style={[styles.frame, { width, height: width * 0.75, backgroundColor: palette.goldTint }]}>
      {!photo && <DocumentDrawing kind={kind} width={width} />}
      {source && (
        <Image
          source={source}
          accessibilityLabel={t(`driver.photo.${kind}.name`)}
          cachePolicy="memory"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'flex-start', borderRadius: radius.tile, overflow: 'hidden' },
});
