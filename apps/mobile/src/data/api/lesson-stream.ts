import { createParser, type EventSourceMessage } from 'eventsource-parser';

import { AppError } from '@/data/errors/app-error';
import { parseJson } from '@/lib/json';

import type { LessonEvent, LessonRequest, LessonResponse } from './generated';
import { zLessonEvent } from './generated/zod.gen';
import { type PostOptions, postRequest } from './post-request';
import { parseBody, parseErrorResponse } from './response-parsers';

const EVENT_STREAM_TYPE = 'text/event-stream';

export type LessonPart = Exclude<LessonEvent, { type: 'complete' | 'error' }>;

interface StreamOptions extends Pick<
  PostOptions,
  'signal' | 'timeoutMs' | 'serverSteps' | 'onUploadProgress'
> {
  onPart: (part: LessonPart) => void;
}

/** Calls `onPart` for each part as it arrives, and resolves with the whole lesson. */
export async function streamLesson(
  url: string,
  request: LessonRequest,
  { onPart, ...options }: StreamOptions,
): Promise<LessonResponse> {
  const parser = createParser({ onEvent: handleEvent });
  let parsedLength = 0;
  let lesson: LessonResponse | undefined;

  function handleEvent({ data }: EventSourceMessage): void {
    const event = parseBody(parseJson(data), zLessonEvent);
    if (event.type === 'error') throw new AppError(event.code, event.message);
    if (event.type === 'complete') lesson = event.lesson;
    else onPart(event);
  }

  function parseNewText(responseText: string): void {
    const newText = responseText.slice(parsedLength);
    parsedLength += newText.length;
    parser.feed(newText);
  }

  const response = await postRequest<string>(url, request, {
    ...options,
    responseType: 'text',
    headers: { Accept: EVENT_STREAM_TYPE },
    // After a network error, React Native's `responseText` is the error message; `response` is empty.
    onDownloadProgress: ({ event }) => parseNewText(event.target.response),
  });

  if (response.status !== 200) throw parseErrorResponse(response, parseJson(response.data));
  const contentType = String(response.headers['content-type']);
  if (!contentType.startsWith(EVENT_STREAM_TYPE)) {
    throw new AppError('bad_output', `contentType=${contentType} is not ${EVENT_STREAM_TYPE}`);
  }
  // On React Native, axios drops the last progress events.
  parseNewText(response.data);
  if (!lesson) throw new AppError('connection_lost', 'stream ended before its last event');
  return lesson;
}
