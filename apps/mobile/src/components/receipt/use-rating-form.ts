import { zodResolver } from '@hookform/resolvers/zod';
import { ratingFormSchema, type Receipt } from '@ride/contract';
import { useMutation } from '@tanstack/react-query';
import { type Control, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { toast } from '@/components/common/toasts';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useWords } from '@/hooks/use-words';
import { api } from '@/services/api';
import { queries, queryClient } from '@/services/queries';

type Entered = z.input<typeof ratingFormSchema>;
type Checked = z.output<typeof ratingFormSchema>;

export interface RatingForm {
  control: Control<Entered, unknown, Checked>;
  unsent: boolean;
  sending: boolean;
  failure: Error | null;
  send: () => void;
}

const resolver = zodResolver(ratingFormSchema);

export function useRatingForm({ ride, rating }: Receipt): RatingForm {
  const t = useWords();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver,
    defaultValues: { stars: rating?.stars ?? 0, comment: rating?.comment ?? '' },
  });
  const saving = useMutation({
    mutationFn: (form: Checked) => api.rateRide({ rideId: ride.id, ...form }),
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
  return {
    control,
    unsent: formState.isDirty,
    sending: saving.isPending,
    failure: saving.error,
    send: handleSubmit((form) => saving.mutate(form)),
  };
}
