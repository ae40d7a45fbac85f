export interface Sharing {
  sharePdf(document: { fileName: string; html: string }): Promise<void>;
  shareTextFile(file: { fileName: string; text: string }): Promise<void>;
  composeEmail(email: { recipient: string; subject: string; body: string }): Promise<void>;
}
