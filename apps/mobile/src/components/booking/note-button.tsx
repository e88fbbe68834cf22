import { limits } from '@ride/contract';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Field } from '@/components/common/field';
import { Icon } from '@/components/common/icon';
import { ModalSheet } from '@/components/common/modal-sheet';
import { PillButton } from '@/components/common/pill-button';
import { Touchable } from '@/components/common/touchable';
import { pressedStyle, space, touchSize } from '@/constants/theme';
import { useTranslation } from '@/hooks/use-translation';
import { useTripDraft } from '@/stores/trip-draft';

/** The note for the driver. It is kept as it is typed, so closing the sheet loses nothing. */
export function NoteButton(): ReactElement {
  const t = useTranslation();
  const note = useTripDraft((draft) => draft.note);
  const [isOpen, setIsOpen] = useState(false);
  const hasNote = note.trim() !== '';
  const label = t(hasNote ? 'messages.note.added' : 'messages.note.add');
  const close = (): void => setIsOpen(false);
  return (
    <>
      <Touchable
        role="button"
        aria-label={label}
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [styles.link, pressed && pressedStyle]}
      >
        <Icon name={hasNote ? 'check-circle' : 'note-text-outline'} size={20} tone="goldText" />
        <AppText kind="small" weight="medium" tone="goldText" style={styles.label}>
          {label}
        </AppText>
      </Touchable>
      {isOpen && (
        <ModalSheet
          title={t('messages.note.title')}
          onClose={close}
          footer={<PillButton label={t('common.done')} onPress={close} />}
        >
          <Field
            label={t('messages.note.label')}
            placeholder={t('messages.note.example')}
            hint={t('messages.note.hint')}
            value={note}
            onChangeText={(typed) => useTripDraft.setState({ note: typed })}
            maxLength={limits.noteLength}
            autoFocus
            onSubmitEditing={close}
          />
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: {
    maxWidth: '45%',
    minHeight: touchSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
  label: { flexShrink: 1 },
});
