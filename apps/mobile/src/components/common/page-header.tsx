import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { useTranslation } from '@/hooks/use-translation';

import { AppText } from './app-text';
import { RoundButton } from './round-button';

export interface PageHeaderProps {
  title: string;
  /** The button before the title. Tabs have none. */
  leave?: 'back' | 'close' | 'none';
  onLeave?: () => void;
  action?: ReactNode;
}

export function PageHeader({ title, leave = 'back', onLeave, action }: PageHeaderProps): ReactElement {
  const t = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {leave !== 'none' && (
        <RoundButton
          kind="bare"
          icon={leave === 'back' ? 'arrow-left' : 'close'}
          label={t(`common.${leave}`)}
          onPress={onLeave ?? (() => navigation.goBack())}
          style={styles.leave}
        />
      )}
      <AppText kind="title" role="heading" maxFontSizeMultiplier={1.5} style={styles.title}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 64,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  leave: { marginLeft: -10 },
  title: { flex: 1 },
});
