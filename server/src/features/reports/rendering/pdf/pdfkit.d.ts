declare namespace PDFKit.Mixins {
  interface PDFFont {
    /** PDFKit accepts a fontkit font, which its published types omit. */
    font(source: string | import('fontkit').Font, size?: number): this;
  }
}
