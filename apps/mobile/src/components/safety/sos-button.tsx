import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PillButton } from '@/components/common/pill-button';
import { RoundButton } from '@/components/common/round-button';
import { space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useTranslation } from '@/hooks/use-translation';
import { openSos } from '@/stores/sos';

export function SosButton({ rideId }: { rideId: string }): ReactElement {
  const t = useTranslation();
  return (
    <RoundButton
      captioned
      kind="danger"
      icon="alarm-light"
      label={t('trip.sos.action')}
      onPress={() => openSos(rideId)}
    />
  );
}

/** For the top of a screen that has no row of safety buttons. */
export function SosPill({ rideId }: { rideId: string }): ReactElement {
  const t = useTranslation();
  return (
    <PillButton
      kind="danger"
      size="small"
      icon="alarm-light"
      label={t('trip.sos.action')}
      onPress={() => openSos(rideId)}
      style={[styles.pill, { backgroundColor: usePalette().card }]}
    />
  );
}

const styles = StyleSheet.create({
  pill: { marginLeft: 'auto', paddingHorizontal: space.md, gap: space.xs },
});
