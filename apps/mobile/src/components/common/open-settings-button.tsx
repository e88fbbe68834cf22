import type { ReactElement } from 'react';

import { useWords } from '@/hooks/use-words';
import { openLocationSettings } from '@/services/open-settings';

import { PillButton } from './pill-button';

export function OpenSettingsButton(): ReactElement {
  const t = useWords();
  return (
    <PillButton
      kind="outline"
      size="small"
      label={t('common.openSettings')}
      onPress={() => openLocationSettings()}
    />
  );
}
