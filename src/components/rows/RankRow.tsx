import { StyleSheet } from 'react-native';
import { Words } from '../basics/Words';
import { ProportionBar } from '../figures/ProportionBar';
import { Row, RowCard, type RowProps } from './Row';

export interface RankRowProps extends RowProps {
  rank: number;
  /** Its figure against the first row's, from 0 to 1. */
  proportion: number;
  /** For a row of a list, which is a card of its own. */
  isCard?: boolean;
}

export function RankRow({ rank, proportion, isCard, leading, ...row }: RankRowProps) {
  const Container = isCard ? RowCard : Row;
  const numbered = (
    <>
      <Words variant="caption" tone="muted" tabular style={styles.rank}>
        {rank}
      </Words>
      {leading}
    </>
  );
  return (
    <Container {...row} leading={numbered}>
      <ProportionBar proportion={proportion} />
    </Container>
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 16, marginRight: -4, textAlign: 'center' },
});
