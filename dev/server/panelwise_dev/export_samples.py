"""`python -m panelwise_dev.export_samples` prints the lessons of `dev/lessons` as JSON, by name.

Each passes through the server's parser, so its equations are typeset. The casts belong to the app,
so a bubble's `speaker` is a character role.
"""

import asyncio
import json
import sys
from typing import get_args

from panelwise.lessons.parser import LessonParser
from panelwise.schemas import Character, CharacterRole
from panelwise_dev.lesson_scripts import format_lesson_reply
from panelwise_dev.samples import SAMPLES, Sample

ROLE_CAST = [Character(name=role, role=role, appearance=role) for role in get_args(CharacterRole)]


async def export_sample(sample: Sample) -> dict[str, object]:
    parser = LessonParser(ROLE_CAST, page_numbers=())
    async for _event in parser.parse_delta(format_lesson_reply(sample.own_theme_script)):
        pass
    return {
        **sample.model_dump(include={"prompt", "theme_id", "cards"}),
        "lesson": parser.build_lesson().model_dump(),
        "imageNames": [f"{name}.webp" for name in sample.own_theme_script.image_names],
    }


async def export_samples() -> dict[str, object]:
    return {name: await export_sample(sample) for name, sample in SAMPLES.items()}


if __name__ == "__main__":
    json.dump(asyncio.run(export_samples()), sys.stdout)
