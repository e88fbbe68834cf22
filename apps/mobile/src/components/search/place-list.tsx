import { type FoundPlace, type LatLng, metresBetween, type Stop, stopAt } from '@ride/contract';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import type { IconName } from '@/components/common/icon';
import { pageContent } from '@/components/common/page';
import { EmptyState, ErrorState, LoadingState } from '@/components/common/states';
import { space } from '@/constants/theme';
import { useCity } from '@/hooks/use-account';
import { useFirstTrips } from '@/hooks/use-first-trips';
import { useKnownPlaces } from '@/hooks/use-known-places';
import { usePlaceSearch } from '@/hooks/use-place-search';
import { useTranslation } from '@/hooks/use-translation';
import { toStop, matchesAllWords, splitAddress } from '@/utils/addresses';

import { kindIcons, PlaceRow } from './place-row';
import { SavePlaceSheet } from './save-place-sheet';

interface Props {
  typed: string;
  /** Where distances are measured from. Null when that is not known. */
  from: LatLng | null;
  /** Offers the demo's first trips while nothing is typed. */
  suggest?: boolean;
  onPick: (stop: Stop) => void;
  /** Shown first while nothing is typed. */
  children?: ReactNode;
}

function Group({ title, rows }: { title: string; rows: ReactElement[] }): ReactElement | null {
  if (rows.length === 0) return null;
  return (
    <View>
      <AppText kind="small" weight="medium" tone="quiet" role="heading">
        {title}
      </AppText>
      {rows}
    </View>
  );
}

/** Saved places, recent ones and search results, narrowed by what is typed. */
export function PlaceList({ typed, from, suggest = false, onPick, children }: Props): ReactElement {
  const t = useTranslation();
  const city = useCity();
  const known = useKnownPlaces();
  const query = typed.trim();
  const search = usePlaceSearch(query, from);
  const suggested = useFirstTrips(
    from ?? city.centre,
    suggest && query === '' && known.recent.length === 0,
  ).filter((place) => !known.isSaved(place));
  const [saving, setSaving] = useState<Stop | null>(null);

  const saved = known.saved.filter(({ label, address }) => matchesAllWords(`${label} ${address}`, query));
  const recent = known.recent.filter(({ address }) => matchesAllWords(address, query));
  const results = search.places;
  const isEmpty = saved.length + recent.length + results.length + suggested.length === 0;

  const row = (
    stop: Stop,
    icon: IconName,
    name: string,
    detail: string,
    key: string | number,
  ): ReactElement => (
    <PlaceRow
      key={key}
      icon={icon}
      name={name}
      detail={detail}
      distanceM={from ? metresBetween(from, stop) : undefined}
      onPress={() => onPick(toStop(stop))}
      onSave={known.isSaved(stop) ? undefined : () => setSaving(stop)}
    />
  );
  const foundRow = (place: FoundPlace, index: number): ReactElement =>
    row(stopAt(place), kindIcons[place.kind], place.name, place.address, index);

  function whyEmpty(): ReactElement {
    if (query === '')
      return (
        <AppText tone="quiet" centered style={styles.hint}>
          {t('booking.search.start')}
        </AppText>
      );
    if (!search.answered) return <LoadingState />;
    return (
      <EmptyState
        icon="map-search-outline"
        title={t('booking.search.nothing', { query })}
        body={t('booking.search.nothingHelp', { city: city.name })}
      />
    );
  }

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={pageContent}>
        {query === '' && children}
        <Group
          title={t('booking.search.saved')}
          rows={saved.map((place) => row(place, 'star-outline', place.label, place.address, place.id))}
        />
        <Group
          title={t('booking.search.recent')}
          rows={recent.map((stop, index) => {
            const { name, rest } = splitAddress(stop.address);
            return row(stop, 'history', name, rest, index);
          })}
        />
        <Group title={t('booking.search.suggested')} rows={suggested.map(foundRow)} />
        <Group title={t('booking.search.results')} rows={results.map(foundRow)} />
        {search.error && <ErrorState error={search.error} onRetry={search.retry} />}
        {isEmpty && !search.error && whyEmpty()}
      </ScrollView>
      {saving && <SavePlaceSheet stop={saving} onClose={() => setSaving(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ hint: { padding: space.xxl } });
