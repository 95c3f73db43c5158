import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PillButton } from '@/components/controls/PillButton';
import { EmptyNotice } from '@/components/page/EmptyNotice';
import { ListPage } from '@/components/page/ListPage';
import { usePages } from '@/hooks/usePages';
import { listClaims } from '@domain/calls/claims';
import { ClaimCard } from './ClaimCard';

export function ClaimsScreen() {
  const { t } = useTranslation();
  return (
    <ListPage
      isSingleColumn
      title={t('missingPlays')}
      loaded={usePages(listClaims, {})}
      keyOf={({ id }) => id}
      renderRow={(claim) => <ClaimCard claim={claim} />}
      empty={
        <EmptyNotice icon="radio" title={t('claimsNone')} text={t('claimsNoneHint')}>
          <PillButton label={t('claimsFindSong')} onPress={() => router.dismissTo('/repertoire')} />
        </EmptyNotice>
      }
    />
  );
}
