import type { DriverProfile } from '@ride/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SupportLine } from '@/components/account/support-contact';
import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { Icon } from '@/components/common/icon';
import { Notice } from '@/components/common/notice';
import { Page } from '@/components/common/page';
import { PillButton } from '@/components/common/pill-button';
import { Tag } from '@/components/common/tag';
import { space } from '@/constants/theme';
import { useTranslation } from '@/hooks/use-translation';
import { sentPhotos } from '@/stores/application-draft';

import { statusStyles } from '../status-styles';
import { ApplicationSummary } from './application-summary';

interface Props {
  profile: DriverProfile;
  onChange: () => void;
  onHome: () => void;
}

/** A submitted application and its status. */
export function ApplicationStatus({ profile, onChange, onHome }: Props): ReactElement {
  const t = useTranslation();
  const { status, rejectReason } = profile;
  const { icon, tone } = statusStyles[status];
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
          <AppText kind="heading" weight="semibold" role="heading" centered>
            {t(`driver.standing.${status}.title`)}
          </AppText>
          <AppText tone="quiet" centered>
            {t(`driver.standing.${status}.body`)}
          </AppText>
        </View>
        {status === 'suspended' && <SupportLine />}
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
