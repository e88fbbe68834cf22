import type { ReactElement } from 'react';

import { ProfileForm } from '@/components/account/profile-form';
import { PillButton } from '@/components/common/pill-button';
import { useTranslation } from '@/hooks/use-translation';
import { signOut } from '@/services/session-flow';

export function ProfileSetupScreen(): ReactElement {
  const t = useTranslation();
  return (
    <ProfileForm purpose="setup">
      <PillButton kind="link" size="small" label={t('account.menu.signOut')} onPress={signOut} />
    </ProfileForm>
  );
}
