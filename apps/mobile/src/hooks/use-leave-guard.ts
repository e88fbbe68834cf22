import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { ask } from '@/components/common/question';

import { useWords } from './use-words';

/** Asks before going back would lose typed text. */
export function useLeaveGuard(unsaved: boolean): void {
  const t = useWords();
  const navigation = useNavigation();
  usePreventRemove(unsaved, async ({ data }) => {
    const discard = await ask({
      title: t('common.unsaved.title'),
      body: t('common.unsaved.body'),
      confirm: t('common.unsaved.discard'),
      decline: t('common.unsaved.keep'),
      destructive: true,
    });
    if (discard) navigation.dispatch(data.action);
  });
}
