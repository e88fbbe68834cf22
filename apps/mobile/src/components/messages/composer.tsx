import { limits, messageContentSchema, type Mode, type Phrase, type Ride } from '@ride/contract';
import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Chip } from '@/components/common/chip';
import { Field } from '@/components/common/field';
import { RoundButton } from '@/components/common/round-button';
import { space } from '@/constants/theme';
import { useIsMoving } from '@/hooks/use-is-moving';
import { useTranslation } from '@/hooks/use-translation';
import { sendMessage } from '@/services/outbox/messages';
import { serverNow } from '@/services/server-time';
import { useConversation } from '@/stores/conversation';

const phrasesOf: Record<Mode, Phrase[]> = {
  rider: ['at_pickup', 'coming_out', 'cannot_see_you', 'running_late', 'ok'],
  driver: ['on_my_way', 'at_pickup', 'where_are_you', 'running_late', 'ok'],
};
/** A bump in the road makes two taps of one. */
const repeatMs = 2000;

function PhraseChips({ ride }: { ride: Ride }): ReactElement[] {
  const t = useTranslation();
  const last = useRef<{ phrase: Phrase; at: number }>(undefined);
  function send(phrase: Phrase): void {
    const at = serverNow();
    if (last.current?.phrase !== phrase || at - last.current.at > repeatMs) sendMessage(ride, { phrase });
    last.current = { phrase, at };
  }
  return phrasesOf[ride.viewer].map((phrase) => (
    <Chip key={phrase} label={t(`messages.phrases.${phrase}`)} onPress={() => send(phrase)} />
  ));
}

function TextComposer({ ride }: { ride: Ride }): ReactElement {
  const t = useTranslation();
  const draft = useConversation((state) => state.draft);
  const content = messageContentSchema.safeParse({ text: draft }).data;
  function send(): void {
    if (!content || !useConversation.getState().draft) return;
    sendMessage(ride, content);
    useConversation.setState({ draft: '' });
  }
  return (
    <Field
      label={t('messages.field')}
      labelAsPlaceholder
      value={draft}
      onChangeText={(text) => useConversation.setState({ draft: text })}
      maxLength={limits.messageLength}
      enterKeyHint="send"
      submitBehavior="submit"
      blurOnSubmit={false}
      onSubmitEditing={send}
      trailing={
        <RoundButton
          kind="bare"
          icon="send"
          label={t('messages.send')}
          disabled={!content}
          onPress={send}
          style={styles.send}
        />
      }
    />
  );
}

/** One-tap phrases, and a keyboard for anyone but a driver who is moving. */
export function Composer({ ride }: { ride: Ride }): ReactElement {
  const t = useTranslation();
  const isDriving = useIsMoving() && ride.viewer === 'driver';
  if (isDriving) {
    return (
      <>
        <View style={styles.wrapped}>
          <PhraseChips ride={ride} />
        </View>
        <AppText kind="small" tone="quiet">
          {t('messages.moving')}
        </AppText>
      </>
    );
  }
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.row}
      >
        <PhraseChips ride={ride} />
      </ScrollView>
      <TextComposer ride={ride} />
    </>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  scroller: { flexGrow: 0, marginHorizontal: -space.lg },
  row: { gap: space.sm, paddingHorizontal: space.lg },
  send: { marginRight: -space.md },
});
