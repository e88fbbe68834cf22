import { zodResolver } from '@hookform/resolvers/zod';
import { type CleanProfile, isSameName, limits, profileSchemaFor, toInternational } from '@ride/contract';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { AppText } from '@/components/common/app-text';
import { FormField } from '@/components/common/form-field';
import { Notice } from '@/components/common/notice';
import { Page } from '@/components/common/page';
import { PillButton } from '@/components/common/pill-button';
import { useCity, useAccount } from '@/hooks/use-account';
import { useTranslation } from '@/hooks/use-translation';
import { useUnsavedChangesGuard } from '@/hooks/use-unsaved-changes-guard';
import { api } from '@/services/api';
import { useLive } from '@/stores/live';
import { applyAccount } from '@/stores/session';
import { errorMessage } from '@/utils/error-message';

interface Props {
  purpose: 'setup' | 'edit';
  onSaved?: () => void;
  children?: ReactNode;
}

export function ProfileForm({ purpose, onSaved, children }: Props): ReactElement {
  const t = useTranslation();
  const me = useAccount();
  const { country } = useCity();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(profileSchemaFor(country)),
    defaultValues: {
      name: me.name ?? '',
      phone: me.phone ?? '',
      emergencyContact: me.emergencyContact ?? '',
    },
  });
  const [phone, emergencyContact] = useWatch({ control, name: ['phone', 'emergencyContact'] }).map(
    (typed) => {
      const number = typed && toInternational(typed, country);
      return number && t('account.profile.understood', { number });
    },
  );
  const save = useMutation({
    mutationFn: (profile: CleanProfile) => api.saveProfile(profile),
    onSuccess: applyAccount,
  });
  const submit = handleSubmit((profile) => save.mutate(profile));
  const isApprovedDriver = useLive((state) => state.driverProfile?.status === 'approved');
  const typedName = useWatch({ control, name: 'name' });
  const needsReview = isApprovedDriver && !isSameName(typedName, me.name ?? '');
  const setup = purpose === 'setup';

  useUnsavedChangesGuard(formState.isDirty && !save.isSuccess);
  // In an effect, so that the unsaved-changes guard is off before navigating.
  useEffect(() => {
    if (save.isSuccess) onSaved?.();
  }, [save.isSuccess, onSaved]);

  return (
    <Page
      title={t(`account.profile.${purpose}Title`)}
      leave={setup ? 'none' : 'back'}
      footer={
        <>
          {save.isError && <Notice kind="danger" text={errorMessage(save.error, t)} />}
          <PillButton
            label={t(setup ? 'account.profile.continue' : 'common.save')}
            busy={save.isPending}
            onPress={() => submit()}
          />
        </>
      }
    >
      <AppText tone="quiet">{t('account.profile.setupBody')}</AppText>
      <FormField
        control={control}
        name="name"
        label={t('account.profile.name')}
        icon="account-outline"
        autoComplete="name"
        autoCapitalize="words"
        maxLength={limits.nameLength}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      {needsReview && <Notice kind="info" text={t('account.profile.nameReview')} />}
      <FormField
        control={control}
        name="phone"
        label={t('account.profile.phone')}
        hint={phone || t('account.profile.phoneHint')}
        icon="phone-outline"
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={() => submit()}
      />
      <FormField
        control={control}
        name="emergencyContact"
        label={t('account.profile.emergency')}
        hint={emergencyContact || t('account.profile.emergencyHint')}
        icon="shield-account-outline"
        inputMode="tel"
        autoComplete="off"
        onSubmitEditing={() => submit()}
      />
      {children}
    </Page>
  );
}
