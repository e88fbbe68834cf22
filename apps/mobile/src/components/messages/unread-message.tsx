import { useNavigation } from '@react-navigation/native';
import type { Ride } from '@ride/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { Touchable } from '@/components/common/touchable';
import { pressedStyle, radius, softShadow, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useTranslation } from '@/hooks/use-translation';
import { otherName, unreadBy, useConversation } from '@/stores/conversation';
import { messageText } from '@/utils/message-text';

/** The newest unread message, in place of its children. It floats over the map, so that it moves no button. */
export function UnreadMessage({ ride, children }: { ride: Ride; children?: ReactNode }): ReactNode {
  const t = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();
  const newest = useConversation((state) => unreadBy(ride.viewer, state).at(-1));
  if (!newest) return children;
  const text = messageText(newest, t);
  return (
    <Touchable
      role="button"
      aria-label={`${t('messages.from', { name: otherName(ride) })}: ${text}`}
      onPress={() => navigation.navigate('Messages')}
      style={({ pressed }) => [styles.row, { backgroundColor: palette.gold }, pressed && pressedStyle]}
    >
      <Icon name="message-text-outline" size={20} tone="onGold" />
      <AppText weight="medium" tone="onGold" numberOfLines={2} style={styles.text}>
        {text}
      </AppText>
      <Icon name="chevron-right" size={20} tone="onGold" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...softShadow,
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  text: { flex: 1 },
});
