import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type DriverProfile, photoKinds } from '@ride/contract';
import type { ReactElement } from 'react';

import { askToConfirm } from '@/components/common/confirm-dialog';
import { Notice } from '@/components/common/notice';
import { Page } from '@/components/common/page';
import { PillButton } from '@/components/common/pill-button';
import { useTranslation } from '@/hooks/use-translation';
import { applicationSteps, useApplicationDraft } from '@/stores/application-draft';
import { errorMessage } from '@/utils/error-message';

import { ApplicationSummary } from './application-summary';
import { LicenceStep, VehicleStep } from './detail-steps';
import { PhotoCard } from './photo-card';
import { StepProgress } from './step-progress';
import { goToStep, useApplicationForm } from './use-application-form';

interface Props {
  /** The application that is being corrected, if one was sent before. */
  sent: DriverProfile | null;
  /** The draft was sent or discarded. */
  onFinished: () => void;
}

export function ApplicationWizard({ sent, onFinished }: Props): ReactElement {
  const t = useTranslation();
  const navigation = useNavigation();
  const { step, details, photos } = useApplicationDraft();
  const { control, photosChecked, sending, failure, advance } = useApplicationForm(onFinished);
  const missingCount = photoKinds.filter((kind) => photos[kind]?.id === undefined).length;
  const position = applicationSteps.indexOf(step);

  // Back goes one step back. Other navigation is allowed, since the draft is saved.
  usePreventRemove(position > 0, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') goToStep(applicationSteps[position - 1]);
    else navigation.dispatch(action);
  });

  async function discard(): Promise<void> {
    const question = { title: t('common.unsaved.title'), body: t('driver.apply.discardBody') };
    const answers = { confirm: t('common.unsaved.discard'), decline: t('common.unsaved.keep') };
    if (await askToConfirm({ ...question, ...answers, destructive: true })) onFinished();
  }

  return (
    <Page
      key={step}
      title={t(sent ? 'driver.standing.title' : 'driver.apply.title')}
      footer={
        <>
          {step === 'review' && failure !== null && <Notice kind="danger" text={errorMessage(failure, t)} />}
          {step === 'photos' && photosChecked && missingCount > 0 && (
            <Notice kind="danger" text={t('driver.photo.lacking', { count: missingCount })} />
          )}
          <PillButton
            label={t(step === 'review' ? 'driver.apply.submit' : 'driver.apply.next')}
            busy={sending}
            onPress={advance}
          />
        </>
      }
    >
      <StepProgress step={step} />
      {sent?.status === 'rejected' && sent.rejectReason !== null && (
        <Notice kind="danger" text={t('driver.standing.reason', { reason: sent.rejectReason })} />
      )}
      {step === 'vehicle' && <VehicleStep control={control} onDone={advance} />}
      {step === 'licence' && <LicenceStep control={control} onDone={advance} />}
      {step === 'photos' &&
        photoKinds.map((kind) => <PhotoCard key={kind} kind={kind} checked={photosChecked} />)}
      {step === 'review' && <ApplicationSummary details={details} photos={photos} onEdit={goToStep} />}
      {step === 'review' && sent?.status === 'approved' && <Notice text={t('driver.apply.needsApproval')} />}
      {sent && (
        <PillButton kind="link" label={t('driver.apply.discard')} disabled={sending} onPress={discard} />
      )}
    </Page>
  );
}
