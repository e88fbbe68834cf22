import { type LatLng, metresBetween, type Stop } from '@ride/contract';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { MapPanel } from '@/components/common/map-panel';
import { PillButton } from '@/components/common/pill-button';
import { StopMark } from '@/components/common/stop-mark';
import { CityMap } from '@/components/map/city-map';
import { RecentreButton } from '@/components/map/recentre-button';
import { space } from '@/constants/theme';
import { useCurrentLocation, useNamedPoint } from '@/hooks/use-current-location';
import { useFormat } from '@/hooks/use-format';
import { useMapFrame } from '@/hooks/use-map-frame';
import { useTranslation } from '@/hooks/use-translation';
import type { TripEnd } from '@/stores/trip-draft';
import { splitAddress } from '@/utils/addresses';
import { errorMessage } from '@/utils/error-message';
import { walkBetween } from '@/utils/walks';

import { MapTopBar } from './map-top-bar';

/** A pin that is moved further than this is no longer a correction of the typed address. */
const SAME_ADDRESS_M = 150;

interface Props {
  title: string;
  /** Only its first value counts. */
  start: LatLng;
  /** Kept in place of the map's own while the pin stays near the start. */
  address?: string;
  end: TripEnd;
  confirmLabel: string;
  onConfirm: (stop: Stop) => void;
  onBack: () => void;
}

/** A map that is moved under a fixed pin, which names the address and shows where a driver would stop. */
export function PinPicker(props: Props): ReactElement {
  const { title, address, end, confirmLabel, onConfirm, onBack } = props;
  const t = useTranslation();
  const format = useFormat();
  const frame = useMapFrame();
  const here = useCurrentLocation();
  const [start] = useState<LatLng>({ lat: props.start.lat, lng: props.start.lng });
  // Null while the map moves, when nobody knows yet what will be under the pin.
  const [centre, setCentre] = useState<LatLng | null>(start);
  const naming = useNamedPoint(centre);
  const named = naming.isPlaceholderData ? undefined : naming.data;
  const keepsAddress = address && named && metresBetween(named.stop, start) <= SAME_ADDRESS_M;
  const stop = keepsAddress ? { ...named.stop, address } : named?.stop;
  const { name, rest } = splitAddress(stop?.address ?? t('booking.pin.naming'));
  const walks = named?.stopPoint ? walkBetween(end, named.stop, named.stopPoint) : [];

  function problem(): string | undefined {
    if (naming.isError) return errorMessage(naming.error, t);
    if (named && !named.inServiceArea) return t('problems.refusal.outside_city');
    return named?.stopPoint === null ? t('stops.farFromRoad') : undefined;
  }

  function detail(): string {
    if (walks.length > 0) return t(`stops.walk.${end}`, { distance: format.distance(walks[0].distanceM) });
    return (frame.panned && rest) || t('booking.pin.help');
  }

  return (
    <View style={styles.screen}>
      <CityMap
        camera={{ centre: start, zoom: 16, key: frame.cameraKey }}
        padding={frame.padding}
        ownPosition={here.stop}
        centrePin={end}
        walks={walks}
        onUserPan={frame.onUserPan}
        onMoveStart={() => setCentre(null)}
        onCentreChange={({ lat, lng }) => setCentre({ lat, lng })}
      />
      <MapTopBar onBack={onBack} onHeightChange={frame.onTopHeight} />
      <MapPanel
        onHeightChange={frame.onPanelHeight}
        floating={frame.panned && <RecentreButton label={t('booking.pin.reset')} onPress={frame.recentre} />}
        header={
          <>
            <AppText kind="title" role="heading">
              {title}
            </AppText>
            {/* Its height never changes, since that would shift the map under the pin. */}
            <View aria-live="polite" style={styles.address}>
              <StopMark end={end} />
              <View style={styles.words}>
                {problem() ? (
                  <AppText kind="small" tone="danger" numberOfLines={2}>
                    {problem()}
                  </AppText>
                ) : (
                  <>
                    <AppText weight="medium" numberOfLines={1}>
                      {name}
                    </AppText>
                    <AppText kind="small" tone="quiet" numberOfLines={1}>
                      {detail()}
                    </AppText>
                  </>
                )}
              </View>
            </View>
          </>
        }
        footer={
          <PillButton
            label={confirmLabel}
            disabled={!stop || problem() !== undefined}
            onPress={() => stop && onConfirm(stop)}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  address: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
