import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Words } from '@/components/basics/Words';
import { IconButton } from '@/components/controls/IconButton';
import { TextWell } from '@/components/controls/TextWell';
import { Row } from '@/components/rows/Row';
import { partyNote } from '@/components/songs/words';
import { toClaim, withoutShare } from '@/utils/draftShares';
import type { DraftShare } from '@/utils/songDraft';
import { isShareInRange } from '@domain/shares';
import { useShareWriter } from './form';

const FIELD_WIDTH = 108;
const LEAST_NAME_WIDTH = 96;

export interface SharesProps {
  /** The song's shares, in every role. */
  shares: DraftShare[];
  onChange: (shares: DraftShare[]) => void;
}

export function ShareRow({ share, shares, onChange }: SharesProps & { share: DraftShare }) {
  const { t } = useTranslation();
  const writeShare = useShareWriter();
  const width = FIELD_WIDTH * useWindowDimensions().fontScale;
  const { name } = share;
  return (
    <View style={styles.row}>
      <Row
        title={name}
        subtitle={partyNote(t, { ...share, isMember: share.partyId !== null })}
        style={styles.party}
      />
      <View style={styles.controls}>
        <View style={{ width }}>
          <TextWell
            aria-label={t('shareOfParty', { name })}
            value={share.percent}
            onChangeText={(percent) =>
              onChange(shares.map((other) => (other === share ? { ...share, percent } : other)))
            }
            isWrong={!isShareInRange(toClaim(share).hundredths)}
            inputMode="decimal"
            selectTextOnFocus
            after={<Words tone="muted">%</Words>}
            style={styles.percent}
          />
        </View>
        <IconButton
          icon="close"
          tone="muted"
          label={t('removeParty', { name })}
          onPress={() => onChange(withoutShare(shares, share, writeShare))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  party: { flexGrow: 1, flexShrink: 1, flexBasis: LEAST_NAME_WIDTH },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: 'auto',
    marginRight: -12,
    paddingVertical: 8,
  },
  percent: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
