/** pdfkit accepts a parsed fontkit font, and @types/pdfkit lacks that overload. */
declare namespace PDFKit.Mixins {
  interface PDFFont {
    registerFont(name: string, font: { layout: unknown }): this;
  }
}
