import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';

import { Page } from '@/components/common/page';
import { WaitingState } from '@/components/common/states';
import { toastFailure } from '@/components/common/toasts';
import { ApplicationStanding } from '@/components/driver/application/application-standing';
import { ApplicationWizard } from '@/components/driver/application/application-wizard';
import { useMe } from '@/hooks/use-me';
import { useWords } from '@/hooks/use-words';
import type { ScreenProps } from '@/navigation/screen-params';
import { api } from '@/services/api';
import { recoverPickedPhoto } from '@/services/driver/application-photos';
import { discardDraft, draftFromProfile, useApplicationDraft } from '@/stores/application-draft';
import { useLive } from '@/stores/live';
import { applyAccount } from '@/stores/session';

export function DriverApplicationScreen({ navigation }: ScreenProps<'DriverApplication'>): ReactElement {
  const t = useWords();
  const { activeMode } = useMe();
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
        <WaitingState />
      </Page>
    );
  }
  if (profile === null || correcting) {
    return (
      <ApplicationWizard
        sent={profile}
        onSent={() => {
          setCorrecting(false);
          discardDraft();
        }}
      />
    );
  }
  return (
    <ApplicationStanding
      profile={profile}
      onHome={() => toDriverHome.mutate()}
      onChange={() => {
        draftFromProfile(profile);
        setCorrecting(true);
      }}
    />
  );
}
