"""Arranges a source's own sentences into a lesson."""

import re
from dataclasses import dataclass
from itertools import chain, count, pairwise
from typing import TypeVar

from pypdfium2 import PdfDocument, PdfiumError

from panelwise.lessons.output import GeneratedBubble, GeneratedPanel
from panelwise.lessons.plans import MAX_PANELS_PER_SECTION, MIN_PANEL_COUNT, MIN_SECTION_COUNT
from panelwise.schemas import MAX_PANEL_COUNT, MAX_SECTION_COUNT, MAX_TEXT_LENGTH, CharacterRole
from panelwise.sources.material import SourceMaterial
from panelwise.sources.plain_text import normalize_text
from panelwise_dev.language import detect_language_tag
from panelwise_dev.lesson_scripts import LessonScript, SectionScript
from panelwise_dev.quoted_study_aids import build_question, find_key_terms
from panelwise_dev.sentences import split_sentences

NO_KEY_NOTICE = GeneratedBubble(
    speaker_role="guide", text="No AI key is set, so we only quote from your notes."
)
PREFERRED_SENTENCES_PER_PANEL = 2
MAX_SENTENCES_PER_TEXT = 200
MARKDOWN_HEADING_PATTERN = re.compile(r"^(?=#{1,6} )", re.MULTILINE)
# A PDF's text breaks at the page margin, so a long line continues on the next one.
WRAPPED_LINE_BREAK_PATTERN = re.compile(r"(?<=.{60})\n(?=\w)")

ItemT = TypeVar("ItemT")


@dataclass(frozen=True)
class Sentence:
    text: str
    page_number: int


def build_quoted_lesson(material: SourceMaterial) -> LessonScript | None:
    """Returns None if `material` has fewer than MIN_PANEL_COUNT sentences."""
    blocks = split_blocks(material)
    if sum(map(len, blocks)) < MIN_PANEL_COUNT:
        return None

    section_groups = group_into_sections(blocks)
    panel_groups = build_panel_groups(section_groups)
    lesson_texts = list_quoted_texts(list(chain(*panel_groups)))
    sections = [
        build_section(sentences, panels, lesson_texts)
        for sentences, panels in zip(section_groups, panel_groups, strict=True)
    ]
    longest_texts = [max((item.text for item in group), key=len) for group in section_groups]
    return LessonScript(
        language_tag=detect_language_tag(" ".join(section.body_text for section in sections)),
        title=sections[0].heading,
        sections=sections,
        summary=join_sentences(longest_texts),
        omitted_topics=[],
        source_errors=[],
    )


def split_blocks(material: SourceMaterial) -> list[list[Sentence]]:
    """A block starts at each page, slide or Markdown heading, and is never empty."""
    blocks = []
    for page_number, page_text in enumerate(list_page_texts(material), start=1):
        for block_text in MARKDOWN_HEADING_PATTERN.split(page_text):
            if texts := split_sentences(block_text):
                blocks.append([Sentence(text, page_number) for text in texts])
    return blocks


def list_page_texts(material: SourceMaterial) -> list[str]:
    if material.pdf_data is None:
        return [page.unlabeled_text for page in material.pages]
    try:
        with PdfDocument(material.pdf_data) as document:
            texts = [normalize_text(page.get_textpage().get_text_bounded()) for page in document]
    except PdfiumError:
        return []
    return [WRAPPED_LINE_BREAK_PATTERN.sub(" ", text) for text in texts]


