import asyncio
from collections.abc import AsyncGenerator, Awaitable, Callable
from contextlib import aclosing
from typing import NoReturn

from panelwise.concurrency import wait_for_first
from panelwise.generation import open_text_stream
from panelwise.lessons.events import CompleteEvent, ContentEvent
from panelwise.lessons.parser import LessonParser
from panelwise.lessons.prompt import LessonTask
from panelwise.lessons.schemas import LessonRequest, LessonResponse
from panelwise.progress.schemas import ProgressStep
from panelwise.provider.protocol import Provider
from panelwise.rate_limits.service import RequestQuota
from panelwise.sources.service import read_source

LESSON_TIMEOUT_SECONDS = 10 * 60
STEP_REPEAT_INTERVAL_SECONDS = 15

StepReporter = Callable[[ProgressStep], Awaitable[None]]


async def open_lesson_stream(
    request: LessonRequest, provider: Provider, quota: RequestQuota, report_step: StepReporter
) -> AsyncGenerator[ContentEvent]:
    """Returns the events once the provider has answered. They hold no reference to the source."""
    await quota.count_client_request()
    material = await wait_for_first(repeat_reading_step(report_step), read_source(request.source))

    parser = LessonParser(request.characters, material.source_page_numbers)
    if request.partial_lesson:
        parser.restore_parts(request.partial_lesson)

    await report_step("structuring")
    task = LessonTask(request, material)
    deltas = await open_text_stream(task, provider, quota, LESSON_TIMEOUT_SECONDS)
    return generate_events(deltas, parser, report_step)


async def repeat_reading_step(report_step: StepReporter) -> NoReturn:
    """Each step restarts the app's timeout, which a long queue for a parser would exceed."""
    while True:
        await report_step("reading")
        await asyncio.sleep(STEP_REPEAT_INTERVAL_SECONDS)


async def generate_events(
    deltas: AsyncGenerator[str], parser: LessonParser, report_step: StepReporter
) -> AsyncGenerator[ContentEvent]:
    is_writing = False
    async with aclosing(deltas):
        async for delta in deltas:
            if not is_writing:
                is_writing = True
                await report_step("writing")
            async for event in parser.parse_delta(delta):
                yield event
    yield CompleteEvent(type="complete", lesson=parser.build_lesson())


async def collect_lesson(events: AsyncGenerator[ContentEvent]) -> LessonResponse:
    [lesson] = [event.lesson async for event in events if isinstance(event, CompleteEvent)]
    return lesson
