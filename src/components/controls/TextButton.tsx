import { Words } from '../basics/Words';
import { Tappable, type TappableProps } from './Tappable';

export function TextButton({ label, ...tappable }: TappableProps & { label: string }) {
  return (
    <Tappable {...tappable}>
      <Words variant="control" tone="accent">
        {label}
      </Words>
    </Tappable>
  );
}
