import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { askToConfirm } from '@/components/common/confirm-dialog';

import { useTranslation } from './use-translation';

/** The keys of the screens that hold typed text. */
export const unsavedScreens = new Set<string>();

/** Asks before going back would lose typed text. */
export function useUnsavedChangesGuard(unsaved: boolean): void {
  const t = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  useEffect(() => {
    if (unsaved) unsavedScreens.add(key);
    return () => void unsavedScreens.delete(key);
  }, [key, unsaved]);
  usePreventRemove(unsaved, async ({ data }) => {
    const discard = await askToConfirm({
      title: t('common.unsaved.title'),
      body: t('common.unsaved.body'),
      confirm: t('common.unsaved.discard'),
      decline: t('common.unsaved.keep'),
      destructive: true,
    });
    if (discard) navigation.dispatch(data.action);
  });
}
