import { zodResolver } from '@hookform/resolvers/zod';
import { ratingFormSchema, type Receipt } from '@ride/contract';
import { useMutation } from '@tanstack/react-query';
import { type Control, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { toast } from '@/components/common/toasts';
import { useTranslation } from '@/hooks/use-translation';
import { useUnsavedChangesGuard } from '@/hooks/use-unsaved-changes-guard';
import { api } from '@/services/api';
import { queries, queryClient } from '@/services/queries';

type RatingInput = z.input<typeof ratingFormSchema>;
type RatingOutput = z.output<typeof ratingFormSchema>;

export interface RatingForm {
  control: Control<RatingInput, unknown, RatingOutput>;
  unsent: boolean;
  sending: boolean;
  failure: Error | null;
  send: () => void;
}

const resolver = zodResolver(ratingFormSchema);

export function useRatingForm({ ride, rating }: Receipt): RatingForm {
  const t = useTranslation();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver,
    defaultValues: { stars: rating?.stars ?? 0, comment: rating?.comment ?? '' },
  });
  const saving = useMutation({
    mutationFn: (form: RatingOutput) => api.rateRide({ rideId: ride.id, ...form }),
    onSuccess(saved) {
      queryClient.setQueryData(
        queries.receipt(ride.id).queryKey,
        (held) => held && { ...held, rating: saved },
      );
      reset({ stars: saved.stars, comment: saved.comment ?? '' });
      toast(t('trip.rate.thanks'));
    },
  });
  useUnsavedChangesGuard(formState.isDirty);
  return {
    control,
    unsent: formState.isDirty,
    sending: saving.isPending,
    failure: saving.error,
    send: handleSubmit((form) => saving.mutate(form)),
  };
}
