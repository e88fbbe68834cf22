import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { useFormat } from '@/hooks/use-format';
import { useTranslation } from '@/hooks/use-translation';
import { queries } from '@/services/queries';

/** So few that the form below them stays within reach. */
const MOST_SHOWN = 3;

/** What the operator answered to the user's reports: about one ride, or the latest of all. */
export function ReportAnswers({ rideId }: { rideId?: string }): ReactElement[] {
  const t = useTranslation();
  const format = useFormat();
  const { answers = [] } = useQuery(queries.reportAnswers).data ?? {};
  return answers
    .filter((report) => !rideId || report.rideId === rideId)
    .slice(0, MOST_SHOWN)
    .map(({ id, text, answer, answeredAt }) => (
      <Card key={id}>
        <AppText weight="medium">{t('account.safety.answer', { time: format.dateTime(answeredAt) })}</AppText>
        <AppText kind="small" tone="quiet" numberOfLines={2}>
          {text || 'SOS'}
        </AppText>
        <AppText selectable>{answer}</AppText>
      </Card>
    ));
}
