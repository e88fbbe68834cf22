import type { VehicleColour } from '@ride/contract';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { MenuRow } from '@/components/common/menu-row';
import { ModalSheet } from '@/components/common/modal-sheet';
import { Notice } from '@/components/common/notice';
import { PillButton } from '@/components/common/pill-button';
import { useTranslation } from '@/hooks/use-translation';
import { api } from '@/services/api';
import { applyDriverProfile } from '@/stores/live';
import { errorMessage } from '@/utils/error-message';

import { ColourPicker } from '../colour-picker';

/** For a driver who was approved before applications asked for the colour. */
export function AddColour(): ReactElement {
  const t = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [colour, setColour] = useState<VehicleColour>();
  const saving = useMutation({
    mutationFn: (chosen: VehicleColour) => api.setVehicleColour({ colour: chosen }),
    onSuccess: applyDriverProfile,
  });
  return (
    <>
      <MenuRow
        icon="palette-outline"
        label={t('pickup.colour.add')}
        detail={t('pickup.colour.why')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalSheet
          title={t('pickup.colour.add')}
          onClose={() => setIsOpen(false)}
          footer={
            <PillButton
              label={t('common.save')}
              disabled={!colour}
              busy={saving.isPending}
              onPress={() => colour && saving.mutate(colour)}
            />
          }
        >
          <ColourPicker value={colour} onChange={setColour} />
          {saving.isError && <Notice kind="danger" text={errorMessage(saving.error, t)} />}
        </ModalSheet>
      )}
    </>
  );
}
