/** Tells the learner, before Generate, that the server does not make lessons with OpenAI. */
export interface ProviderNotice {
  title: string;
  message: string;
}
