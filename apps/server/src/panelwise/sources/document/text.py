"""Writes WordprocessingML as text, with headings, lists and notes marked as in Markdown."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from itertools import groupby

from pptx.opc.package import Part

from panelwise.sources.document.characters import read_characters
from panelwise.sources.document.images import DocumentImages
from panelwise.sources.document.lists import ListMarkers
from panelwise.sources.document.styles import (
    Properties,
    StyleSheet,
    get_property_value,
    get_style_id,
)
from panelwise.sources.document.tables import read_table
from panelwise.sources.material import ContentLabel, add_label
from panelwise.sources.ooxml.characters import RunFormat
from panelwise.sources.ooxml.elements import (
    Element,
    find_attribute,
    find_elements,
    get_local_name,
    is_toggle_on,
    iterate_outermost,
)
from panelwise.sources.ooxml.equations import format_equation
from panelwise.sources.ooxml.graphic_frames import GRAPHIC_PATH, read_graphic_frame
from panelwise.sources.ooxml.image_references import (
    is_image_element,
    list_image_references,
    read_image_reference,
)

DRAWING_NAMES = ("drawing", "pict", "object")
NOTE_NAMES = {"footnoteReference": "footnote", "endnoteReference": "endnote"}
PLAIN_FORMAT = RunFormat(is_superscript=False, is_subscript=False, is_struck=False)

# The local name and the ID of a footnote or endnote.
NoteKey = tuple[str, str]
Span = tuple[RunFormat, str]


@dataclass(frozen=True)
class DocumentContext:
    """What the body and the notes of one document share."""

    styles: StyleSheet
    list_markers: ListMarkers
    images: DocumentImages
    note_numbers: dict[NoteKey, int] = field(default_factory=dict)


class TextReader:
    """Reads the elements of `part`, in document order, because lists and notes count as it goes."""

    def __init__(self, part: Part, context: DocumentContext) -> None:
        self._part = part
        self._context = context

    def read_blocks(self, container: Element) -> str:
        """Reads the paragraphs and tables of a body, cell, text box or note."""
        blocks = iterate_outermost(container, ("p", "tbl", "oMath", "altChunk"))
        return "\n".join(filter(None, map(self._read_block, blocks))).rstrip()

    def _read_block(self, block: Element) -> str:
        match get_local_name(block):
            case "p":
                return self._read_paragraph(block)
            case "tbl":
                return self._read_table(block)
            case "oMath":
                return format_equation(block)
            case _:
                # An altChunk is an HTML or RTF file, which Word converts when it next saves.
                return ContentLabel.UNREADABLE

    def _read_table(self, table: Element) -> str:
        rows = read_table(table, self._read_cell)
        if not rows:
            return ""
        is_nested = next(table.iterancestors("{*}tc"), None) is not None
        # A blank line ends the table.
        return f"({rows})" if is_nested else f"{add_label(ContentLabel.TABLE, rows)}\n"

    def _read_cell(self, cell: Element) -> str:
        return " / ".join(line.strip() for line in self.read_blocks(cell).splitlines() if line)

    def _read_paragraph(self, paragraph: Element) -> str:
        # An empty list item also takes a number.
        prefix = self._create_prefix(paragraph)
        floating_texts: list[str] = []
        text = self._read_runs(paragraph, get_style_id(paragraph), floating_texts).strip()
        return "\n".join([prefix + text, *floating_texts] if text else floating_texts)

    def _create_prefix(self, paragraph: Element) -> str:
        styles, list_markers = self._context.styles, self._context.list_markers
        marker = list_markers.create_marker(styles.get_paragraph_properties(paragraph))
        heading_level = styles.get_heading_level(paragraph)
        return f"{'#' * heading_level} {marker.lstrip()}" if heading_level else marker

    def _read_runs(self, parent: Element, style_id: str, floating_texts: list[str]) -> str:
        """Appends to `floating_texts` the drawings that would otherwise split a sentence."""
        spans: list[Span] = []
        for element in iterate_outermost(parent, ("r", "oMath", "oMathPara")):
            match get_local_name(element):
                case "r":
                    spans += self._iterate_spans(element, style_id, floating_texts)
                case "oMath":
                    spans.append((PLAIN_FORMAT, format_equation(element)))
                case "oMathPara":
                    equations = map(format_equation, element.iter("{*}oMath"))
                    spans.append((PLAIN_FORMAT, "\n".join(["", *equations, ""])))
        # Editors split a word or an exponent into runs at any character.
        groups = groupby((span for span in spans if span[1]), key=lambda span: span[0])
        return "".join(
            run_format.format_text("".join(text for _, text in adjacent_spans))
            for run_format, adjacent_spans in groups
        )

    def _iterate_spans(
        self, run: Element, style_id: str, floating_texts: list[str]
    ) -> Iterator[Span]:
        properties = self._context.styles.get_run_properties(run, style_id)
        run_format = _read_format(properties)
        typeface = get_property_value(properties, "rFonts", "w:ascii")
        for child in run:
            name = get_local_name(child)
            if name in DRAWING_NAMES and _is_inline_image(child):
                yield PLAIN_FORMAT, " ".join(self._iterate_drawing_texts(child))
            elif name in DRAWING_NAMES:
                floating_texts += filter(None, self._iterate_drawing_texts(child))
            elif name in NOTE_NAMES:
                yield PLAIN_FORMAT, self._create_note_marker(child)
            elif name == "ruby":
                base, reading = (
                    "".join(self._read_runs(part, style_id, floating_texts) for part in parts)
                    for parts in (find_elements(child, "w:rubyBase"), find_elements(child, "w:rt"))
                )
                yield run_format, f"{base}({reading})"
            else:
                yield run_format, read_characters(child, typeface)

    def _create_note_marker(self, reference: Element) -> str:
        key = NOTE_NAMES[get_local_name(reference)], find_attribute(reference, ".", "w:id")
        numbers = self._context.note_numbers
        return format_note_marker(numbers.setdefault(key, len(numbers) + 1))

    def _iterate_drawing_texts(self, element: Element) -> Iterator[str]:
        create_label = self._context.images.create_label
        if get_local_name(element) == "txbxContent":
            yield add_label(ContentLabel.TEXT_BOX, self.read_blocks(element))
        elif get_local_name(element) == "textpath":
            yield element.get("string", "")
        elif is_image_element(element):
            yield create_label(read_image_reference(element, self._part))
        elif _has_chart_or_diagram(element, GRAPHIC_PATH):
            yield read_graphic_frame(element, self._part)
            yield from map(create_label, list_image_references(element, self._part))
        else:
            for child in element:
                yield from self._iterate_drawing_texts(child)


def format_note_marker(note_number: int) -> str:
    return f"[^{note_number}]"


def _read_format(properties: Properties) -> RunFormat:
    alignment = get_property_value(properties, "vertAlign")
    return RunFormat(
        is_superscript=alignment == "superscript",
        is_subscript=alignment == "subscript",
        is_struck=is_toggle_on(properties.get("strike")) or is_toggle_on(properties.get("dstrike")),
    )


def _has_chart_or_diagram(element: Element, graphic_path: str) -> bool:
    return any(
        find_elements(element, f"{graphic_path}/{name}") for name in ("{*}chart", "dgm:relIds")
    )


def _is_inline_image(drawing: Element) -> bool:
    return not (
        find_elements(drawing, "wp:anchor")
        or find_elements(drawing, ".//w:txbxContent")
        or _has_chart_or_diagram(drawing, f".//{GRAPHIC_PATH}")
    )
