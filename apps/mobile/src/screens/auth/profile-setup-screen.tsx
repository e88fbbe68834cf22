import type { ReactElement } from 'react';

import { ProfileForm } from '@/components/account/profile-form';
import { PillButton } from '@/components/common/pill-button';
import { useWords } from '@/hooks/use-words';
import { signOut } from '@/services/session-flow';

export function ProfileSetupScreen(): ReactElement {
  const t = useWords();
  return (
    <ProfileForm purpose="setup">
      <PillButton kind="link" size="small" label={t('account.menu.signOut')} onPress={signOut} />
    </ProfileForm>
  );
}
