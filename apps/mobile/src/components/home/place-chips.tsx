import { useNavigation } from '@react-navigation/native';
import type { Stop } from '@ride/contract';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/common/chip';
import { space } from '@/constants/theme';
import { useKnownPlaces } from '@/hooks/use-known-places';
import { useTranslation } from '@/hooks/use-translation';
import { splitAddress } from '@/utils/addresses';

/** Saved places, then recent ones. */
export function PlaceChips({ onPick }: { onPick: (stop: Stop) => void }): ReactElement {
  const t = useTranslation();
  const navigation = useNavigation();
  const { saved, recent } = useKnownPlaces();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {saved.map((place) => (
        <Chip key={place.id} icon="star-outline" label={place.label} onPress={() => onPick(place)} />
      ))}
      {recent.map((stop) => (
        <Chip
          key={`${stop.lat} ${stop.lng}`}
          icon="history"
          label={splitAddress(stop.address).name}
          onPress={() => onPick(stop)}
        />
      ))}
      <Chip icon="plus" label={t('booking.home.savePlace')} onPress={() => navigation.navigate('AddPlace')} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
