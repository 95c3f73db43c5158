import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type { Locale } from '@domain/locales';
import { COLUMN_GAP, createFlow, type Block, type Flow } from './flow';
import { INK, PAGE, TYPE } from './styles';

const BRAND = 'Songtally';
const PAGE_NUMBER_WIDTH = 64;

interface PdfContent {
  /** What kind of document this is. Each page's footer repeats it. */
  title: string;
  subtitle?: string;
  locale: Locale;
  createdAt: Date;
  blocks: Block[];
}

function printTitle(flow: Flow, title: string, subtitle?: string) {
  flow.text(BRAND, TYPE.brand);
  flow.skip(8);
  flow.rule(INK.accent, 1.5);
  flow.skip(24);
  flow.text(title, TYPE.title);
  if (subtitle) flow.text(subtitle, TYPE.subtitle);
  flow.skip(10);
}

/** An A4 document. The same content, `createdAt` included, always gives the same bytes. */
export function renderPdf({ title, subtitle, locale, createdAt, blocks }: PdfContent): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: 'A4',
    font: '',
    pdfVersion: '1.7',
    lang: locale,
    bufferPages: true,
    displayTitle: true,
    info: { Title: subtitle ? `${title} – ${subtitle}` : title, Creator: BRAND, CreationDate: createdAt },
  });
  const flow = createFlow(pdf);
  printTitle(flow, title, subtitle);
  for (const block of blocks) block(flow);
  flow.addFooters((page, pages) => [
    { text: `${BRAND} · ${title}`, style: TYPE.small, width: PAGE.width - PAGE_NUMBER_WIDTH - COLUMN_GAP },
    { text: `${page} / ${pages}`, style: { ...TYPE.small, isFigure: true }, width: PAGE_NUMBER_WIDTH },
  ]);
  pdf.end();
  return buffer(pdf);
}
