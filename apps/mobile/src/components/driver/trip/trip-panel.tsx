import type { Ride } from '@ride/contract';
import { type ReactElement, type ReactNode, useState } from 'react';

import { Divider } from '@/components/common/card';
import { MapPanel } from '@/components/common/map-panel';
import { Notice } from '@/components/common/notice';
import { PillButton } from '@/components/common/pill-button';
import { RideNote } from '@/components/messages/ride-note';
import { NoShowNotice } from '@/components/trip/no-show-notice';
import { useTranslation } from '@/hooks/use-translation';

import { LocationNotice, useLocationProblem } from '../location-notice';
import { DriverCancelSheet } from './cancel-sheet';
import { NextStop } from './next-stop';
import { RiderRow } from './rider-row';
import { StartStep } from './start-step';
import { ExpiredNotice, OfflineCashNotice, PaymentNotice, QueuedNotice } from './trip-notices';
import type { TripSteps } from './use-trip-steps';

const statusAtStep = { arrive: 'matched', start: 'driver_arrived', complete: 'in_progress' } as const;

interface Props {
  ride: Ride;
  steps: TripSteps;
  floating: ReactNode;
  onHeightChange: (height: number) => void;
}

export function DriverTripPanel({ ride, steps, floating, onHeightChange }: Props): ReactElement {
  const t = useTranslation();
  const locationProblem = useLocationProblem();
  const [cancelling, setCancelling] = useState(false);
  const { step, carrying, busy, queued, ending, expired, offlineCash } = steps;
  const end = carrying ? 'dropoff' : 'pickup';
  const waitingSince = step === 'start' && !carrying ? (ride.arrivedAt ?? queued[0].firstAt) : null;

  const statusOnceSent = carrying ? 'in_progress' : statusAtStep[step];

  function mainAction(): ReactElement {
    if (ending)
      return <PillButton size="large" icon="clock-outline" label={t('driver.trip.unsent')} disabled />;
    if (step === 'start') {
      const unsentPin = expired?.kind === 'start' ? expired.pin : '';
      return <StartStep ride={ride} busy={busy} unsentPin={unsentPin} onStart={steps.start} />;
    }
    return (
      <PillButton
        size="large"
        label={t(`driver.trip.${step}`)}
        busy={busy}
        onPress={() => steps.reachStop(step)}
      />
    );
  }

  return (
    <>
      <MapPanel
        // The PIN's boxes must stay in view above a keypad.
        maxShare={step === 'start' ? 0.9 : 0.8}
        floating={floating}
        onHeightChange={onHeightChange}
        header={<NextStop end={end} stop={ride[end]} waitingSince={waitingSince} />}
        footer={
          <>
            {offlineCash !== undefined && step === 'complete' && (
              <OfflineCashNotice amount={offlineCash} currency={ride.currency} />
            )}
            {queued.length > 0 && <QueuedNotice taps={queued} />}
            {expired && <ExpiredNotice tap={expired} />}
            {mainAction()}
          </>
        }
      >
        {step !== 'complete' && <RideNote ride={ride} />}
        {step === 'arrive' && <NoShowNotice noShow={ride.noShow} />}
        {locationProblem && <LocationNotice locationProblem={locationProblem} />}
        {step === 'complete' && ride.maxFare === null && (
          <Notice icon="map-marker-alert-outline" text={t('driver.trip.dropoffChanged')} />
        )}
        <Divider />
        <RiderRow ride={ride} mayCancel={!ending && !busy} onCancel={() => setCancelling(true)} />
        {step === 'complete' && offlineCash === undefined && <PaymentNotice ride={ride} />}
      </MapPanel>
      {cancelling && (
        <DriverCancelSheet
          status={statusOnceSent}
          waitingSince={waitingSince}
          onClose={() => setCancelling(false)}
          onConfirm={(reason) => {
            setCancelling(false);
            void steps.cancel(reason);
          }}
        />
      )}
    </>
  );
}
