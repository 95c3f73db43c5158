import { StyleSheet } from 'react-native';
import { Words } from '../basics/Words';
import { ProportionBar } from '../figures/ProportionBar';
import { Row, type RowProps } from './Row';

interface RankRowProps extends RowProps {
  rank: number;
  /** Its figure against the first row's, from 0 to 1. */
  proportion: number;
}

export function RankRow({ rank, proportion, leading, ...row }: RankRowProps) {
  const numbered = (
    <>
      <Words variant="caption" tone="muted" tabular style={styles.rank}>
        {rank}
      </Words>
      {leading}
    </>
  );
  return (
    <Row {...row} leading={numbered}>
      <ProportionBar proportion={proportion} />
    </Row>
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 16, marginRight: -4, textAlign: 'center' },
});
