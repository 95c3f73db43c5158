import type { Font } from 'fontkit';

// PDFKit takes a font that is already open, which its published types leave out.
declare global {
  namespace PDFKit.Mixins {
    interface PDFFont {
      font(source: Font, size: number): this;
    }
  }
}
