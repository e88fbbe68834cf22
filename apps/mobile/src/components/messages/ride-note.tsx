import type { Ride } from '@ride/contract';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/notice';
import { useTranslation } from '@/hooks/use-translation';

export function RideNote({ ride: { note, viewer } }: { ride: Ride }): ReactElement | null {
  const t = useTranslation();
  if (!note) return null;
  return (
    <Notice
      icon="note-text-outline"
      text={t(`messages.note.${viewer === 'rider' ? 'own' : 'fromRider'}`, { note })}
    />
  );
}
