export interface PdfRequest {
  /** A whole HTML document, with every value escaped. */
  html: string;
  /** ASCII letters, digits and dashes, without an extension. */
  fileName: string;
}

export interface PdfFile {
  /** Opens the share and print sheet. Cancelling is no error, and the promise may never settle. */
  share(): Promise<void>;
}

export interface DocumentService {
  /** Rejects when the conversion fails. */
  createPdf(request: PdfRequest): Promise<PdfFile>;
}
