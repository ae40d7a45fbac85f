"""Arranges a source's own sentences into a lesson. A bubble's speaker is a character role."""

import re
from dataclasses import dataclass
from itertools import chain, pairwise
from typing import TypeVar

from panelwise.lessons.schemas import (
    MAX_BUBBLE_LENGTH,
    MAX_SLIDE_CAPTION_LENGTH,
    MAX_TITLE_LENGTH,
    MIN_PANEL_COUNT,
    MIN_SECTION_COUNT,
    Bubble,
    GeneratedLesson,
    GeneratedPanel,
    GeneratedSection,
)
from panelwise.schemas import MAX_NAME_LENGTH, MAX_PANEL_COUNT, MAX_SECTION_COUNT, MAX_TEXT_LENGTH
from panelwise.sources.material import SourceMaterial
from panelwise_dev.language import detect_language_tag
from panelwise_dev.sentences import split_sentences

NO_KEY_NOTICE = Bubble(speaker="guide", text="No AI key is set, so we only quote from your notes.")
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


def build_quoted_lesson(material: SourceMaterial) -> GeneratedLesson | None:
    """Returns None if `material` has fewer than MIN_PANEL_COUNT sentences."""
    blocks = split_blocks(material)
    if sum(map(len, blocks)) < MIN_PANEL_COUNT:
        return None

    section_groups = group_into_sections(blocks)
    sections = [build_section(sentences) for sentences in section_groups]
    longest_texts = [max((item.text for item in group), key=len) for group in section_groups]
    return GeneratedLesson(
        language_tag=detect_language_tag(" ".join(section.body_text for section in sections)),
        title=truncate_text(sections[0].heading, MAX_TITLE_LENGTH),
        sections=sections,
        summary=join_sentences(longest_texts),
        panels=build_panels(section_groups),
    )


def split_blocks(material: SourceMaterial) -> list[list[Sentence]]:
    """A block starts at each page, slide or Markdown heading, and is never empty."""
    blocks = []
    for page_number, page in enumerate(material.pages, start=1):
        page_text = page.unlabeled_text
        if material.kind == "pdf":
            page_text = WRAPPED_LINE_BREAK_PATTERN.sub(" ", page_text)
        for block_text in MARKDOWN_HEADING_PATTERN.split(page_text):
            if texts := split_sentences(block_text):
                blocks.append([Sentence(text, page_number) for text in texts])
    return blocks


def group_into_sections(blocks: list[list[Sentence]]) -> list[list[Sentence]]:
    if len(blocks) >= MIN_SECTION_COUNT:
        section_count = min(len(blocks), MAX_SECTION_COUNT)
        return [list(chain(*group)) for group in split_evenly(blocks, section_count)]

    sentences = list(chain(*blocks))
    text_length = sum(len(sentence.text) for sentence in sentences)
    section_count = min(MIN_SECTION_COUNT + text_length // MAX_TEXT_LENGTH, MAX_SECTION_COUNT)
    return split_evenly(sentences, section_count)


def build_section(sentences: list[Sentence]) -> GeneratedSection:
    return GeneratedSection(
        heading=truncate_text(sentences[0].text.rstrip(".。:"), MAX_NAME_LENGTH),
        body_text=join_sentences([sentence.text for sentence in sentences]),
        narration=None,
        source_pages=sorted({sentence.page_number for sentence in sentences}),
    )


def build_panels(section_groups: list[list[Sentence]]) -> list[GeneratedPanel]:
    panel_counts = allocate_panels([len(sentences) for sentences in section_groups])
    panels: list[GeneratedPanel] = []
    for section_index, sentences in enumerate(section_groups):
        texts = [sentence.text for sentence in sentences]
        for panel_texts in split_evenly(texts, panel_counts[section_index]):
            panels.append(build_panel(panel_texts, section_index, panel_index=len(panels)))
    return panels


def allocate_panels(sentence_counts: list[int]) -> list[int]:
    """Returns each section's panel count: at least 1, and in proportion to its sentence count."""
    preferred_count = sum(sentence_counts) // PREFERRED_SENTENCES_PER_PANEL
    total_count = min(max(preferred_count, MIN_PANEL_COUNT), MAX_PANEL_COUNT)
    panel_counts = [1] * len(sentence_counts)
    while sum(panel_counts) < total_count:
        densest_index = max(
            range(len(panel_counts)), key=lambda index: sentence_counts[index] / panel_counts[index]
        )
        panel_counts[densest_index] += 1
    return panel_counts


def build_panel(texts: list[str], section_index: int, panel_index: int) -> GeneratedPanel:
    speakers = ["guide", "learner"] if panel_index % 2 else ["learner", "guide"]
    caption, *bubble_texts = sample_evenly(texts, 1 + len(speakers))
    bubbles = [
        Bubble(speaker=speaker, text=truncate_text(text, MAX_BUBBLE_LENGTH))
        for speaker, text in zip(speakers, bubble_texts, strict=False)
    ]
    return GeneratedPanel(
        section_index=section_index,
        caption=caption,
        bubbles=[NO_KEY_NOTICE, *bubbles[:1]] if panel_index == 0 else bubbles,
        slide_caption=truncate_text(caption, MAX_SLIDE_CAPTION_LENGTH),
        narration=join_sentences(texts),
        scene_description=f"The guide and the learner act out this idea: {caption}",
    )


def join_sentences(texts: list[str]) -> str:
    """Joins all of `texts`, or the largest even sample of them that fits MAX_TEXT_LENGTH."""
    sample_size = min(len(texts), MAX_SENTENCES_PER_TEXT)
    while len(joined_text := "\n".join(sample_evenly(texts, sample_size))) > MAX_TEXT_LENGTH:
        sample_size -= 1
    return joined_text


def truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else f"{text[: max_length - 1].rstrip()}…"


def split_evenly(items: list[ItemT], group_count: int) -> list[list[ItemT]]:
    boundaries = [index * len(items) // group_count for index in range(group_count + 1)]
    return [items[start:end] for start, end in pairwise(boundaries)]


def sample_evenly(items: list[ItemT], sample_size: int) -> list[ItemT]:
    """Always includes the first and the last item."""
    if len(items) <= sample_size:
        return items
    return [items[index * (len(items) - 1) // (sample_size - 1)] for index in range(sample_size)]
