import { type AppErrorCode, getErrorCode } from './app-error';

export interface ErrorDescription {
  /** A few words, for a Library row. */
  label: string;
  /** What happened. */
  message: string;
  /** What the learner can do next. */
  advice: string;
  /** False when the same request would always fail again. */
  isRetryable: boolean;
}

const ERROR_DESCRIPTIONS: Record<AppErrorCode, ErrorDescription> = {
  safety: {
    label: 'Not suitable',
    message: "This content can't be turned into a lesson",
    advice: 'Try different wording or other material.',
    isRetryable: false,
  },
  image_refused: {
    label: 'Can’t be drawn',
    message: 'This picture can’t be drawn',
    advice: 'Redraw it with a note that describes a different scene.',
    isRetryable: false,
  },
  instruction_refused: {
    label: 'Can’t be drawn',
    message: 'This picture can’t be drawn with that note',
    advice: 'Try a different note.',
    isRetryable: false,
  },
  deck_refused: {
    label: 'No flashcards',
    message: 'Flashcards can’t be made from this lesson',
    advice: 'You can still read it and listen to it.',
    isRetryable: false,
  },
  question_refused: {
    label: 'No answer',
    message: 'That question can’t be answered here',
    advice: 'Try other words, or ask a teacher.',
    isRetryable: false,
  },
  explanation_refused: {
    label: 'No answer',
    message: 'This part can’t be explained further here',
    advice: 'Reread the chapter, or ask a teacher.',
    isRetryable: false,
  },
  learner_at_risk: {
    label: 'Tap to read',
    message: 'You don’t have to face this alone',
    advice:
      'Talk to someone you trust, or find a free helpline at findahelpline.com. If you’re in danger now, call your emergency number.',
    isRetryable: false,
  },
  empty_source: {
    label: 'Nothing to read',
    message: 'We found nothing to read in this',
    advice: 'Try a file with text or pictures, clearer photos, or a fuller question.',
    isRetryable: false,
  },
  password_protected: {
    label: 'Needs a password',
    message: 'This file is locked with a password',
    advice: 'Choose a copy saved without the password.',
    isRetryable: false,
  },
  too_many_pages: {
    label: 'Over 60 pages',
    message: 'This PDF has more than 60 pages',
    advice: 'Try just the chapter you need.',
    isRetryable: false,
  },
  unreadable_file: {
    label: 'Can’t open file',
    message: 'We couldn’t open this file',
    advice: 'It may be damaged. Download it again, or save it again as PDF, DOCX or PPTX.',
    isRetryable: false,
  },
  legacy_format: {
    label: 'Old file format',
    message: 'This file is in an old Word or PowerPoint format',
    advice: 'Open it and save it as DOCX, PPTX or PDF, then choose that copy.',
    isRetryable: false,
  },
  source_too_large: {
    label: 'Too much material',
    message: 'This is too much material for one lesson',
    advice: 'Split it up, or try just the chapter you need.',
    isRetryable: false,
  },
  invalid_request: {
    label: 'Not accepted',
    message: 'We couldn’t use this request',
    advice: 'Change the text or file. If it keeps happening, update Panelwise.',
    isRetryable: false,
  },
  source_missing: {
    label: 'File is gone',
    message: 'The file for this lesson is no longer here',
    advice: 'Choose it again to make the lesson.',
    isRetryable: false,
  },
  picker_failed: {
    label: 'Can’t get file',
    message: 'Your phone couldn’t hand over that file',
    advice: 'If it’s in cloud storage, download it first. If your phone is full, free up some space.',
    isRetryable: true,
  },
  rate_limited: {
    label: 'Too many requests',
    message: 'Too many requests, try again in a minute',
    advice: 'Nothing is lost.',
    isRetryable: true,
  },
  daily_limit_exceeded: {
    label: 'Daily limit',
    message: 'Today’s limit is used up, try again tomorrow',
    advice: 'Everything made so far is saved.',
    isRetryable: true,
  },
  bad_output: {
    label: 'Came out wrong',
    message: 'That didn’t come out right',
    advice: 'Another try usually fixes it.',
    isRetryable: true,
  },
  provider_error: {
    label: 'Service problem',
    message: 'Panelwise can’t make this right now',
    advice: 'The problem is on our side, not with your material. Please come back later.',
    isRetryable: true,
  },
  unavailable: {
    label: 'Service is down',
    message: 'Panelwise is having trouble right now',
    advice: 'The problem is on our side. Try again in a few minutes.',
    isRetryable: true,
  },
  connection_lost: {
    label: 'Connection lost',
    message: 'The connection dropped',
    advice: 'Check your connection and try again.',
    isRetryable: true,
  },
  no_connection: {
    label: 'No connection',
    message: 'We couldn’t reach Panelwise',
    advice: 'Check your connection, or try again in a few minutes.',
    isRetryable: true,
  },
  timeout: {
    label: 'Took too long',
    message: 'That took too long',
    advice: 'Check your connection and try again.',
    isRetryable: true,
  },
  storage_write_failed: {
    label: 'Couldn’t save',
    message: 'Your phone couldn’t save this',
    advice: 'Free up some storage space and try again.',
    isRetryable: true,
  },
  storage_read_failed: {
    label: 'Couldn’t load',
    message: 'Your phone’s storage couldn’t be read',
    advice: 'Nothing has been deleted. Try again, or restart your phone.',
    isRetryable: true,
  },
  mail_unavailable: {
    label: 'No mail app',
    message: 'Your mail app didn’t open',
    advice: 'Set up mail on this phone and try again.',
    isRetryable: true,
  },
  pdf_failed: {
    label: 'Couldn’t share',
    message: 'Your phone couldn’t make the PDF',
    advice: 'Check that it has free storage space and try again.',
    isRetryable: true,
  },
  speech_failed: {
    label: 'Couldn’t speak',
    message: 'Your phone couldn’t read this aloud',
    advice: 'Press play to try again, or choose another voice in Settings.',
    isRetryable: true,
  },
  voice_missing: {
    label: 'No voice',
    message: 'This phone has no voice for this language',
    advice: 'Add a text-to-speech voice in your phone’s settings to listen.',
    isRetryable: false,
  },
  lesson_missing: {
    label: 'Deleted',
    message: 'This lesson is no longer on this phone',
    advice: 'It may have been deleted.',
    isRetryable: false,
  },
  backup_empty: {
    label: 'Nothing to back up',
    message: 'None of your finished lessons can be opened',
    advice: 'Keep any earlier backup that you have.',
    isRetryable: false,
  },
  data_corrupt: {
    label: 'Damaged',
    message: 'What was saved here is damaged',
    advice: 'Your other lessons aren’t affected.',
    isRetryable: false,
  },
  data_newer: {
    label: 'Needs an update',
    message: 'This was saved by a newer version of Panelwise',
    advice: 'Update the app to open it.',
    isRetryable: false,
  },
  unexpected: {
    label: 'Something went wrong',
    message: 'Something went wrong',
    advice: 'Please try again.',
    isRetryable: true,
  },
};

/** `code` is a string because a stored `errorCode` can come from another app version. */
export function describeErrorCode(code: string | null): ErrorDescription {
  const isKnownCode = code !== null && Object.hasOwn(ERROR_DESCRIPTIONS, code);
  return ERROR_DESCRIPTIONS[isKnownCode ? (code as AppErrorCode) : 'unexpected'];
}

export function describeError(error: unknown): ErrorDescription {
  return describeErrorCode(getErrorCode(error));
}
