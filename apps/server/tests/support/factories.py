"""Valid request bodies and model outputs, as JSON values."""

from base64 import b64encode
from pathlib import Path

SOURCE_DIRECTORY = Path(__file__).parents[1] / "fixtures" / "sources"
PDF_MIME_TYPE = "application/pdf"
PPTX_MIME_TYPE = "application/vnd.openxmlformats-officedocument.presentationml.presentation"
CHARACTERS = [
    {"name": "Captain Marlow", "role": "guide", "appearance": "A captain in a red coat."},
    {"name": "Finn", "role": "learner", "appearance": "A deckhand in a striped shirt."},
]


def create_file_source(data, mime_type=PDF_MIME_TYPE):
    return {"type": "file", "mimeType": mime_type, "dataBase64": b64encode(data).decode()}


def load_file_source(file_name):
    mime_type = PDF_MIME_TYPE if file_name.endswith(".pdf") else PPTX_MIME_TYPE
    return create_file_source((SOURCE_DIRECTORY / file_name).read_bytes(), mime_type)


def create_lesson_request(**overrides):
    return {
        "source": {"type": "prompt", "text": "Explain photosynthesis"},
        "themeId": "pirates",
        "storyVoice": "A captain teaches a deckhand at sea.",
        "characters": CHARACTERS,
        **overrides,
    }


def create_image_request(**overrides):
    return {"imagePrompt": "Bold ink and bright seas.", "caption": "Leaves use light.", **overrides}


def create_flashcards_request(**overrides):
    return {
        "summary": "Plants turn light, water and carbon dioxide into sugar and oxygen.",
        "sections": [
            {"heading": "Leaves catch light", "bodyText": "Chlorophyll absorbs red and blue."},
            {"heading": "Sugar stores energy", "bodyText": "The Calvin cycle builds glucose."},
        ],
        "cardCount": 10,
        **overrides,
    }


REQUEST_BODIES_BY_PATH = {
    "/v1/lesson": create_lesson_request(),
    "/v1/image": create_image_request(),
    "/v1/flashcards": create_flashcards_request(),
}


def create_section(**overrides):
    return {
        "heading": "Leaves catch light",
        "bodyText": "A leaf splits H₂O.",
        "narration": None,
        "sourcePages": [],
        **overrides,
    }


def create_panel(section_index, **overrides):
    return {
        "sectionIndex": section_index,
        "caption": "Leaves use light.",
        "bubbles": [{"speaker": "Finn", "text": "Like a sail!"}],
        "slideCaption": "Light is energy",
        "narration": "A leaf gathers energy from light.",
        "sceneDescription": "Finn lifts a lime tree into the sun.",
        **overrides,
    }


def create_lesson_output(section=None, panel=None, section_indexes=(0, 0, 1, 1, 2, 2), **overrides):
    """`section` and `panel` override fields of every section and every panel."""
    lesson = {
        "languageTag": "en",
        "title": "Photosynthesis",
        "sections": [create_section(**(section or {}))] * 3,
        "summary": "Plants make sugar from light.",
        "panels": [create_panel(index, **(panel or {})) for index in section_indexes],
        **overrides,
    }
    return {"isSourceReadable": True, "lesson": lesson}


def create_deck_output(card_count=10, **overrides):
    card = {"answer": "Light", "explanation": "It has energy.", "hint": "Sky", "sectionIndex": 0}
    return {
        "cards": [
            {"question": f"Question {index}?", **card, **overrides} for index in range(card_count)
        ]
    }