def group_into_sections(blocks: list[list[Sentence]]) -> list[list[Sentence]]:
    if len(blocks) >= MIN_SECTION_COUNT:
        section_count = min(len(blocks), MAX_SECTION_COUNT)
        return [list(chain(*group)) for group in split_evenly(blocks, section_count)]

    sentences = list(chain(*blocks))
    text_length = sum(len(sentence.text) for sentence in sentences)
    section_count = min(MIN_SECTION_COUNT + text_length // MAX_TEXT_LENGTH, MAX_SECTION_COUNT)
    return split_evenly(sentences, section_count)


def build_section(
    sentences: list[Sentence], panels: list[GeneratedPanel], lesson_texts: list[str]
) -> SectionScript:
    panel_texts = list_quoted_texts(panels)
    return SectionScript(
        heading=sentences[0].text.rstrip(".。:"),
        panels=panels,
        body_text=join_sentences([sentence.text for sentence in sentences]),
        narration=None,
        key_terms=find_key_terms(panel_texts),
        source_pages=sorted({sentence.page_number for sentence in sentences}),
        question=build_question(panel_texts, lesson_texts),
    )


def list_quoted_texts(panels: list[GeneratedPanel]) -> list[str]:
    bubbles = [bubble for panel in panels for bubble in panel.bubbles if bubble != NO_KEY_NOTICE]
    return [panel.caption for panel in panels] + [bubble.text for bubble in bubbles]


def build_panel_groups(section_groups: list[list[Sentence]]) -> list[list[GeneratedPanel]]:
    panel_counts = allocate_panels([len(sentences) for sentences in section_groups])
    panel_indexes = count()
    return [
        [build_panel(group, next(panel_indexes)) for group in split_evenly(sentences, panel_count)]
        for sentences, panel_count in zip(section_groups, panel_counts, strict=True)
    ]


def allocate_panels(sentence_counts: list[int]) -> list[int]:
    """Returns each section's panel count: at least 1, and in proportion to its sentence count."""
    preferred_count = max(sum(sentence_counts) // PREFERRED_SENTENCES_PER_PANEL, MIN_PANEL_COUNT)
    total_count = min(preferred_count, count_possible_panels(sentence_counts), MAX_PANEL_COUNT)
    panel_counts = [1] * len(sentence_counts)
    while sum(panel_counts) < total_count:
        densest_index = max(
            (
                index
                for index, panel_count in enumerate(panel_counts)
                if panel_count < MAX_PANELS_PER_SECTION
            ),
            key=lambda index: sentence_counts[index] / panel_counts[index],
        )
        panel_counts[densest_index] += 1
    return panel_counts


def count_possible_panels(sentence_counts: list[int]) -> int:
    return sum(min(sentence_count, MAX_PANELS_PER_SECTION) for sentence_count in sentence_counts)


def build_panel(sentences: list[Sentence], panel_index: int) -> GeneratedPanel:
    texts = [sentence.text for sentence in sentences]
    roles: list[CharacterRole] = ["guide", "learner"] if panel_index % 2 else ["learner", "guide"]
    caption, *bubble_texts = sample_evenly(texts, 1 + len(roles))
    bubbles = [
        GeneratedBubble(speaker_role=role, text=text)
        for role, text in zip(roles, bubble_texts, strict=False)
    ]
    return GeneratedPanel(
        shot="two_shot",
        caption=caption,
        bubbles=[NO_KEY_NOTICE, *bubbles[:1]] if panel_index == 0 else bubbles,
        scene_description=f"The guide and the learner act out this idea: {caption}",
        slide_caption=caption,
        narration=join_sentences(texts),
        figure=None,
    )


def join_sentences(texts: list[str]) -> str:
    """Joins all of `texts`, or the largest even sample of them that fits MAX_TEXT_LENGTH."""
    sample_size = min(len(texts), MAX_SENTENCES_PER_TEXT)
    while len(joined_text := "\n".join(sample_evenly(texts, sample_size))) > MAX_TEXT_LENGTH:
        sample_size -= 1
    return joined_text


def split_evenly(items: list[ItemT], group_count: int) -> list[list[ItemT]]:
    boundaries = [index * len(items) // group_count for index in range(group_count + 1)]
    return [items[start:end] for start, end in pairwise(boundaries)]


def sample_evenly(items: list[ItemT], sample_size: int) -> list[ItemT]:
    """Always includes the first and the last item."""
    if len(items) <= sample_size:
        return items
    return [items[index * (len(items) - 1) // (sample_size - 1)] for index in range(sample_size)]
