import { hidePhoneNumbers, type Ride } from '@ride/contract';
import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { pageContent } from '@/components/common/page';
import { space } from '@/constants/theme';
import { useTranslation } from '@/hooks/use-translation';
import { useQueuedMessages } from '@/services/outbox/messages';
import { otherName, useConversation } from '@/stores/conversation';
import { messageText } from '@/utils/message-text';

import { MessageBubble } from './message-bubble';
import { RideNote } from './ride-note';

export function MessageList({ ride }: { ride: Ride }): ReactElement {
  const t = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const messages = useConversation((state) => state.messages);
  // The event of a message can come before the reply to its call.
  const queued = useQueuedMessages(ride).filter(
    ({ key }) => !messages.some((message) => message.key === key),
  );
  const showNewest = (): void => scroller.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={pageContent}
      onContentSizeChange={showNewest}
      onLayout={showNewest}
    >
      <AppText kind="caption" tone="quiet" centered>
        {t('messages.privacy')}
      </AppText>
      <RideNote ride={ride} />
      <View role="list" style={styles.list}>
        {messages.map((message) => {
          const isOwn = message.from === ride.viewer;
          const status = message.seenAt === null ? 'sent' : 'seen';
          return (
            <MessageBubble
              key={message.position}
              text={messageText(message, t)}
              at={message.sentAt}
              author={isOwn ? t('messages.you') : otherName(ride)}
              status={isOwn ? status : undefined}
            />
          );
        })}
        {queued.map(({ key, content, at }) => (
          <MessageBubble
            key={key}
            text={hidePhoneNumbers(messageText(content, t))}
            at={at}
            author={t('messages.you')}
            status="queued"
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1, justifyContent: 'flex-end', gap: space.sm } });
