import { limits, type Receipt } from '@ride/contract';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { Card } from '@/components/common/card';
import { Copy } from '@/components/common/copy';
import { FormField } from '@/components/common/form-field';
import { StarPicker } from '@/components/common/stars';
import { useFormat } from '@/hooks/use-format';
import { useServerNow } from '@/hooks/use-server-now';
import { useWords } from '@/hooks/use-words';

import type { RatingForm } from './use-rating-form';

interface Props {
  receipt: Receipt;
  control: RatingForm['control'];
}

export function RatingCard({ receipt: { ride, rating }, control }: Props): ReactElement {
  const t = useWords();
  const format = useFormat();
  const now = useServerNow(60_000);
  const stars = useController({ control, name: 'stars' }).field;
  const comment = useWatch({ control, name: 'comment' }) ?? '';
  const closed = rating !== null && now > rating.editableUntil;
  const name = (ride.viewer === 'rider' ? ride.driver : ride.rider)?.name.split(' ')[0];
  const title = closed || !name ? t('trip.rate.closed') : t('trip.rate.title', { name });
  return (
    <Card>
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
        <FormField
          control={control}
          name="comment"
          label={t('trip.rate.comment')}
          hint={t('trip.rate.count', { used: comment.length, most: limits.commentLength })}
          multiline
          maxLength={limits.commentLength}
        />
      )}
      {!closed && rating && (
        <Copy kind="small" tone="quiet" centered>
          {t('trip.rate.editable', { time: format.dateTime(rating.editableUntil) })}
        </Copy>
      )}
    </Card>
  );
}
