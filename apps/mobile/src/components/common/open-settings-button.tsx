import type { ReactElement } from 'react';

import { useTranslation } from '@/hooks/use-translation';
import { openPermissionSettings, type Permission } from '@/services/open-settings';

import { PillButton } from './pill-button';

export function OpenSettingsButton({ permission = 'location' }: { permission?: Permission }): ReactElement {
  const t = useTranslation();
  return (
    <PillButton
      kind="outline"
      size="small"
      label={t('common.openSettings')}
      onPress={() => openPermissionSettings(permission)}
    />
  );
}
