import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';

import { Page } from '@/components/common/page';
import { LoadingState } from '@/components/common/states';
import { toastFailure } from '@/components/common/toasts';
import { ApplicationStatus } from '@/components/driver/application/application-status';
import { ApplicationWizard } from '@/components/driver/application/application-wizard';
import { useAccount } from '@/hooks/use-account';
import { useTranslation } from '@/hooks/use-translation';
import type { ScreenProps } from '@/navigation/screen-params';
import { api } from '@/services/api';
import { recoverPickedPhoto, usePhotoUploads } from '@/services/driver/application-photos';
import { discardDraft, draftFromProfile, useApplicationDraft } from '@/stores/application-draft';
import { useLive } from '@/stores/live';
import { applyAccount } from '@/stores/session';

export function DriverApplicationScreen({ navigation }: ScreenProps<'DriverApplication'>): ReactElement {
  const t = useTranslation();
  const { activeMode } = useAccount();
  const profile = useLive((live) => live.driverProfile);
  const [correcting, setCorrecting] = useState(() => useApplicationDraft.getState().picking !== null);
  const toDriverHome = useMutation({
    mutationFn: async () => activeMode === 'driver' || applyAccount(await api.setMode({ mode: 'driver' })),
    onSuccess: () => navigation.popTo('Tabs', { screen: 'Home' }),
    onError: (error) => toastFailure(error),
  });

  useEffect(() => void recoverPickedPhoto(), []);

  if (profile === undefined) {
    return (
      <Page title={t('driver.standing.title')}>
        <LoadingState />
      </Page>
    );
  }
  if (profile === null || correcting) {
    return (
      <ApplicationWizard
        sent={profile}
        onFinished={() => {
          setCorrecting(false);
          discardDraft();
          usePhotoUploads.setState({}, true);
        }}
      />
    );
  }
  return (
    <ApplicationStatus
      profile={profile}
      onHome={() => toDriverHome.mutate()}
      onChange={() => {
        draftFromProfile(profile);
        setCorrecting(true);
      }}
    />
  );
}
