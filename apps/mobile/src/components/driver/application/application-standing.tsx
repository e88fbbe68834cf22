import type { DriverProfile } from '@ride/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/card';
import { Copy } from '@/components/common/copy';
import { Icon } from '@/components/common/icon';
import { Notice } from '@/components/common/notice';
import { Page } from '@/components/common/page';
import { PillButton } from '@/components/common/pill-button';
import { Tag } from '@/components/common/tag';
import { space } from '@/constants/look';
import { useWords } from '@/hooks/use-words';
import { sentPhotos } from '@/stores/application-draft';

import { standingLook } from '../standing-look';
import { ApplicationSummary } from './application-summary';

interface Props {
  profile: DriverProfile;
  onChange: () => void;
  onHome: () => void;
}

/** A sent application and what has become of it. */
export function ApplicationStanding({ profile, onChange, onHome }: Props): ReactElement {
  const t = useWords();
  const { status, rejectReason } = profile;
  const { icon, tone } = standingLook[status];
  return (
    <Page
      title={t('driver.standing.title')}
      footer={
        status === 'rejected' ? (
          <PillButton label={t('driver.standing.correct')} onPress={onChange} />
        ) : (
          <PillButton label={t('driver.standing.toHome')} onPress={onHome} />
        )
      }
    >
      <Card aria-live="polite">
        <View style={styles.verdict}>
          <Icon name={icon} size={64} tone={tone} />
          <Tag label={t(`driver.standing.${status}.tag`)} tone={tone} />
          <Copy kind="heading" weight="semibold" role="heading" centered>
            {t(`driver.standing.${status}.title`)}
          </Copy>
          <Copy tone="quiet" centered>
            {t(`driver.standing.${status}.body`)}
          </Copy>
        </View>
        {tone === 'danger' && rejectReason !== null && (
          <Notice kind="danger" text={t('driver.standing.reason', { reason: rejectReason })} />
        )}
      </Card>
      <ApplicationSummary details={profile} photos={sentPhotos(profile)} />
      {(status === 'pending' || status === 'approved') && (
        <PillButton kind="link" label={t('driver.standing.change')} onPress={onChange} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  verdict: { alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
});
