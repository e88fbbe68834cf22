import { Unreachable } from '@ride/client';
import { languageCodes, languages } from '@ride/locales';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MenuRow } from '@/components/common/menu-row';
import { Page } from '@/components/common/page';
import { SectionTitle } from '@/components/common/section-title';
import { toastFailure } from '@/components/common/toasts';
import { space } from '@/constants/theme';
import { useTranslation } from '@/hooks/use-translation';
import { applyLanguage } from '@/locales/i18n';
import { type Preferences, usePreferences } from '@/stores/preferences';

async function chooseLanguage(language: Preferences['language']): Promise<void> {
  try {
    await applyLanguage(language);
    usePreferences.setState({ language });
  } catch {
    toastFailure(new Unreachable());
  }
}

export function DisplayScreen(): ReactElement {
  const t = useTranslation();
  const chosen = usePreferences();
  return (
    <Page title={t('account.display.title')}>
      <SectionTitle text={t('account.display.appearance')} />
      <View role="radiogroup" aria-label={t('account.display.appearance')} style={styles.choices}>
        {(['system', 'light', 'dark'] as const).map((appearance) => (
          <MenuRow
            key={appearance}
            label={t(`account.display.${appearance}`)}
            selected={chosen.appearance === appearance}
            onPress={() => usePreferences.setState({ appearance })}
          />
        ))}
      </View>
      <SectionTitle text={t('account.display.language')} />
      <View role="radiogroup" aria-label={t('account.display.language')} style={styles.choices}>
        {(['system', ...languageCodes] as const).map((language) => (
          <MenuRow
            key={language}
            label={language === 'system' ? t('account.display.system') : languages[language].name}
            selected={chosen.language === language}
            onPress={() => void chooseLanguage(language)}
          />
        ))}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.sm } });
