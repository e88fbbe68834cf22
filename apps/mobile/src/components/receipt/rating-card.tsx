import { limits, type Receipt } from '@ride/contract';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { FormField } from '@/components/common/form-field';
import { StarPicker } from '@/components/common/stars';
import { useFormat } from '@/hooks/use-format';
import { useServerNow } from '@/hooks/use-server-now';
import { useTranslation } from '@/hooks/use-translation';
import { givenName } from '@/utils/given-name';

import type { RatingForm } from './use-rating-form';

interface Props {
  receipt: Receipt;
  control: RatingForm['control'];
}

export function RatingCard({ receipt: { ride, rating }, control }: Props): ReactElement {
  const t = useTranslation();
  const format = useFormat();
  const now = useServerNow(60_000);
  const stars = useController({ control, name: 'stars' }).field;
  const comment = useWatch({ control, name: 'comment' }) ?? '';
  const closed = rating !== null && now > rating.editableUntil;
  const name = givenName((ride.viewer === 'rider' ? ride.driver : ride.rider)?.name ?? '');
  const title = closed || !name ? t('trip.rate.closed') : t('trip.rate.title', { name });
  return (
    <Card>
      <AppText kind="heading" role="heading" centered>
        {title}
      </AppText>
      <StarPicker label={title} value={stars.value} onChange={stars.onChange} disabled={closed} />
      {closed && comment !== '' && (
        <AppText tone="quiet" centered>
          {comment}
        </AppText>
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
        <AppText kind="small" tone="quiet" centered>
          {t('trip.rate.editable', { time: format.dateTime(rating.editableUntil) })}
        </AppText>
      )}
    </Card>
  );
}
