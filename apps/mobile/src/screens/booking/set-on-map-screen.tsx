import type { LatLng, Stop } from '@ride/contract';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapTopBar } from '@/components/booking/map-top-bar';
import { AppText } from '@/components/common/app-text';
import { MapPanel } from '@/components/common/map-panel';
import { PillButton } from '@/components/common/pill-button';
import { StopMark } from '@/components/common/stop-mark';
import { CityMap } from '@/components/map/city-map';
import { RecentreButton } from '@/components/map/recentre-button';
import { space } from '@/constants/theme';
import { useCity } from '@/hooks/use-account';
import { useCurrentLocation, useNamedPoint } from '@/hooks/use-current-location';
import { useMapFrame } from '@/hooks/use-map-frame';
import { useTranslation } from '@/hooks/use-translation';
import type { ScreenProps } from '@/navigation/screen-params';
import { setTripEnd, useTripDraft } from '@/stores/trip-draft';
import { splitAddress } from '@/utils/addresses';
import { errorMessage } from '@/utils/error-message';

export function SetOnMapScreen({ navigation, route }: ScreenProps<'SetOnMap'>): ReactElement {
  const { editing } = route.params;
  const other = editing === 'pickup' ? 'dropoff' : 'pickup';
  const t = useTranslation();
  const city = useCity();
  const frame = useMapFrame();
  const here = useCurrentLocation();
  const draft = useTripDraft();
  const ends = { pickup: draft.pickup ?? here.stop, dropoff: draft.dropoff };
  const [start] = useState<LatLng>(() => {
    const { lat, lng } = ends[editing] ?? ends[other] ?? city.centre;
    return { lat, lng };
  });
  const [centre, setCentre] = useState(start);
  const naming = useNamedPoint(centre);
  const named = naming.isPlaceholderData ? undefined : naming.data;
  const { name, rest } = splitAddress(named?.stop.address ?? t('booking.pin.naming'));

  function confirm(stop: Stop): void {
    setTripEnd(editing, stop);
    if (ends[other]) navigation.replace('RideOptions');
    else navigation.popTo('Search', { editing: other });
  }

  function problem(): string | undefined {
    if (naming.isError) return errorMessage(naming.error, t);
    return named && !named.inServiceArea ? t('problems.refusal.outside_city') : undefined;
  }

  return (
    <View style={styles.screen}>
      <CityMap
        camera={{ centre: start, zoom: 16, key: frame.cameraKey }}
        padding={frame.padding}
        ownPosition={here.stop}
        centrePin={editing}
        onUserPan={frame.onUserPan}
        onCentreChange={({ lat, lng }) => setCentre({ lat, lng })}
      />
      <MapTopBar onBack={navigation.goBack} onHeightChange={frame.onTopHeight} />
      <MapPanel
        onHeightChange={frame.onPanelHeight}
        floating={frame.panned && <RecentreButton label={t('booking.pin.reset')} onPress={frame.recentre} />}
        header={
          <>
            <AppText kind="title" role="heading">
              {t(`booking.pin.${editing}`)}
            </AppText>
            {/* Its height never changes, since that would shift the map under the pin. */}
            <View aria-live="polite" style={styles.address}>
              <StopMark end={editing} />
              <View style={styles.words}>
                {problem() ? (
                  <AppText tone="danger" numberOfLines={2}>
                    {problem()}
                  </AppText>
                ) : (
                  <>
                    <AppText weight="medium" numberOfLines={1}>
                      {name}
                    </AppText>
                    <AppText kind="small" tone="quiet" numberOfLines={1}>
                      {(frame.panned && rest) || t('booking.pin.help')}
                    </AppText>
                  </>
                )}
              </View>
            </View>
          </>
        }
        footer={
          <PillButton
            label={t(`booking.pin.confirm.${editing}`)}
            disabled={!named?.inServiceArea}
            onPress={() => named && confirm(named.stop)}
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
