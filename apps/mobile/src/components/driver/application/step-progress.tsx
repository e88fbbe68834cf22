import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { radius, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useTranslation } from '@/hooks/use-translation';
import { type ApplicationStep, applicationSteps } from '@/stores/application-draft';

/** How far the application has come, and what this step asks for. */
export function StepProgress({ step }: { step: ApplicationStep }): ReactElement {
  const t = useTranslation();
  const palette = usePalette();
  const reached = applicationSteps.indexOf(step) + 1;
  const label = t('driver.apply.progress', { step: reached, steps: applicationSteps.length });
  return (
    <View style={styles.block}>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={applicationSteps.length}
        aria-valuenow={reached}
        style={styles.bars}
      >
        {applicationSteps.map((name, index) => (
          <View
            key={name}
            style={[styles.bar, { backgroundColor: index < reached ? palette.gold : palette.hairline }]}
          />
        ))}
      </View>
      <AppText kind="small" weight="medium" tone="goldText">
        {label}
      </AppText>
      <AppText kind="title" weight="semibold" role="heading" aria-live="polite">
        {t(`driver.apply.steps.${step}.title`)}
      </AppText>
      <AppText tone="quiet">{t(`driver.apply.steps.${step}.body`)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.xs, paddingBottom: space.sm },
  bars: { flexDirection: 'row', gap: space.xs, marginBottom: space.md },
  bar: { flex: 1, height: 4, borderRadius: radius.pill },
});
