import { render, waitFor } from '@testing-library/react-native';
import { useEffect, useState } from 'react';
import { useHasHadTurn } from '../useHasHadTurn';

function Piece({ name, rank, isWaiting, onDrawn }) {
  const hasHadTurn = useHasHadTurn(isWaiting, rank);
  useEffect(() => void (hasHadTurn && onDrawn(name)), [hasHadTurn, name, onDrawn]);
  return null;
}

test('pieces are drawn by rank, and then in the order that they came', async () => {
  const onDrawn = jest.fn();
  render(
    <>
      <Piece name="third" onDrawn={onDrawn} />
      <Piece name="never" rank={0} isWaiting={false} onDrawn={onDrawn} />
      <Piece name="second" rank={1} onDrawn={onDrawn} />
      <Piece name="fourth" onDrawn={onDrawn} />
      <Piece name="first" rank={0} onDrawn={onDrawn} />
    </>,
  );
  await waitFor(() => expect(onDrawn.mock.calls.flat()).toEqual(['first', 'second', 'third', 'fourth']));
});

test('a piece that leaves before it is drawn holds up no other', async () => {
  const onDrawn = jest.fn();
  function Pieces() {
    const [drawn, setDrawn] = useState();
    return (
      <>
        <Piece name="first" onDrawn={setDrawn} />
        {!drawn && <Piece name="leaving" onDrawn={onDrawn} />}
        <Piece name="last" onDrawn={onDrawn} />
      </>
    );
  }
  render(<Pieces />);
  await waitFor(() => expect(onDrawn.mock.calls.flat()).toEqual(['last']));
});
