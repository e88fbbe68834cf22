import type { ReactElement } from 'react';

import { useTranslation } from '@/hooks/use-translation';
import { openLocationSettings } from '@/services/open-settings';

import { PillButton } from './pill-button';

export function OpenSettingsButton(): ReactElement {
  const t = useTranslation();
  return (
    <PillButton
      kind="outline"
      size="small"
      label={t('common.openSettings')}
      onPress={() => openLocationSettings()}
    />
  );
}
