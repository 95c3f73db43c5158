import { COLUMN_GAP, type Block } from './flow';
import { PAGE, TYPE, type TypeStyle } from './styles';

const LABEL_WIDTH = 130;
/** A heading never stands alone at the foot of a page. */
const ROOM_FOR_HEADING = 96;

const textBlock =
  (style: TypeStyle, gapAbove: number) =>
  (text: string): Block =>
  (flow) => {
    flow.skip(gapAbove);
    flow.text(text, style);
  };

export const paragraph = textBlock(TYPE.body, 8);

export const smallPrint = textBlock(TYPE.small, 16);

export const heading =
  (text: string): Block =>
  (flow) => {
    flow.skip(24);
    flow.reserve(ROOM_FOR_HEADING);
    flow.text(text, TYPE.heading);
  };

/** Label–value rows. One without a value is left out. */
export const facts =
  (rows: [label: string, value: string | null | undefined][]): Block =>
  (flow) => {
    flow.skip(6);
    for (const [label, value] of rows) {
      if (!value) continue;
      const cells = [
        { text: label, style: TYPE.label, width: LABEL_WIDTH },
        { text: value, style: TYPE.body, width: PAGE.width - LABEL_WIDTH - COLUMN_GAP },
      ];
      flow.row(cells, { padding: 2 });
    }
  };

export const pageBreak: Block = (flow) => flow.newPage();
