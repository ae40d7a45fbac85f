"""Requests and source material that the tests share."""

import json

from panelwise.sources.material import SourceMaterial, SourcePage

CHARACTERS = [
    {"name": "Miso", "role": "guide", "appearance": "A calico kitten."},
    {"name": "Bean", "role": "learner", "appearance": "A grey kitten."},
]
THEME_FIELDS = {"themeId": "pirates", "storyVoice": "Bold", "characters": CHARACTERS}
OPEN_SECTION = {
    "bodyText": "",
    "narration": "",
    "keyTerms": [],
    "sourcePages": [],
    "question": None,
}
PROMPT_SOURCE = {"type": "prompt", "text": "Explain photosynthesis"}


def create_material(*page_texts, kind="text"):
    return SourceMaterial(kind=kind, pages=tuple(SourcePage(text) for text in page_texts))


def put_faults(client, *faults, **delays):
    body = {
        "textDelaySeconds": 0,
        "charactersPerSecond": None,
        "imageDelaySeconds": 0,
        "faults": faults,
        **delays,
    }
    return client.put("/dev/faults", json=body)


def post_lesson(client, source=PROMPT_SOURCE, **fields):
    return client.post("/v1/lesson", json={"source": source, **THEME_FIELDS, **fields})


def stream_lesson(client, source=PROMPT_SOURCE, **fields):
    body = {"source": source, **THEME_FIELDS, **fields}
    response = client.post("/v1/lesson", json=body, headers={"accept": "text/event-stream"})
    lines = response.raise_for_status().text.split("\n")
    return [json.loads(line.removeprefix("data: ")) for line in lines if line.startswith("data: ")]


def create_partial_lesson(events):
    """Saves `events` as the app does."""
    sections = {}
    for event in events:
        if event["type"] == "section_start":
            sections[event["sectionIndex"]] = OPEN_SECTION | {"heading": event["heading"]}
        elif event["type"] == "section_end":
            sections[event["sectionIndex"]] = event["section"]
    panels = [event["panel"] for event in events if event["type"] == "panel"]
    return events[0] | {"sections": list(sections.values()), "panels": panels}


def post_image(client, **fields):
    body = {"imagePrompt": "Ink", "caption": "A leaf", "themeId": "pirates", "imageFormat": "webp"}
    return client.post("/v1/image", json=body | fields)


def post_flashcards(client, lesson, card_count=30):
    body = {"summary": lesson["summary"], "sections": lesson["sections"], "cardCount": card_count}
    return client.post("/v1/flashcards", json=body)
