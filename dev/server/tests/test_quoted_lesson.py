from io import BytesIO

from hypothesis import given, settings
from hypothesis import strategies as st
from pypdf import PdfWriter
from pypdf.generic import ContentStream

from panelwise.flashcards.schemas import FlashcardsRequest
from panelwise.flashcards.service import select_cards
from panelwise.model_output import parse_output
from panelwise.sources.material import SourceMaterial
from panelwise_dev.cloze_cards import build_cloze_cards
from panelwise_dev.lesson_scripts import LessonScript
from panelwise_dev.quoted_lesson import build_quoted_lesson
from tests.support import create_material

LINES = st.builds(
    lambda letter, text, repeat_count: (letter + text) * repeat_count,
    st.characters(categories=["L"]),
    st.text(),
    st.integers(1, 100),
)
MATERIALS = st.builds(
    lambda lines, is_paged: create_material(*(lines if is_paged else ["\n".join(lines)])),
    st.lists(LINES, min_size=6, max_size=40),
    st.booleans(),
)
SEEDED = settings(derandomize=True, deadline=None, max_examples=30)


def create_sentences(sentence_count):
    return [f"This is fact {index} of the notes." for index in range(sentence_count)]


def create_pdf_material(*page_texts):
    writer = PdfWriter()
    for page_text in page_texts:
        content = ContentStream(None, writer)
        lines = "".join(f"({line}) Tj 0 -14 Td " for line in page_text.splitlines())
        content.set_data(f"BT /F1 12 Tf 20 700 Td {lines}ET".encode())
        writer.add_blank_page(600, 800).replace_contents(content)
    buffer = BytesIO()
    writer.write(buffer)
    return SourceMaterial("pdf", pdf_data=buffer.getvalue())


def test_5_sentences_return_no_lesson():
    assert build_quoted_lesson(create_material(" ".join(create_sentences(5)))) is None


def test_6_sentences_become_6_captions():
    sentences = create_sentences(6)

    lesson = build_quoted_lesson(create_material(" ".join(sentences)))

    assert [panel.caption for panel in lesson.panels] == sentences


def test_first_panel_states_that_no_key_is_set():
    lesson = build_quoted_lesson(create_material(" ".join(create_sentences(6))))

    assert lesson.panels[0].bubbles[0].text.startswith("No AI key is set")


def test_transcript_contains_every_sentence_that_fits():
    sentences = create_sentences(300)

    lesson = build_quoted_lesson(create_material(" ".join(sentences)))

    assert "\n".join(section.body_text for section in lesson.sections).splitlines() == sentences


def test_comic_of_a_long_source_ends_with_its_last_sentence():
    sentences = create_sentences(12_000)

    lesson = build_quoted_lesson(create_material(" ".join(sentences)))

    assert lesson.panels[-1].bubbles[-1].text == sentences[-1]


def test_source_pages_cover_every_page_with_text():
    material = create_pdf_material("", *create_sentences(59))

    sections = build_quoted_lesson(material).sections

    assert [page for section in sections for page in section.source_pages] == list(range(2, 61))


def test_markdown_headings_become_section_headings():
    material = create_material("# Ice\nSolid. Cold. Hard.\n# Water\nLiquid.\n# Steam\nGas.")

    sections = build_quoted_lesson(material).sections

    assert [section.heading for section in sections] == ["Ice", "Water", "Steam"]


def test_wrapped_pdf_lines_are_one_sentence():
    first_line = "The sun heats the water in oceans, lakes and rivers until some of it"
    material = create_pdf_material(f"{first_line}\nevaporates.", *create_sentences(5))

    lesson = build_quoted_lesson(material)

    assert lesson.panels[0].caption == f"{first_line} evaporates."


@SEEDED
@given(MATERIALS)
def test_any_source_of_6_lines_returns_a_valid_lesson(material):
    lesson = build_quoted_lesson(material)

    assert 6 <= len(lesson.panels) <= 16
    assert parse_output(LessonScript, lesson.model_dump_json()) == lesson


@SEEDED
@given(MATERIALS)
def test_any_quoted_lesson_returns_30_valid_cards(material):
    request = FlashcardsRequest(**build_quoted_lesson(material).model_dump(), card_count=30)

    cards = build_cloze_cards(request)

    assert select_cards(iter(cards), request) == cards
