"""OpenAI's HTTP replies, built from the SDK's types and documented errors."""

import asyncio
import json
from base64 import b64encode

import httpx2
from starlette.requests import Request
from starlette.responses import Response

from tests.support.factories import (
    create_deck_output,
    create_explanation_output,
    create_lesson_output,
)

IMAGE_DATA = b"generated image"
USAGE = {"input_tokens": 1200, "output_tokens": 3400}


def create_stream_reply(*events):
    body = "".join(f"event: {event['type']}\ndata: {json.dumps(event)}\n\n" for event in events)
    return httpx2.Response(200, text=body, headers={"content-type": "text/event-stream"})


def create_delta_event(delta):
    return {"type": "response.output_text.delta", "delta": delta}


def create_final_event(status, content=(), **fields):
    output = [{"type": "reasoning"}, {"type": "message", "content": content}]
    response = {"status": status, "output": output, "usage": USAGE, **fields}
    return {"type": f"response.{status}", "response": response}


def create_text_reply(text, status="completed", **fields):
    return create_stream_reply(
        create_delta_event(text[:1]),
        create_delta_event(text[1:]),
        create_final_event(status, [{"type": "output_text", "text": text}], **fields),
    )


def create_output_reply(output):
    return create_text_reply(json.dumps(output))


def create_incomplete_reply(reason, text='{"outcome": "les'):
    return create_text_reply(text, "incomplete", incomplete_details={"reason": reason})


def create_refusal_reply(refusal="I cannot help with that."):
    content = [{"type": "refusal", "refusal": refusal}]
    return create_stream_reply(create_final_event("completed", content))


def create_failed_reply(code, message="Failed."):
    error = {"code": code, "message": message}
    return create_stream_reply(create_final_event("failed", error=error))


def create_error_reply(status_code, code=None, headers=None, **fields):
    error = {"code": code, "message": "Failed.", "type": "invalid_request_error", **fields}
    return httpx2.Response(status_code, json={"error": error}, headers=headers)


def create_successful_reply(request):
    if "/images/" in request.url.path:
        data = [{"b64_json": b64encode(IMAGE_DATA).decode()}]
        return httpx2.Response(200, json={"data": data, "usage": USAGE})
    if b'"CorrectionsOutput"' in request.content:
        return create_output_reply({"replacements": []})
    if b'"ExplanationOutput"' in request.content:
        return create_output_reply(create_explanation_output())
    is_lesson = b'"LessonOutput"' in request.content
    return create_output_reply(create_lesson_output() if is_lesson else create_deck_output())


class MockOpenAI:
    """Answers with `reply`, raises it if it is an exception, and succeeds if it is None.

    While `may_reply` is clear, requests stay pending.
    """

    def __init__(self):
        self.reply = None
        self.requests = []
        self.cancelled_count = 0
        self.may_reply = asyncio.Event()
        self.may_reply.set()

    @property
    def last_body(self):
        return json.loads(self.requests[-1].content)

    @property
    def last_message_parts(self):
        return self.last_body["input"][0]["content"]

    async def handle_request(self, request):
        self.requests.append(request)
        try:
            await self.may_reply.wait()
        except asyncio.CancelledError:
            self.cancelled_count += 1
            raise
        if isinstance(self.reply, Exception):
            raise self.reply
        return self.reply or create_successful_reply(request)

    async def __call__(self, scope, receive, send):
        """Serves the same replies as an ASGI app, for a server in another process."""
        request = Request(scope, receive)
        body = await request.body()
        reply = await self.handle_request(httpx2.Request("POST", str(request.url), content=body))
        await Response(reply.content, reply.status_code, reply.headers)(scope, receive, send)
