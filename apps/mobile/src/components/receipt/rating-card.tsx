import { zodResolver } from '@hookform/resolvers/zod';
import { limits, ratingFormSchema, type Receipt } from '@ride/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { z } from 'zod';

import { Card } from '@/components/common/card';
import { Copy } from '@/components/common/copy';
import { FormField } from '@/components/common/form-field';
import { PillButton } from '@/components/common/pill-button';
import { StarPicker } from '@/components/common/stars';
import { Notice } from '@/components/common/states';
import { toast } from '@/components/common/toasts';
import { space } from '@/constants/look';
import { useFormat } from '@/hooks/use-format';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useServerNow } from '@/hooks/use-server-now';
import { useWords } from '@/hooks/use-words';
import { api } from '@/services/api';
import { queries, queryClient } from '@/services/queries';
import { explain } from '@/utils/explain';

const resolver = zodResolver(ratingFormSchema);

export function RatingCard({ receipt: { ride, rating } }: { receipt: Receipt }): ReactElement {
  const t = useWords();
  const format = useFormat();
  const now = useServerNow(60_000);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver,
    defaultValues: { stars: rating?.stars ?? 0, comment: rating?.comment ?? '' },
  });
  const stars = useController({ control, name: 'stars' }).field;
  const comment = useController({ control, name: 'comment' }).field.value ?? '';
  const send = useMutation({
    mutationFn: (form: z.output<typeof ratingFormSchema>) => api.rateRide({ rideId: ride.id, ...form }),
    onSuccess(saved) {
      queryClient.setQueryData(
        queries.receipt(ride.id).queryKey,
        (held) => held && { ...held, rating: saved },
      );
      reset({ stars: saved.stars, comment: saved.comment ?? '' });
      toast(t('trip.rate.thanks'));
    },
  });
  useLeaveGuard(formState.isDirty);

  const closed = rating !== null && now > rating.editableUntil;
  const name = (ride.viewer === 'rider' ? ride.driver : ride.rider)?.name.split(' ')[0];
  const title = closed || !name ? t('trip.rate.closed') : t('trip.rate.title', { name });
  return (
    <Card style={styles.card}>
      <Copy kind="heading" role="heading" centered>
        {title}
      </Copy>
      <StarPicker label={title} value={stars.value} onChange={stars.onChange} disabled={closed} />
      {closed && comment !== '' && (
        <Copy tone="quiet" centered>
          {comment}
        </Copy>
      )}
      {!closed && stars.value > 0 && (
        <>
          <FormField
            control={control}
            name="comment"
            label={t('trip.rate.comment')}
            hint={t('trip.rate.count', { used: comment.length, most: limits.commentLength })}
            multiline
            maxLength={limits.commentLength}
          />
          {send.isError && <Notice kind="danger" text={explain(send.error, t)} />}
          {formState.isDirty && (
            <PillButton
              label={t(rating ? 'trip.rate.update' : 'trip.rate.send')}
              busy={send.isPending}
              onPress={handleSubmit((form) => send.mutate(form))}
            />
          )}
          {rating && (
            <Copy kind="small" tone="quiet" centered>
              {t('trip.rate.editable', { time: format.dateTime(rating.editableUntil) })}
            </Copy>
          )}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md } });
