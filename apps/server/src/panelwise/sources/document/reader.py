"""Reads a DOCX file as one page of text, with its images."""

from io import BytesIO
from zipfile import ZipFile

from pptx.opc.constants import RELATIONSHIP_TYPE
from pptx.opc.package import Part

from panelwise.errors import SourceTooLargeError
from panelwise.sources.document.images import DocumentImages
from panelwise.sources.document.lists import ListMarkers
from panelwise.sources.document.styles import StyleSheet
from panelwise.sources.document.text import DocumentContext, TextReader, format_note_marker
from panelwise.sources.document.visibility import remove_invisible_content
from panelwise.sources.limits import MAX_EMBEDDED_IMAGES
from panelwise.sources.material import (
    MIN_READABLE_CHARACTERS,
    ContentLabel,
    SourceMaterial,
    SourcePage,
)
from panelwise.sources.ooxml.elements import Element, find_attribute, get_local_name, parse_part
from panelwise.sources.ooxml.image_references import list_image_references
from panelwise.sources.ooxml.package import find_part_by_type, open_main_part
from panelwise.sources.ooxml.validation import validate_pages

NOTE_RELATIONSHIP_TYPES = (RELATIONSHIP_TYPE.FOOTNOTES, RELATIONSHIP_TYPE.ENDNOTES)


def read_document(data: bytes) -> SourceMaterial:
    with ZipFile(BytesIO(data)) as archive:
        main_part = open_main_part(archive)
        note_parts = (find_part_by_type(main_part, name) for name in NOTE_RELATIONSHIP_TYPES)
        roots = {part: parse_part(part) for part in [main_part, *filter(None, note_parts)]}
        styles = StyleSheet(_list_definitions(main_part, RELATIONSHIP_TYPE.STYLES))
        references = []
        for part, root in roots.items():
            remove_invisible_content(root, styles)
            references += list_image_references(root, part)
        images = DocumentImages(archive, references)

    list_markers = ListMarkers(_list_definitions(main_part, RELATIONSHIP_TYPE.NUMBERING))
    context = DocumentContext(styles, list_markers, images)
    body = TextReader(main_part, context).read_blocks(roots.pop(main_part))
    text = "\n".join([body, *_read_notes(roots, context)])
    page = SourcePage(text, tuple(images.labeled_images))
    _validate_image_count(page, images.distinct_count)
    validate_pages((page,))
    return SourceMaterial(kind="docx", pages=(page,))


def _list_definitions(main_part: Part, relationship_type: str) -> list[Element]:
    part = find_part_by_type(main_part, relationship_type)
    return list(parse_part(part)) if part else []


def _read_notes(note_roots: dict[Part, Element], context: DocumentContext) -> list[str]:
    """Reads the notes that the visible text refers to, in the order of their references."""
    notes = {
        (get_local_name(note), find_attribute(note, ".", "w:id")): (part, note)
        for part, root in note_roots.items()
        for note in root
    }
    lines = []
    for key, number in list(context.note_numbers.items()):
        text: str = ContentLabel.UNREADABLE
        if key in notes:
            part, note = notes[key]
            text = TextReader(part, context).read_blocks(note)
        lines.append(f"{format_note_marker(number)}: {text}")
    return lines


def _validate_image_count(page: SourcePage, image_count: int) -> None:
    # In a document of pasted scans or screenshots, an omitted image is a lost page.
    if page.character_count < MIN_READABLE_CHARACTERS and image_count > MAX_EMBEDDED_IMAGES:
        raise SourceTooLargeError(
            f"image_count={image_count} exceeds MAX_EMBEDDED_IMAGES={MAX_EMBEDDED_IMAGES}"
        )
