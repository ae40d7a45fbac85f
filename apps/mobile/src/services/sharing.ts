/** A4. iOS takes the margin from the print options and Android from the HTML's `@page` rule. */
export const PDF_PAGE = { widthPoints: 595, heightPoints: 842, marginPoints: 36 };

/** Takes over the .panelwise file at the `FileStore` path `path`. */
export type ExportArchive = (archive: { fileName: string; path: string }) => Promise<void>;

/** `fileName` can be any text, such as a lesson title: the service sanitizes it and adds the extension. */
export interface Sharing {
  sharePdf(document: { fileName: string; html: string }): Promise<void>;
  shareTextFile(file: { fileName: string; text: string }): Promise<void>;
  shareArchive: ExportArchive;
  /**
   * Resolves with a function that saves to the picked directory, or with `null` after Cancel.
   * Absent on a platform whose share sheet can always save a file.
   */
  pickDirectory?: () => Promise<ExportArchive | null>;
  /** Deletes the app's copy of the last shared file. */
  clearCache(): Promise<void>;
  /** Rejects when the phone has no mail app. */
  composeEmail(email: { recipient: string; subject: string; body: string }): Promise<void>;
}
