"""Requests and source material that the tests share."""

from panelwise.sources.material import SourceMaterial, SourcePage

CHARACTERS = [
    {"name": "Miso", "role": "guide", "appearance": "A calico kitten."},
    {"name": "Bean", "role": "learner", "appearance": "A grey kitten."},
]
THEME_FIELDS = {"themeId": "pirates", "storyVoice": "Bold", "characters": CHARACTERS}
PROMPT_SOURCE = {"type": "prompt", "text": "Explain photosynthesis"}


def create_material(*page_texts, kind="text"):
    return SourceMaterial(kind=kind, pages=tuple(SourcePage(text) for text in page_texts))


def put_faults(client, *faults, **delays):
    body = {"textDelaySeconds": 0, "imageDelaySeconds": 0, "faults": faults, **delays}
    return client.put("/dev/faults", json=body)


def post_lesson(client, source=PROMPT_SOURCE, **fields):
    return client.post("/v1/lesson", json={"source": source, **THEME_FIELDS, **fields})


def post_image(client, **fields):
    body = {"imagePrompt": "Ink", "caption": "A leaf", "themeId": "pirates", "imageFormat": "webp"}
    return client.post("/v1/image", json=body | fields)


def post_flashcards(client, lesson, card_count=30):
    body = {"summary": lesson["summary"], "sections": lesson["sections"], "cardCount": card_count}
    return client.post("/v1/flashcards", json=body)
