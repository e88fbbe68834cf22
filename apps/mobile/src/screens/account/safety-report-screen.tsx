import { zodResolver } from '@hookform/resolvers/zod';
import { limits, reportCategories, reportFormSchema } from '@ride/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';

import { AppText } from '@/components/common/app-text';
import { Chip } from '@/components/common/chip';
import { FormField } from '@/components/common/form-field';
import { Notice } from '@/components/common/notice';
import { Page } from '@/components/common/page';
import { PillButton } from '@/components/common/pill-button';
import { EmptyState } from '@/components/common/states';
import { EmergencyNotice } from '@/components/safety/emergency-notice';
import { ReportAnswers } from '@/components/safety/report-answers';
import { ReportedRide } from '@/components/safety/reported-ride';
import { space } from '@/constants/theme';
import { useTranslation } from '@/hooks/use-translation';
import { useUnsavedChangesGuard } from '@/hooks/use-unsaved-changes-guard';
import type { ScreenProps } from '@/navigation/screen-params';
import { api } from '@/services/api';
import { queries } from '@/services/queries';
import { useActiveRide } from '@/stores/live';
import { errorMessage } from '@/utils/error-message';

type ReportForm = z.output<typeof reportFormSchema>;

export function SafetyReportScreen({ navigation, route }: ScreenProps<'SafetyReport'>): ReactElement {
  const t = useTranslation();
  // A report that is begun during a ride is about that ride, even if it ends meanwhile.
  const [rideUnderWay] = useState(useActiveRide());
  const namedId = route.params?.rideId;
  const named = useQuery({ ...queries.receipt(namedId ?? ''), enabled: namedId !== undefined }).data?.ride;
  const ride = namedId ? named : rideUnderWay;
  const rideId = namedId ?? rideUnderWay?.id;
  const title = t(namedId ? 'trip.receipt.report' : 'account.safety.title');
  const categories = reportCategories.filter(
    (value) => value !== 'driver_mismatch' || ride?.viewer !== 'driver',
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { text: '' },
  });
  const { field: category, fieldState } = useController({ control, name: 'category' });
  const send = useMutation({
    mutationFn: (report: ReportForm & { key: string }) => api.sendReport({ ...report, rideId }),
  });
  // A retry of the same text reuses its idempotency key. Changed text needs a new one, or the server would ignore it.
  const submit = handleSubmit((form) => {
    const last = send.variables;
    const isRepeat = last?.text === form.text && last.category === form.category;
    send.mutate(isRepeat ? last : { ...form, key: randomUUID() });
  });
  useUnsavedChangesGuard(Boolean(formState.dirtyFields.text) && !send.isSuccess);

  if (send.isSuccess) {
    return (
      <Page
        title={title}
        footer={<PillButton label={t('common.done')} onPress={() => navigation.goBack()} />}
      >
        <EmptyState
          icon="shield-check-outline"
          title={t('account.safety.sentTitle')}
          body={t('account.safety.sentBody')}
        />
      </Page>
    );
  }
  return (
    <Page
      title={title}
      footer={
        <>
          {send.isError && <Notice kind="danger" text={errorMessage(send.error, t)} />}
          <PillButton label={t('account.safety.send')} busy={send.isPending} onPress={submit} />
        </>
      }
    >
      <EmergencyNotice />
      {!ride && <ReportAnswers />}
      <AppText kind="small" weight="medium" style={styles.label}>
        {t('account.safety.category')}
      </AppText>
      <View role="radiogroup" aria-label={t('account.safety.category')} style={styles.chips}>
        {categories.map((value) => (
          <Chip
            key={value}
            label={t(`account.safety.categories.${value}`)}
            selected={category.value === value}
            onPress={() => category.onChange(value)}
          />
        ))}
      </View>
      {fieldState.error && (
        <AppText kind="small" tone="danger" role="alert" style={styles.label}>
          {t('account.safety.chooseCategory')}
        </AppText>
      )}
      <FormField
        control={control}
        name="text"
        label={t('account.safety.text')}
        multiline
        maxLength={limits.reportLength}
      />
      {ride && <ReportedRide ride={ride} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: space.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
