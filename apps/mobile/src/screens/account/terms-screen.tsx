import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { LegalText } from '@/components/account/legal-text';
import { Page } from '@/components/common/page';
import { QueryFallback } from '@/components/common/states';
import { useTranslation } from '@/hooks/use-translation';
import { queries } from '@/services/queries';

export function TermsScreen(): ReactElement {
  const t = useTranslation();
  const details = useQuery(queries.serviceDetails);
  return (
    <Page title={t('service.termsTitle')}>
      {details.data ? (
        <LegalText text={details.data.terms || t('service.noTerms')} />
      ) : (
        <QueryFallback query={details} />
      )}
    </Page>
  );
}
