import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { IconDisc } from '@/components/common/icon';
import { MapPanel } from '@/components/common/map-panel';
import { PillButton } from '@/components/common/pill-button';
import { space } from '@/constants/theme';
import { useTranslation } from '@/hooks/use-translation';
import { useApplicationDraft } from '@/stores/application-draft';

const points = [
  ['hours', 'clock-outline'],
  ['payout', 'cash-multiple'],
  ['documents', 'card-account-details-outline'],
] as const;

/** Driver Home's panel for someone who has not applied yet. */
export function ApplyPrompt({ onHeightChange }: { onHeightChange: (height: number) => void }): ReactElement {
  const t = useTranslation();
  const navigation = useNavigation();
  const begun = useApplicationDraft((draft) => draft.begun);
  return (
    <MapPanel
      maxShare={0.8}
      onHeightChange={onHeightChange}
      header={
        <AppText kind="title" role="heading">
          {t('driver.invite.title')}
        </AppText>
      }
      footer={
        <PillButton
          size="large"
          label={t(begun ? 'driver.invite.resume' : 'driver.apply.title')}
          onPress={() => navigation.navigate('DriverApplication')}
        />
      }
    >
      {points.map(([point, icon]) => (
        <View key={point} style={styles.point}>
          <IconDisc name={icon} size={36} />
          <AppText style={styles.words}>{t(`driver.invite.${point}`)}</AppText>
        </View>
      ))}
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
