import { useNavigation } from '@react-navigation/native';
import { debtLevel, type DriverProfile, isStandardOption, withinBounds } from '@ride/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SettlingUp, SupportLine } from '@/components/account/support-contact';
import { AppText } from '@/components/common/app-text';
import { MapPanel } from '@/components/common/map-panel';
import { MenuRow } from '@/components/common/menu-row';
import { Notice } from '@/components/common/notice';
import { NotificationsNotice } from '@/components/common/notifications-notice';
import { VehicleSideView } from '@/components/svg/vehicle-side-view';
import { space } from '@/constants/theme';
import { useCity } from '@/hooks/use-account';
import { useTranslation } from '@/hooks/use-translation';
import { useNotificationsRefused } from '@/services/push-service';
import { queries } from '@/services/queries';
import { useOnline } from '@/stores/connectivity';
import { drivenRide } from '@/stores/duty';
import { useLive } from '@/stores/live';
import { usePosition } from '@/stores/position';

import { DebtNotice } from '../debt-notice';
import { LicenceNotice, useLicenceState } from '../licence-notice';
import { LocationNotice, useLocationProblem } from '../location-notice';
import { statusStyles } from '../status-styles';
import { AddColour } from './add-colour';
import { CancelledNotice, useJustCancelled } from './cancelled-notice';
import { OnlineSwitch } from './online-switch';
import { ScanningBar } from './scanning-bar';
import { TakenOptions } from './taken-options';
import { UnservedNotice } from './unserved-notice';
import { useOnlineToggle } from './use-online-toggle';
import { useUnservedAreas } from './use-unserved-areas';

interface Props {
  profile: DriverProfile;
  floating: ReactNode;
  onHeightChange: (height: number) => void;
}

function situationOf(
  online: boolean,
  connected: boolean,
  onTrip: boolean,
  isOutside: boolean,
): 'offline' | 'outside' | 'online' | 'reconnecting' | 'onTrip' | 'lastTrip' {
  if (onTrip) return online ? 'onTrip' : 'lastTrip';
  if (!online) return 'offline';
  if (!connected) return 'reconnecting';
  return isOutside ? 'outside' : 'online';
}

/** Driver Home's panel between requests: the status, any problem and the online switch. */
export function DutyPanel({ profile, floating, onHeightChange }: Props): ReactElement {
  const t = useTranslation();
  const navigation = useNavigation();
  const { status, online, offlineReason, rejectReason, licenceExpiresOn } = profile;
  const licence = useLicenceState(licenceExpiresOn);
  const onTrip = useLive((live) => drivenRide(live) !== null);
  const { bounds } = useCity();
  const isOutside = usePosition(({ fix }) => fix !== null && !withinBounds(fix, bounds));
  const situation = situationOf(online, useOnline(), onTrip, isOutside);
  const locationProblem = useLocationProblem();
  const notificationsRefused = useNotificationsRefused();
  const { nearest } = useUnservedAreas();
  const cancelled = useJustCancelled();
  const { onToggle, busy, problem } = useOnlineToggle(profile);
  const earnings = useQuery(queries.earnings()).data;
  const approved = status === 'approved';
  const hasOwnOptions = approved && profile.allowedOptionIds.some((id) => !isStandardOption(id));

  const notes = [
    !approved && (
      <MenuRow
        key="standing"
        icon={statusStyles[status].icon}
        label={t('driver.standing.view')}
        detail={
          status === 'pending' || rejectReason === null
            ? t(`driver.standing.${status}.tag`)
            : t('driver.standing.reason', { reason: rejectReason })
        }
        danger={status !== 'pending'}
        onPress={() => navigation.navigate('DriverApplication')}
      />
    ),
    approved && licenceExpiresOn && licence !== 'valid' && (
      <LicenceNotice key="licence" expiresOn={licenceExpiresOn} />
    ),
    approved && locationProblem && <LocationNotice key="location" locationProblem={locationProblem} />,
    online && notificationsRefused && <NotificationsNotice key="notifications" to="driver" />,
    approved && offlineReason === 'silence' && (
      <Notice key="silence" icon="signal-off" text={t('driver.home.silenced')} />
    ),
    earnings && debtLevel(earnings) !== 'low' && (
      <DebtNotice key="debt" earnings={earnings}>
        <SettlingUp />
      </DebtNotice>
    ),
    cancelled && <CancelledNotice key="cancelled" ride={cancelled} />,
    nearest && <UnservedNotice key="unserved" area={nearest} />,
    approved && !online && !profile.colour && <AddColour key="colour" />,
    hasOwnOptions && <TakenOptions key="options" profile={profile} />,
  ].filter(Boolean);

  return (
    <MapPanel
      maxShare={0.8}
      floating={floating}
      onHeightChange={onHeightChange}
      header={
        <>
          <View style={styles.state}>
            <View aria-live="polite" style={styles.words}>
              <AppText kind={approved ? 'title' : 'heading'} role="heading">
                {t(approved ? `driver.home.${situation}.title` : `driver.standing.${status}.title`)}
              </AppText>
              <AppText kind="small" tone="quiet">
                {t(approved ? `driver.home.${situation}.body` : `driver.standing.${status}.body`)}
              </AppText>
              {status === 'suspended' && <SupportLine />}
            </View>
            {approved && <VehicleSideView vehicleType={profile.vehicleType} width={72} />}
          </View>
          {situation === 'online' && <ScanningBar />}
        </>
      }
      footer={
        <>
          {problem !== null && <Notice kind="danger" text={problem} />}
          <OnlineSwitch
            online={online}
            ready={approved && licence !== 'expired' && locationProblem !== 'denied'}
            busy={busy}
            onToggle={onToggle}
          />
        </>
      }
    >
      {notes.length > 0 && notes}
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  state: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
