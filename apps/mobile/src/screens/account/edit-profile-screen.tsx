import { type ReactElement, useCallback } from 'react';

import { ProfileForm } from '@/components/account/profile-form';
import { toast } from '@/components/common/toasts';
import { t } from '@/locales/i18n';
import type { ScreenProps } from '@/navigation/screen-params';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const leave = useCallback(() => {
    toast(t('account.profile.saved'));
    navigation.goBack();
  }, [navigation]);
  return <ProfileForm purpose="edit" onSaved={leave} />;
}
