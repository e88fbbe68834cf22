import { useNavigation } from '@react-navigation/native';
import type { Ride } from '@ride/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/common/round-button';
import { radius } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useTranslation } from '@/hooks/use-translation';
import { unreadBy, useConversation } from '@/stores/conversation';

export function MessageButton({ ride }: { ride: Ride }): ReactElement {
  const t = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();
  const count = useConversation((state) => unreadBy(ride.viewer, state).length);
  return (
    <View style={styles.frame}>
      <RoundButton
        captioned
        icon="message-text-outline"
        label={t('messages.action')}
        aria-label={count > 0 ? t('messages.actionUnread', { count }) : t('messages.action')}
        onPress={() => navigation.navigate('Messages')}
      />
      {count > 0 && (
        <View style={[styles.dot, { backgroundColor: palette.danger, borderColor: palette.card }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center' },
  dot: {
    position: 'absolute',
    width: 16,
    height: 16,
    borderWidth: 2,
    borderRadius: radius.pill,
    transform: [{ translateX: 18 }],
    pointerEvents: 'none',
  },
});
