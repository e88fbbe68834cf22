import type { DriverProfile } from '@ride/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Chip } from '@/components/common/chip';
import { Notice } from '@/components/common/notice';
import { space } from '@/constants/theme';
import { useOptionText } from '@/hooks/use-option-text';
import { useTranslation } from '@/hooks/use-translation';
import { api } from '@/services/api';
import { applyDriverProfile } from '@/stores/live';
import { errorMessage } from '@/utils/error-message';

/** Lets a driver choose among the ride options that the operator allows their vehicle. */
export function TakenOptions({ profile }: { profile: DriverProfile }): ReactElement | null {
  const t = useTranslation();
  const text = useOptionText();
  const { allowedOptionIds, takenOptionIds } = profile;
  const offered = useQuery({
    queryKey: ['ride-options', allowedOptionIds],
    queryFn: () => api.listRideOptions(),
  });
  const choose = useMutation({
    mutationFn: (optionIds: string[]) => api.takeOptions({ optionIds }),
    // One after another, so that the last tap wins on a slow network.
    scope: { id: 'taken-options' },
    onSuccess: applyDriverProfile,
  });
  const options = offered.data?.options.filter(({ optionId }) => allowedOptionIds.includes(optionId)) ?? [];
  const taken = choose.isPending && choose.variables.length > 0 ? choose.variables : takenOptionIds;
  if (options.length === 0) return offered.data ? <Notice text={t('options.noneOffered')} /> : null;

  function toggle(optionId: string): void {
    const next = taken.includes(optionId) ? taken.filter((id) => id !== optionId) : [...taken, optionId];
    // An option that is switched off stays taken for when it is back, but is not the one that must be kept.
    choose.mutate(options.some((option) => next.includes(option.optionId)) ? next : []);
  }

  return (
    <View role="group" aria-label={t('options.taken')} style={styles.group}>
      <AppText kind="small" tone="quiet">
        {t('options.taken')}
      </AppText>
      <View style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.optionId}
            role="checkbox"
            icon={taken.includes(option.optionId) ? 'check-circle' : 'circle-outline'}
            label={text.name(option.optionId, option)}
            selected={taken.includes(option.optionId)}
            onPress={() => toggle(option.optionId)}
          />
        ))}
      </View>
      {choose.isError && (
        <Notice
          kind="danger"
          text={choose.variables.length === 0 ? t('options.keepOne') : errorMessage(choose.error, t)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
