import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { type ReactElement, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { ModalSheet } from '@/components/common/modal-sheet';
import { Notice } from '@/components/common/notice';
import { PillButton } from '@/components/common/pill-button';
import { useCity, useAccount } from '@/hooks/use-account';
import { useTranslation } from '@/hooks/use-translation';
import type { Translate } from '@/locales/i18n';
import { ownPoint, reportSos, stopAwaitingSos, useUnsentSos } from '@/services/sos-queue';
import { errorMessage } from '@/utils/error-message';

import { HoldButton } from './hold-button';

function textLink(contact: string, tripUrl: string | null | undefined, t: Translate): string {
  const point = ownPoint();
  const body = [
    t('trip.sos.message'),
    tripUrl && t('trip.sos.messageLink', { url: tripUrl }),
    point && t('trip.sos.messagePlace', { lat: point.lat.toFixed(5), lng: point.lng.toFixed(5) }),
  ];
  // iOS starts a text's body with & where everyone else has ?.
  return `sms:${contact}${Platform.OS === 'ios' ? '&' : '?'}body=${encodeURIComponent(body.filter(Boolean).join(' '))}`;
}

export function SosSheet({ rideId, onClose }: { rideId: string; onClose: () => void }): ReactElement {
  const t = useTranslation();
  const number = useCity().emergencyNumber;
  const contact = useAccount().emergencyContact;
  const [byTap, setByTap] = useState(false);
  const [deviceProblem, setDeviceProblem] = useState<string>();
  const report = useMutation({ mutationFn: () => reportSos(rideId) });
  const unsent = useUnsentSos(({ reports }) => reports.some((waiting) => waiting.rideId === rideId));
  useEffect(() => () => stopAwaitingSos(rideId), [rideId]);

  function dial(): void {
    if (report.isIdle) report.mutate();
    openURL(`tel:${number}`).catch(() => setDeviceProblem(t('trip.sos.noDialler', { number })));
  }

  function text(to: string): void {
    openURL(textLink(to, report.data?.tripUrl, t)).catch(() => setDeviceProblem(t('trip.sos.noTexting')));
  }

  const footer =
    report.isIdle && !byTap ? (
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
        {report.isIdle && <PillButton kind="link" label={t('common.cancel')} onPress={onClose} />}
        {!report.isIdle && contact && (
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
    <ModalSheet title={t('trip.sos.title')} onClose={onClose} footer={footer}>
      <AppText>{t(report.isIdle ? 'trip.sos.help' : 'trip.sos.callYourself', { number })}</AppText>
      {deviceProblem && <Notice kind="danger" text={deviceProblem} />}
      {unsent && <Notice icon="progress-upload" text={t('trip.sos.sending')} />}
      {report.isSuccess && <Notice kind="success" text={t('trip.sos.sent')} />}
      {report.isError && <Notice kind="danger" text={errorMessage(report.error, t)} />}
      {!report.isIdle && !contact && (
        <AppText kind="small" tone="quiet">
          {t('trip.sos.noContact')}
        </AppText>
      )}
    </ModalSheet>
  );
}
