import type { PhotoKind } from '@ride/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { Icon } from '@/components/common/icon';
import { Notice } from '@/components/common/notice';
import { OpenSettingsButton } from '@/components/common/open-settings-button';
import { PillButton } from '@/components/common/pill-button';
import { radius, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useTranslation } from '@/hooks/use-translation';
import { pickPhoto, uploadDraftPhoto, usePhotoUploads } from '@/services/driver/application-photos';
import { useApplicationDraft } from '@/stores/application-draft';
import { errorMessage } from '@/utils/error-message';

import { PhotoPreview } from './photo-preview';

export function PhotoCard({ kind, checked }: { kind: PhotoKind; checked: boolean }): ReactElement {
  const t = useTranslation();
  const photo = useApplicationDraft((draft) => draft.photos[kind]);
  const work = usePhotoUploads((all) => all[kind]);
  const name = t(`driver.photo.${kind}.name`);
  const uploading = work?.state === 'uploading';
  const unsent = photo !== undefined && photo.id === undefined && !uploading;
  const named = (action: string): { label: string; 'aria-label': string } => ({
    label: action,
    'aria-label': t('driver.photo.action', { action, photo: name }),
  });

  let problem: string | undefined;
  if (work?.state === 'failed') problem = errorMessage(work.error, t);
  else if (work?.state === 'camera-denied') problem = t('driver.photo.cameraDenied');
  else if (unsent) problem = t('driver.photo.unsent');
  else if (checked && !photo && !uploading) problem = t('driver.photo.missing');

  return (
    <Card>
      <View style={styles.row}>
        <PhotoPreview kind={kind} photo={photo} width={96} />
        <View style={styles.words}>
          <AppText weight="medium">{name}</AppText>
          {uploading && <UploadBar share={work.share} />}
          {work?.state === 'failed' && photo?.id !== undefined && (
            <AppText kind="small" tone="quiet">
              {t('driver.photo.earlierKept')}
            </AppText>
          )}
          {!uploading && work?.state !== 'failed' && photo?.id !== undefined && (
            <View style={styles.done}>
              <Icon name="check-circle" size={16} tone="success" />
              <AppText kind="small" weight="medium" tone="success">
                {t('driver.photo.uploaded')}
              </AppText>
            </View>
          )}
          {!uploading && photo?.id === undefined && (
            <AppText kind="small" tone="quiet">
              {t(`driver.photo.${kind}.tip`)}
            </AppText>
          )}
        </View>
      </View>
      {problem !== undefined && (
        <Notice kind="danger" text={problem}>
          {unsent && (
            <PillButton size="small" {...named(t('common.retry'))} onPress={() => uploadDraftPhoto(kind)} />
          )}
          {work?.state === 'camera-denied' && <OpenSettingsButton />}
        </Notice>
      )}
      <View style={styles.actions}>
        <PillButton
          kind="tinted"
          size="small"
          icon="camera-outline"
          {...named(t(photo ? 'driver.photo.retake' : 'driver.photo.take'))}
          disabled={uploading}
          onPress={() => pickPhoto(kind, 'camera')}
          style={styles.action}
        />
        <PillButton
          kind="tinted"
          size="small"
          icon="image-outline"
          {...named(t('driver.photo.choose'))}
          disabled={uploading}
          onPress={() => pickPhoto(kind, 'library')}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

function UploadBar({ share }: { share: number }): ReactElement {
  const t = useTranslation();
  const palette = usePalette();
  const percent = Math.round(share * 100);
  const label = t('driver.photo.uploading', { percent });
  return (
    <>
      <AppText kind="small" tone="quiet">
        {label}
      </AppText>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuenow={percent}
        style={[styles.track, { backgroundColor: palette.hairline }]}
      >
        <View style={[styles.track, { width: `${percent}%`, backgroundColor: palette.gold }]} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xs },
  done: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, paddingHorizontal: space.md },
  track: { height: 4, borderRadius: radius.pill },
});
