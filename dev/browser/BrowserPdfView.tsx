import type { PdfViewProps } from '@/device/parts';

export function BrowserPdfView({ uri, title }: PdfViewProps) {
  return <iframe title={title} src={`${uri}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />;
}
