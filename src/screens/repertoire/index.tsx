import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/IconButton';
import { ListPage } from '@/components/page/ListPage';
import { ResumeDraftCard } from '@/components/registration/ResumeDraftCard';
import { useSongPages } from '@/hooks/useSongPages';
import { NoSongs } from './NoSongs';
import { RepertoireCount } from './RepertoireCount';
import { RepertoireFilters } from './RepertoireFilters';
import { RepertoireRow } from './RepertoireRow';
import { TagSelected } from './TagSelected';
import { useRepertoireView } from './useRepertoireView';
import { useSongSelection } from './useSongSelection';

function Shortcuts() {
  const { t } = useTranslation();
  return (
    <>
      <IconButton icon="flag-outline" label={t('missingPlays')} onPress={() => router.push('/claims')} />
      <IconButton
        icon="documents-outline"
        label={t('openDocuments')}
        onPress={() => router.push('/documents')}
      />
      <IconButton
        icon="add-circle"
        tone="accent"
        label={t('registerSong')}
        onPress={() => router.push('/register')}
      />
    </>
  );
}

export function RepertoireScreen() {
  const { t } = useTranslation();
  const view = useRepertoireView();
  const loaded = useSongPages(view.filter);
  const selection = useSongSelection();
  const { songs: selected } = selection;
  const total = loaded.data?.total;
  const hasNoSongs = total === 0 && !view.isNarrowed;

  return (
    <ListPage
      isTab
      title={t('repertoire')}
      loaded={loaded}
      actions={!hasNoSongs && <Shortcuts />}
      controls={!hasNoSongs && <RepertoireFilters view={view} />}
      lead={
        <>
          {!view.isNarrowed && <ResumeDraftCard />}
          {total ? (
            <RepertoireCount
              total={total}
              isSearching={loaded.isSearching}
              filter={view.filter}
              selection={selection}
            />
          ) : null}
        </>
      }
      keyOf={({ id }) => id}
      renderRow={(song) => (
        <RepertoireRow
          song={song}
          isSelected={selected?.some(({ id }) => id === song.id)}
          onToggle={selection.toggle}
        />
      )}
      empty={<NoSongs view={view} />}
      footer={selected && <TagSelected songs={selected} onEnd={selection.end} />}
    />
  );
}
