import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { SongTile } from '@/components/basics/Tile';
import { SearchField, TYPING_PAUSE_MS } from '@/components/controls/SearchField';
import { WhenLoaded } from '@/components/page/WhenLoaded';
import { ChoiceList, ChoiceRow } from '@/components/sheets/ChoiceList';
import { Sheet, type SheetProps } from '@/components/sheets/Sheet';
import { useSongPages } from '@/hooks/useSongPages';

interface SongChoice {
  value?: string;
  onChoose: (song: { songId: string; title: string }) => void;
  onClose: () => void;
}

function Songs({ value, onChoose, onClose }: SongChoice) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [q] = useDebounce(search.trim() || undefined, TYPING_PAUSE_MS);
  const loaded = useSongPages({ q });

  function handleChoose(songId: string, title: string) {
    onChoose({ songId, title });
    onClose();
  }
  return (
    <>
      <SearchField label={t('searchForSong')} value={search} onChange={setSearch} />
      <WhenLoaded loaded={loaded} skeleton="rows">
        {({ items }) => (
          <ChoiceList
            items={items}
            keyOf={({ id }) => id}
            onEndReached={loaded.loadMore}
            renderRow={({ id, title, iswc }) => (
              <ChoiceRow
                leading={<SongTile songId={id} title={title} />}
                title={title}
                subtitle={iswc ?? undefined}
                isOn={id === value}
                onPress={() => handleChoose(id, title)}
              />
            )}
          />
        )}
      </WhenLoaded>
    </>
  );
}

export function SongSheet({ isOpen, ...choice }: SongChoice & Pick<SheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  return (
    <Sheet isTall title={t('song')} isOpen={isOpen} onClose={choice.onClose}>
      <Songs {...choice} />
    </Sheet>
  );
}
