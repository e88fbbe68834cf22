import type { ReactElement } from 'react';
import { create } from 'zustand';

import { useTranslation } from '@/hooks/use-translation';

import { AppText } from './app-text';
import { ModalSheet } from './modal-sheet';
import { PillButton } from './pill-button';

interface Confirmation {
  title: string;
  body?: string;
  confirm: string;
  decline?: string;
  destructive?: boolean;
}

const useConfirmation = create<{ open?: Confirmation & { resolve: (yes: boolean) => void } }>(() => ({}));

function answer(yes: boolean): void {
  useConfirmation.getState().open?.resolve(yes);
  useConfirmation.setState({ open: undefined });
}

/** Shows a confirmation dialog. Close any ModalSheet first: iOS shows one modal at a time. */
export function askToConfirm(question: Confirmation): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => useConfirmation.setState({ open: { ...question, resolve } }));
}

/** Dismisses the open dialog, as when its ride has ended. */
export function dismissConfirm(): void {
  answer(false);
}

export function ConfirmDialogHost(): ReactElement | null {
  const t = useTranslation();
  const open = useConfirmation((state) => state.open);
  if (!open) return null;
  return (
    <ModalSheet
      title={open.title}
      onClose={dismissConfirm}
      footer={
        <>
          <PillButton
            kind={open.destructive ? 'destructive' : 'primary'}
            label={open.confirm}
            onPress={() => answer(true)}
          />
          <PillButton kind="outline" label={open.decline ?? t('common.cancel')} onPress={dismissConfirm} />
        </>
      }
    >
      {Boolean(open.body) && <AppText tone="quiet">{open.body}</AppText>}
    </ModalSheet>
  );
}
