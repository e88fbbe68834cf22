import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { radius, space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { usePalette } from '@/hooks/use-palette';
import { useTranslation } from '@/hooks/use-translation';

interface Props {
  text: string;
  at: number;
  author: string;
  /** Given for the reader's own messages. */
  status?: 'queued' | 'sent' | 'seen';
}

export function MessageBubble({ text, at, author, status }: Props): ReactElement {
  const t = useTranslation();
  const palette = usePalette();
  const footnote = [useFormat().clock(at), status && t(`messages.status.${status}`)]
    .filter(Boolean)
    .join(' · ');
  const isDelivered = status === 'sent' || status === 'seen';
  const fill = status === 'queued' ? palette.goldTint : palette.card;
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${author}: ${text}. ${footnote}`}
      testID="message"
      style={[
        styles.bubble,
        status ? styles.own : styles.other,
        { backgroundColor: isDelivered ? palette.gold : fill },
      ]}
    >
      <AppText tone={isDelivered ? 'onGold' : 'text'}>{text}</AppText>
      <AppText kind="caption" tone={isDelivered ? 'onGold' : 'quiet'} style={styles.footnote}>
        {footnote}
      </AppText>
    </View>
  );
}

const tailRadius = 6;
const styles = StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    gap: 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.option,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: tailRadius },
  other: { alignSelf: 'flex-start', borderBottomLeftRadius: tailRadius },
  footnote: { alignSelf: 'flex-end' },
});
