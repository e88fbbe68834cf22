import { type TimedPoint, timing } from '@ride/contract';
import { openURL } from 'expo-linking';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { ModalSheet } from '@/components/common/modal-sheet';
import { Notice } from '@/components/common/notice';
import { PillButton } from '@/components/common/pill-button';
import { useAccount, useCity } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useServerNow } from '@/hooks/use-server-now';
import { useTranslation } from '@/hooks/use-translation';
import { sendSos, useHasUnsentSos } from '@/services/outbox/sos';
import { useLive } from '@/stores/live';
import { closeSos, freshestPosition, useSos } from '@/stores/sos';
import { errorMessage } from '@/utils/error-message';

import { HoldButton } from './hold-button';

function smsUrl(contact: string, sentences: (string | null | undefined)[]): string {
  const body = encodeURIComponent(sentences.filter(Boolean).join(' '));
  // iOS starts a text's body with & where everyone else has ?.
  return `sms:${contact}${Platform.OS === 'ios' ? '&' : '?'}body=${body}`;
}

/** The freshest position, which is kept when the ride ends and the vehicle's is cleared. */
function useLastPosition(rideId: string): { position: TimedPoint | null; ageMs: number } {
  const now = useServerNow();
  const [kept, setKept] = useState<TimedPoint | null>(null);
  const position = freshestPosition(rideId, kept);
  if (position?.at !== kept?.at) setKept(position);
  return { position, ageMs: position ? now - position.at : 0 };
}

function SosSheet({ rideId }: { rideId: string }): ReactElement {
  const t = useTranslation();
  const format = useFormat();
  const number = useCity().emergencyNumber;
  const contact = useAccount().emergencyContact;
  const [byTap, setByTap] = useState(false);
  const [hasRaised, setHasRaised] = useState(false);
  const [deviceProblem, setDeviceProblem] = useState<string>();
  const { position, ageMs } = useLastPosition(rideId);
  const unsent = useHasUnsentSos(rideId);
  const delivered = useSos((state) => state.deliveredFor === rideId);
  const refusal = useSos((state) => state.refusal);
  const url = useLive(({ ride }) => (ride?.id === rideId && ride.shared ? ride.shareUrl : null));
  const isRaised = hasRaised || unsent || delivered;
  const isStale = ageMs > timing.reachableMs;

  function dial(): void {
    // Once for each opening of the sheet, which brings an earlier report up to date.
    if (!hasRaised) sendSos(rideId, position);
    setHasRaised(true);
    openURL(`tel:${number}`).catch(() => setDeviceProblem(t('trip.sos.noDialler', { number })));
  }

  function text(to: string): void {
    const sentences = [
      t('trip.sos.message'),
      url && t('trip.sos.messageLink', { url }),
      position &&
        t(isStale ? 'trip.sos.messageOldPlace' : 'trip.sos.messagePlace', {
          lat: position.lat.toFixed(5),
          lng: position.lng.toFixed(5),
          time: format.clock(position.at),
          age: format.duration(ageMs / 1000),
        }),
    ];
    openURL(smsUrl(to, sentences)).catch(() => setDeviceProblem(t('trip.sos.noTexting')));
  }

  function help(): string {
    if (isRaised) return t('trip.sos.callYourself', { number });
    if (!position) return t('trip.sos.helpNoPosition', { number });
    const age = format.duration(ageMs / 1000);
    return t(isStale ? 'trip.sos.helpOldPosition' : 'trip.sos.help', { number, age });
  }

  const footer =
    !isRaised && !byTap ? (
      <>
        <HoldButton label={t('trip.sos.hold', { number })} onHeld={dial} />
        <PillButton kind="link" label={t('trip.sos.cannotHold')} onPress={() => setByTap(true)} />
      </>
    ) : (
      <>
        <PillButton
          kind="destructive"
          size="large"
          icon="phone"
          label={t('trip.sos.confirm', { number })}
          onPress={dial}
        />
        {/* Keeps the call button from landing under the finger that asked for it. */}
        {!isRaised && <PillButton kind="link" label={t('common.cancel')} onPress={closeSos} />}
        {isRaised && contact && (
          <PillButton
            kind="outline"
            icon="message-text-outline"
            label={t('trip.sos.text')}
            onPress={() => text(contact)}
          />
        )}
      </>
    );

  return (
    <ModalSheet title={t('trip.sos.title')} onClose={closeSos} footer={footer}>
      <AppText>{help()}</AppText>
      {deviceProblem && <Notice kind="danger" text={deviceProblem} />}
      {unsent && <Notice icon="progress-upload" text={t('trip.sos.sending')} />}
      {delivered && !unsent && <Notice kind="success" text={t('trip.sos.sent')} />}
      {refusal && <Notice kind="danger" text={errorMessage(refusal, t)} />}
      {isRaised && !contact && (
        <AppText kind="small" tone="quiet">
          {t('trip.sos.noContact')}
        </AppText>
      )}
    </ModalSheet>
  );
}

/** Outside the navigator, so that the sheet stays open whatever becomes of the ride and its screen. */
export function SosSheetHost(): ReactElement | null {
  const rideId = useSos((state) => state.openFor);
  return rideId ? <SosSheet key={rideId} rideId={rideId} /> : null;
}
