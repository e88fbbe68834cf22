import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MenuRow } from '@/components/common/menu-row';
import { Page } from '@/components/common/page';
import { SectionTitle } from '@/components/common/section-title';
import { space } from '@/constants/theme';
import { useTranslation } from '@/hooks/use-translation';
import { usePreferences } from '@/stores/preferences';

// Each language is named in itself, so that it can be found from any other.
const languageNames = { en: 'English', de: 'Deutsch' };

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
        {(['system', 'en', 'de'] as const).map((language) => (
          <MenuRow
            key={language}
            label={language === 'system' ? t('account.display.system') : languageNames[language]}
            selected={chosen.language === language}
            onPress={() => usePreferences.setState({ language })}
          />
        ))}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.sm } });
