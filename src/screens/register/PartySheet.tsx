import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { Icon } from '@/components/basics/Icon';
import { IconTile } from '@/components/basics/Tile';
import { SearchField, TYPING_PAUSE_MS } from '@/components/controls/SearchField';
import { WhenLoaded } from '@/components/page/WhenLoaded';
import { Row } from '@/components/rows/Row';
import { ChoiceList } from '@/components/sheets/ChoiceList';
import { Sheet, type SheetProps } from '@/components/sheets/Sheet';
import { partyNote, ROLE_KEYS } from '@/components/songs/words';
import { useAnswer } from '@/hooks/useAnswer';
import { useSessionStore } from '@/store/sessionStore';
import { hasParty, toDraftParty } from '@/utils/draftShares';
import type { DraftParty } from '@/utils/songDraft';
import type { Account } from '@domain/calls/account';
import { listParties, type Party } from '@domain/calls/parties';

import { NonMemberForm, type PartyChoice } from './NonMemberForm';

const asParty = ({ partyId, partyName, role, ipiNumber }: Account): Party => ({
  id: partyId,
  name: partyName,
  type: role,
  ipiNumber,
  isMember: true,
  lastUsedAt: null,
});

function PartyOption({ party, group, onChoose }: PartyChoice & { party: Party }) {
  const { t } = useTranslation();
  const chosen = toDraftParty(party);
  const isAdded = hasParty(group, chosen);
  const notes = [t(isAdded ? 'partyAdded' : ROLE_KEYS[party.type].one), partyNote(t, party)];
  return (
    <Row
      leading={<IconTile icon={party.type === 'publisher' ? 'business' : 'person'} />}
      title={party.name}
      subtitle={compact(notes).join(' · ')}
      trailing={<Icon name={isAdded ? 'checkmark' : 'add-circle'} size={24} />}
      disabled={isAdded}
      onPress={() => onChoose(chosen)}
    />
  );
}

/** Until something is typed it offers the member themselves, and the parties that they used recently. */
function PartySearch(choice: PartyChoice) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [isEntering, setEntering] = useState(false);
  const [q] = useDebounce(search.trim(), TYPING_PAUSE_MS);
  const parties = useAnswer(listParties, { q: q || undefined });
  const account = useSessionStore((session) => session.account);

  if (isEntering) return <NonMemberForm {...choice} searched={search} onCancel={() => setEntering(false)} />;
  return (
    <>
      <SearchField label={t('searchParties')} value={search} onChange={setSearch} />
      <View style={styles.results}>
        <Row
          leading={<IconTile icon="person-add" />}
          title={t('enterNonMember')}
          onPress={() => setEntering(true)}
        />
        <WhenLoaded
          loaded={q ? parties : { ...parties, data: parties.data ?? { items: [], nextCursor: null } }}
          skeleton="rows"
        >
          {({ items }) => (
            <ChoiceList
              items={account && !q ? [asParty(account), ...items] : items}
              keyOf={({ id }) => id}
              renderRow={(party) => <PartyOption {...choice} party={party} />}
            />
          )}
        </WhenLoaded>
      </View>
    </>
  );
}

export function PartySheet({ group, onChoose, ...sheet }: PartyChoice & Omit<SheetProps, 'children'>) {
  function handleChoose(party: DraftParty) {
    onChoose(party);
    sheet.onClose();
  }
  return (
    <Sheet isTall {...sheet}>
      <PartySearch group={group} onChoose={handleChoose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  results: { flex: 1, overflow: 'hidden' },
});
