import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { askToConfirm } from '@/components/common/confirm-dialog';

import { useTranslation } from './use-translation';

/** Asks before going back would lose typed text. */
export function useUnsavedChangesGuard(unsaved: boolean): void {
  const t = useTranslation();
  const navigation = useNavigation();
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
