import { type FoundPlace, type LatLng, metresBetween, type Stop, stopAt } from '@ride/contract';
import { useMutation } from '@tanstack/react-query';
import { type ComponentProps, type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Notice } from '@/components/common/notice';
import { pageContent } from '@/components/common/page';
import { EmptyState, ErrorState, LoadingState } from '@/components/common/states';
import { toastFailure } from '@/components/common/toasts';
import { useMapAvailable } from '@/components/map/city-map';
import { space } from '@/constants/theme';
import { useCity } from '@/hooks/use-account';
import { useFirstTrips } from '@/hooks/use-first-trips';
import { useKnownPlaces } from '@/hooks/use-known-places';
import { usePlaceSearch } from '@/hooks/use-place-search';
import { useTranslation } from '@/hooks/use-translation';
import { api } from '@/services/api';
import { refreshPlaces } from '@/services/queries';
import { toStop, matchesAllWords, splitAddress } from '@/utils/addresses';

import { kindIcons, PlaceRow } from './place-row';
import { SavePlaceSheet } from './save-place-sheet';

const QUOTED_LENGTH = 60;

interface Props {
  typed: string;
  /** Where distances are measured from. Null when that is not known. */
  from: LatLng | null;
  /** Offers the demo's first trips while nothing is typed. */
  suggest?: boolean;
  onPick: (stop: Stop) => void;
  /** Opens the map at an approximate result. */
  onCheck: (estimate: Stop) => void;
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
export function PlaceList({ typed, from, suggest = false, onPick, onCheck, children }: Props): ReactElement {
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
  const mapAvailable = useMapAvailable();
  const removal = useMutation({
    mutationFn: ({ address }: Stop) => api.removeRecentPlace({ address }),
    onSuccess: refreshPlaces,
    onError: toastFailure,
  });

  const saved = known.saved.filter(({ label, address }) => matchesAllWords(`${label} ${address}`, query));
  const recent = known.recent.filter(({ address }) => matchesAllWords(address, query));
  const results = search.places;
  const isEmpty = saved.length + recent.length + results.length + suggested.length === 0;

  const rowProps = (
    stop: Stop,
  ): Pick<ComponentProps<typeof PlaceRow>, 'distanceM' | 'onPress' | 'onSave'> => ({
    distanceM: from ? metresBetween(from, stop) : undefined,
    onPress: () => onPick(toStop(stop)),
    onSave: known.isSaved(stop) ? undefined : () => setSaving(stop),
  });
  const foundRow = (place: FoundPlace, index: number): ReactElement => (
    <PlaceRow
      key={index}
      icon={kindIcons[place.kind]}
      name={place.name}
      detail={place.address}
      approximate={place.approximate}
      {...rowProps(stopAt(place))}
      // An estimate is neither booked nor saved before the rider has seen its pin.
      {...(place.approximate && mapAvailable && { onPress: () => onCheck(stopAt(place)), onSave: undefined })}
    />
  );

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
        title={t('booking.search.nothing', {
          query: query.length > QUOTED_LENGTH ? `${query.slice(0, QUOTED_LENGTH)}…` : query,
        })}
        body={t('booking.search.nothingHelp', { city: city.name })}
      />
    );
  }

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={pageContent}>
        {query === '' && children}
        {search.hint && <Notice text={t(`booking.search.hint.${search.hint}`)} />}
        <Group
          title={t('booking.search.saved')}
          rows={saved.map((place) => (
            <PlaceRow
              key={place.id}
              icon="star-outline"
              name={place.label}
              detail={place.address}
              {...rowProps(place)}
            />
          ))}
        />
        <Group
          title={t('booking.search.recent')}
          rows={recent.map((stop) => {
            const { name, rest } = splitAddress(stop.address);
            return (
              <PlaceRow
                key={stop.address}
                icon="history"
                name={name}
                detail={rest}
                {...rowProps(stop)}
                onRemove={() => removal.mutate(stop)}
              />
            );
          })}
        />
        <Group title={t('booking.search.suggested')} rows={suggested.map(foundRow)} />
        <Group title={t('booking.search.results')} rows={results.map(foundRow)} />
        {search.error && <ErrorState error={search.error} onRetry={search.retry} />}
        {isEmpty && !search.error && !search.hint && whyEmpty()}
      </ScrollView>
      {saving && <SavePlaceSheet stop={saving} onClose={() => setSaving(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ hint: { padding: space.xxl } });
