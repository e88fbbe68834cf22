import type { Ride } from '@ride/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { PillButton } from '@/components/common/pill-button';
import { toast, toastFailure } from '@/components/common/toasts';
import { radius, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useTranslation } from '@/hooks/use-translation';
import { api } from '@/services/api';
import { resync } from '@/services/live-sync';
import { queries, queryClient } from '@/services/queries';

/** The open trip link, and the way to revoke it. One row, since it takes its height from the map. */
export function SharedLink({ ride: { id: rideId, shareUrl, shared } }: { ride: Ride }): ReactElement | null {
  const t = useTranslation();
  const palette = usePalette();
  const revoke = useMutation({
    async mutationFn() {
      await api.stopSharing({ rideId });
      await Promise.all([resync(), queryClient.invalidateQueries(queries.receipt(rideId))]);
    },
    onSuccess: () => toast(t('trip.share.stopped')),
    onError: toastFailure,
  });
  if (!shareUrl) return null;
  return (
    <View style={[styles.row, { backgroundColor: palette.goldTint }]}>
      <Icon name="link-variant" size={20} tone="goldText" />
      <View aria-live="polite" style={styles.words}>
        <AppText kind="small" weight="medium">
          {t(shared ? 'trip.share.on' : 'trip.share.stillOpen')}
        </AppText>
        <AppText kind="caption" tone="quiet" numberOfLines={1} selectable testID="trip-link">
          {shareUrl}
        </AppText>
      </View>
      <PillButton
        kind="link"
        size="small"
        label={t('trip.share.stop')}
        busy={revoke.isPending}
        onPress={() => revoke.mutate()}
        style={styles.stop}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md, borderRadius: radius.option },
  words: { flex: 1, paddingVertical: space.xs, paddingLeft: space.sm },
  stop: { maxWidth: '55%', paddingHorizontal: space.md },
});
