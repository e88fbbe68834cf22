import { zodResolver } from '@hookform/resolvers/zod';
import { limits, reportCategories, reportFormSchema } from '@ride/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';

import { Chip } from '@/components/common/chip';
import { Copy } from '@/components/common/copy';
import { FormField } from '@/components/common/form-field';
import { Notice } from '@/components/common/notice';
import { Page } from '@/components/common/page';
import { PillButton } from '@/components/common/pill-button';
import { BlankState } from '@/components/common/states';
import { EmergencyNotice } from '@/components/safety/emergency-notice';
import { ReportedRide } from '@/components/safety/reported-ride';
import { space } from '@/constants/look';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useWords } from '@/hooks/use-words';
import type { ScreenProps } from '@/navigation/screen-params';
import { api } from '@/services/api';
import { queries } from '@/services/queries';
import { explain } from '@/utils/explain';

type ReportForm = z.output<typeof reportFormSchema>;

export function SafetyReportScreen({ navigation, route }: ScreenProps<'SafetyReport'>): ReactElement {
  const t = useWords();
  const rideId = route.params?.rideId;
  const ride = useQuery({ ...queries.receipt(rideId ?? ''), enabled: rideId !== undefined }).data?.ride;
  const title = t(rideId ? 'trip.receipt.report' : 'account.safety.title');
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
  // After a lost reply the same words keep their key, and are filed once. The server would drop new words under it.
  const submit = handleSubmit((form) => {
    const last = send.variables;
    const isRepeat = last?.text === form.text && last.category === form.category;
    send.mutate(isRepeat ? last : { ...form, key: randomUUID() });
  });
  useLeaveGuard(Boolean(formState.dirtyFields.text) && !send.isSuccess);

  if (send.isSuccess) {
    return (
      <Page
        title={title}
        footer={<PillButton label={t('common.done')} onPress={() => navigation.goBack()} />}
      >
        <BlankState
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
          {send.isError && <Notice kind="danger" text={explain(send.error, t)} />}
          <PillButton label={t('account.safety.send')} busy={send.isPending} onPress={submit} />
        </>
      }
    >
      <EmergencyNotice />
      <Copy kind="small" weight="medium" style={styles.label}>
        {t('account.safety.category')}
      </Copy>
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
        <Copy kind="small" tone="danger" role="alert" style={styles.label}>
          {t('account.safety.chooseCategory')}
        </Copy>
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
