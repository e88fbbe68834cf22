import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import { Notice } from '@/components/common/notice';
import { Page } from '@/components/common/page';
import { Composer } from '@/components/messages/composer';
import { MessageList } from '@/components/messages/message-list';
import { space } from '@/constants/theme';
import { useTranslation } from '@/hooks/use-translation';
import type { ScreenProps } from '@/navigation/screen-params';
import { markRead } from '@/services/conversation-sync';
import { matchedRide, otherName, useConversation } from '@/stores/conversation';
import { useLive } from '@/stores/live';

/** A screen that was left open on a locked phone shows nothing to anyone. */
function useMarkRead(): void {
  const isFocused = useIsFocused();
  const newest = useConversation(({ messages }) => messages.at(-1)?.position);
  useEffect(() => {
    if (!isFocused) return;
    if (AppState.currentState === 'active') markRead();
    const appState = AppState.addEventListener('change', (state) => state === 'active' && markRead());
    return () => appState.remove();
  }, [isFocused, newest]);
}

/** For rider and driver alike. */
export function MessagesScreen({ route }: ScreenProps<'Messages'>): ReactElement | null {
  const t = useTranslation();
  const ride = useLive(matchedRide);
  useMarkRead();
  if (!ride) return null;
  return (
    <Page title={otherName(ride)} scroll={false} footer={<Composer ride={ride} />}>
      {route.params?.insteadOfCall && (
        <View style={styles.notice}>
          <Notice icon="phone-alert-outline" text={t('messages.noCall')} />
        </View>
      )}
      <MessageList ride={ride} />
    </Page>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: space.lg } });
