import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { WelcomeDrawing } from '@/components/account/welcome-drawing';
import { Copy } from '@/components/common/copy';
import { Notice } from '@/components/common/notice';
import { Page } from '@/components/common/page';
import { PillButton } from '@/components/common/pill-button';
import { columnWidth, space } from '@/constants/look';
import { useWords } from '@/hooks/use-words';
import { signIn } from '@/services/session-flow';
import { useSession } from '@/stores/session';

export function WelcomeScreen(): ReactElement {
  const t = useWords();
  const { width, height } = useWindowDimensions();
  const notice = useSession((state) => state.notice);
  const signingIn = useMutation({ mutationFn: signIn });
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
            onPress={() => signingIn.mutate()}
          />
          <Copy kind="caption" tone="quiet" centered>
            {t('account.welcome.newHere')}
          </Copy>
        </>
      }
    >
      <Copy kind="heading" weight="semibold" tone="goldText" style={styles.name}>
        {t('common.appName')}
      </Copy>
      <View style={styles.drawing}>
        <WelcomeDrawing width={Math.min(Math.min(width, columnWidth) - 2 * space.lg, height * 0.42)} />
      </View>
      <Copy kind={height < 700 ? 'title' : 'display'} role="heading" maxFontSizeMultiplier={1.4}>
        {t('account.welcome.title')}
      </Copy>
      <Copy tone="quiet">{t('account.welcome.body')}</Copy>
      <Notice icon="map-marker-outline" text={t('account.welcome.consent')} />
    </Page>
  );
}

const styles = StyleSheet.create({
  name: { paddingTop: space.sm },
  drawing: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
