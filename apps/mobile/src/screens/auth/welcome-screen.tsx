import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { WelcomeDrawing } from '@/components/account/welcome-drawing';
import { AppText } from '@/components/common/app-text';
import { Notice } from '@/components/common/notice';
import { Page } from '@/components/common/page';
import { PillButton } from '@/components/common/pill-button';
import { columnWidth, space } from '@/constants/theme';
import { useService } from '@/hooks/use-service';
import { useTranslation } from '@/hooks/use-translation';
import { signIn } from '@/services/session-flow';
import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';

const links = [
  ['Help', 'service.help'],
  ['Terms', 'service.terms'],
  ['Privacy', 'service.privacy'],
] as const;

/** Below this height the drawing gives way, so that the consent notice stays in view. */
const shortPhone = 620;

export function WelcomeScreen(): ReactElement {
  const t = useTranslation();
  const { width, height } = useWindowDimensions();
  const { name } = useService();
  const { navigate } = useNavigation();
  const notice = useSession((state) => state.notice);
  const signingIn = useMutation({
    mutationFn(wantsToDrive: boolean) {
      // Someone who confirms their address comes back here, and then presses Sign in.
      if (wantsToDrive) usePreferences.setState({ wantsToDrive });
      return signIn();
    },
  });
  return (
    <Page
      footer={
        <>
          {notice && (
            <Notice kind={notice === 'failed' ? 'danger' : 'info'} text={t(`account.welcome.${notice}`)} />
          )}
          <PillButton
            label={t('account.welcome.signIn')}
            busy={signingIn.isPending}
            onPress={() => signingIn.mutate(false)}
          />
          <PillButton
            kind="outline"
            size="small"
            icon="steering"
            label={t('account.welcome.drive')}
            disabled={signingIn.isPending}
            onPress={() => signingIn.mutate(true)}
          />
          <AppText kind="caption" tone="quiet" centered>
            {t('account.welcome.newHere')}
          </AppText>
          <View style={styles.links}>
            {links.map(([screen, label]) => (
              <PillButton
                key={screen}
                kind="link"
                size="small"
                label={t(label)}
                onPress={() => navigate(screen)}
                style={styles.link}
              />
            ))}
          </View>
        </>
      }
    >
      <AppText kind="heading" weight="semibold" tone="goldText" style={styles.name}>
        {name}
      </AppText>
      <View style={styles.drawing}>
        {height >= shortPhone && (
          <WelcomeDrawing
            width={Math.min(Math.min(width, columnWidth) - 2 * space.lg, (height - 440) * 1.2)}
          />
        )}
      </View>
      <AppText kind={height < 700 ? 'title' : 'display'} role="heading" maxFontSizeMultiplier={1.4}>
        {t('account.welcome.title')}
      </AppText>
      <AppText tone="quiet">{t('account.welcome.body')}</AppText>
      <Notice icon="map-marker-outline" text={t('account.welcome.consent')} />
    </Page>
  );
}

const styles = StyleSheet.create({
  name: { paddingTop: space.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginVertical: -space.sm },
  link: { paddingHorizontal: space.sm },
  drawing: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
