import { useNavigation } from '@react-navigation/native';
import { Refusal } from '@ride/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EarningsRow } from '@/components/account/earnings-row';
import { AppText } from '@/components/common/app-text';
import { Avatar } from '@/components/common/avatar';
import { Card } from '@/components/common/card';
import { askToConfirm } from '@/components/common/confirm-dialog';
import { Icon } from '@/components/common/icon';
import { MenuRow } from '@/components/common/menu-row';
import { Page } from '@/components/common/page';
import { StarAverage } from '@/components/common/stars';
import { toast, toastFailure } from '@/components/common/toasts';
import { space } from '@/constants/theme';
import { useAccount } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useTranslation } from '@/hooks/use-translation';
import { api } from '@/services/api';
import { resync } from '@/services/live-sync';
import { readOpenBalances } from '@/services/open-balances';
import { closeSession, signOut } from '@/services/session-flow';
import { useActiveRide, useLive } from '@/stores/live';
import { applyAccount } from '@/stores/session';

function ProfileCard(): ReactElement {
  const t = useTranslation();
  const me = useAccount();
  const navigation = useNavigation();
  const selfie = useLive((state) => state.driverProfile?.photos.selfie);
  return (
    <Card
      aria-label={`${t('account.profile.editTitle')}: ${me.name}`}
      onPress={() => navigation.navigate('EditProfile')}
      style={styles.profile}
    >
      <Avatar name={me.name ?? ''} photoId={selfie} size={60} />
      <View style={styles.who}>
        <AppText kind="heading" numberOfLines={2}>
          {me.name}
        </AppText>
        <AppText kind="small" tone="quiet" numberOfLines={1}>
          {me.email}
        </AppText>
        <StarAverage rating={me.ratingAvg} />
      </View>
      <Icon name="pencil-outline" tone="quiet" />
    </Card>
  );
}

function ModeRow(): ReactElement {
  const t = useTranslation();
  const navigation = useNavigation();
  const driving = useAccount().activeMode === 'driver';
  const change = useMutation({
    mutationFn: () => api.setMode({ mode: driving ? 'rider' : 'driver' }),
    onError: toastFailure,
    onSuccess(account) {
      applyAccount(account);
      void resync();
      navigation.navigate('Tabs', { screen: 'Home' });
    },
  });
  const key = driving ? 'toRider' : 'toDriver';
  return (
    <MenuRow
      icon={driving ? 'hail' : 'steering'}
      label={t(`account.menu.${key}`)}
      detail={t(`account.menu.${key}Detail`)}
      disabled={change.isPending}
      onPress={() => change.mutate()}
    />
  );
}

function LeavingRows(): ReactElement {
  const t = useTranslation();
  const format = useFormat();
  const inRide = useActiveRide() !== null;
  const leaving = useMutation({ mutationFn: signOut });
  const deletion = useMutation({
    mutationFn: () => api.deleteAccount(),
    onError: toastFailure,
    onSuccess() {
      closeSession();
      toast(t('account.menu.deleted'));
    },
  });

  async function confirmSignOut(): Promise<void> {
    const body = inRide ? t('account.menu.signOutInRide') : undefined;
    if (
      await askToConfirm({ title: t('account.menu.signOutTitle'), body, confirm: t('account.menu.signOut') })
    )
      leaving.mutate();
  }

  async function confirmDeletion(): Promise<void> {
    if (inRide) return toastFailure(new Refusal('ride_active'));
    const open = await readOpenBalances().catch(toastFailure);
    if (!open) return;
    const warnings = (['owes', 'owed'] as const)
      .filter((side) => open[side] > 0)
      .map((side) => t(`fairPlay.deletion.${side}`, { amount: format.money(open[side]) }));
    const body = [...warnings, t('account.menu.deleteBody')].join('\n\n');
    const question = { title: t('account.menu.deleteTitle'), body };
    if (await askToConfirm({ ...question, confirm: t('account.menu.deleteConfirm'), destructive: true }))
      deletion.mutate();
  }

  return (
    <View style={styles.leaving}>
      <MenuRow
        icon="logout"
        label={t('account.menu.signOut')}
        disabled={leaving.isPending}
        onPress={confirmSignOut}
      />
      <MenuRow
        danger
        icon="trash-can-outline"
        label={t('account.menu.delete')}
        disabled={deletion.isPending}
        onPress={confirmDeletion}
      />
    </View>
  );
}

export function AccountScreen(): ReactElement {
  const t = useTranslation();
  const { navigate } = useNavigation();
  const hasApplied = useLive((state) => Boolean(state.driverProfile));
  return (
    <Page title={t('common.tabs.Account')} leave="none">
      <ProfileCard />
      <ModeRow />
      <EarningsRow />
      {hasApplied && (
        <MenuRow
          icon="card-account-details-outline"
          label={t('account.menu.vehicle')}
          onPress={() => navigate('DriverApplication')}
        />
      )}
      <MenuRow
        icon="map-marker-star-outline"
        label={t('account.places.title')}
        onPress={() => navigate('SavedPlaces')}
      />
      <MenuRow
        icon="shield-alert-outline"
        label={t('account.safety.title')}
        onPress={() => navigate('SafetyReport')}
      />
      <MenuRow
        icon="theme-light-dark"
        label={t('account.display.title')}
        onPress={() => navigate('Display')}
      />
      <MenuRow icon="help-circle-outline" label={t('service.help')} onPress={() => navigate('Help')} />
      <MenuRow
        icon="file-document-outline"
        label={t('service.termsTitle')}
        onPress={() => navigate('Terms')}
      />
      <MenuRow icon="lock-outline" label={t('service.privacyTitle')} onPress={() => navigate('Privacy')} />
      <LeavingRows />
    </Page>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'center' },
  who: { flex: 1, gap: 2 },
  leaving: { gap: space.md, paddingTop: space.md },
});
