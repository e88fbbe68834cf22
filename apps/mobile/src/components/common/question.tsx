import type { ReactElement } from 'react';
import { create } from 'zustand';

import { useWords } from '@/hooks/use-words';

import { Copy } from './copy';
import { ModalSheet } from './modal-sheet';
import { PillButton } from './pill-button';

interface Question {
  title: string;
  body?: string;
  confirm: string;
  decline?: string;
  destructive?: boolean;
}

const useQuestion = create<{ open?: Question & { resolve: (yes: boolean) => void } }>(() => ({}));

function answer(yes: boolean): void {
  useQuestion.getState().open?.resolve(yes);
  useQuestion.setState({ open: undefined });
}

/** Asks a yes-or-no question. Close any ModalSheet first: iOS shows one modal at a time. */
export function ask(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => useQuestion.setState({ open: { ...question, resolve } }));
}

/** Withdraws the open question, as when what it asked about has gone. */
export function withdrawQuestion(): void {
  answer(false);
}

export function QuestionHost(): ReactElement | null {
  const t = useWords();
  const open = useQuestion((state) => state.open);
  if (!open) return null;
  return (
    <ModalSheet
      title={open.title}
      onClose={withdrawQuestion}
      footer={
        <>
          <PillButton
            kind={open.destructive ? 'destructive' : 'primary'}
            label={open.confirm}
            onPress={() => answer(true)}
          />
          <PillButton kind="outline" label={open.decline ?? t('common.cancel')} onPress={withdrawQuestion} />
        </>
      }
    >
      {Boolean(open.body) && <Copy tone="quiet">{open.body}</Copy>}
    </ModalSheet>
  );
}
