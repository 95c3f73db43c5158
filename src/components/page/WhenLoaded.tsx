import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Loaded } from '@/hooks/useLoaded';
import { failureMessageKey, isPassing } from '@/services/failure';
import { PillButton } from '../controls/PillButton';
import { EmptyNotice } from './EmptyNotice';
import { Skeleton, type SkeletonShape } from './Skeleton';

export interface WhenLoadedProps<Data> {
  loaded: Loaded<Data>;
  skeleton?: SkeletonShape;
  children: (data: Data) => ReactNode;
}

/** An answer, or why there is none yet. Nothing that failed or never loaded can look empty. */
export function WhenLoaded<Data>({ loaded, skeleton = 'cards', children }: WhenLoadedProps<Data>) {
  const { t } = useTranslation();
  const { data, failure, refresh } = loaded;
  if (data !== undefined) return children(data);
  if (failure === null) return <Skeleton shape={skeleton} />;
  if (failure === 'offline')
    return <EmptyNotice icon="cloud-offline" title={t('notLoaded')} text={t('notLoadedHint')} />;
  return (
    <EmptyNotice icon="alert-circle" title={t('loadFailed')} text={t(failureMessageKey(failure))}>
      {isPassing(failure) && <PillButton icon="refresh" label={t('retry')} onPress={() => void refresh()} />}
    </EmptyNotice>
  );
}
