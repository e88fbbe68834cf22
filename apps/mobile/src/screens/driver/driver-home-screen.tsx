import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapTopBar } from '@/components/booking/map-top-bar';
import { MapPanel } from '@/components/common/map-panel';
import { LoadingState } from '@/components/common/states';
import { ApplyPrompt } from '@/components/driver/home/apply-prompt';
import { DutyMap } from '@/components/driver/home/duty-map';
import { DutyPanel } from '@/components/driver/home/duty-panel';
import { EarningsPill } from '@/components/driver/home/earnings-pill';
import { RequestCard } from '@/components/driver/home/request-card';
import { useMapAvailable } from '@/components/map/city-map';
import { RecentreButton } from '@/components/map/recentre-button';
import { AfterRideSos } from '@/components/safety/after-ride-sos';
import { useTranslation } from '@/hooks/use-translation';
import { useApplicationDraft } from '@/stores/application-draft';
import { useLive } from '@/stores/live';

export function DriverHomeScreen(): ReactElement {
  const t = useTranslation();
  const navigation = useNavigation();
  const hasMap = useMapAvailable();
  const profile = useLive((live) => live.driverProfile);
  const offer = useLive((live) => live.offer);
  const [barHeight, setBarHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);
  const [cameraKey, setCameraKey] = useState(0);
  const showsEarnings = !offer && (profile?.status === 'approved' || profile?.status === 'suspended');

  // Android ended the app while the camera was open: back to where the driver was.
  useEffect(() => {
    if (useApplicationDraft.getState().picking) navigation.navigate('DriverApplication');
  }, [navigation]);

  function panel(): ReactElement {
    if (offer) return <RequestCard key={offer.id} offer={offer} onHeightChange={setPanelHeight} />;
    if (profile === undefined) return <MapPanel header={<LoadingState />} onHeightChange={setPanelHeight} />;
    if (profile === null) return <ApplyPrompt onHeightChange={setPanelHeight} />;
    const recentre = hasMap && (
      <RecentreButton label={t('driver.home.recentre')} onPress={() => setCameraKey(cameraKey + 1)} />
    );
    return <DutyPanel profile={profile} floating={recentre} onHeightChange={setPanelHeight} />;
  }

  return (
    <View style={styles.fill}>
      <DutyMap
        vehicleType={profile?.vehicleType}
        offer={offer}
        padding={{ top: barHeight, bottom: panelHeight }}
        cameraKey={cameraKey}
      />
      <MapTopBar onHeightChange={setBarHeight}>
        <View style={styles.earnings}>{showsEarnings && <EarningsPill />}</View>
        <AfterRideSos />
      </MapTopBar>
      {panel()}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  earnings: { flex: 1, pointerEvents: 'box-none' },
});
