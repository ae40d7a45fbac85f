"""Opens a PPTX package and follows the relationships between its parts."""

import re
import zlib
from io import BytesIO
from zipfile import BadZipFile, ZipFile

from pptx.opc.package import Part
from pptx.oxml import parse_xml
from pptx.package import Package

from panelwise.errors import SourceTooLargeError, UnreadableFileError
from panelwise.sources.deck.ooxml import find_attribute, find_elements, get_local_name, parse_part
from panelwise.sources.limits import MAX_UNCOMPRESSED_DECK_BYTES

STRICT_NAMESPACE_PATTERN = re.compile(rb"http://purl\.oclc\.org/ooxml/(\w+)/")
TRANSITIONAL_NAMESPACE_TEMPLATE = rb"http://schemas.openxmlformats.org/\1/2006/"
SINGLE_SHAPE_DIRECTORIES = ("ppt/charts/", "ppt/diagrams/")


def read_slide_parts(archive: ZipFile) -> list[Part | None]:
    """Lists the slides in the order shown, with None for a slide whose part is missing."""
    _validate_uncompressed_size(archive)
    # pptx.Presentation() would refuse a slide show or template that was renamed to .pptx.
    presentation_part = Package.open(_copy_xml_members(archive)).main_document_part
    presentation = parse_part(presentation_part)
    if get_local_name(presentation) != "presentation":
        raise UnreadableFileError("The file is an Office document other than a presentation")
    return [
        find_part_by_id(presentation_part, find_attribute(slide_id, ".", "r:id"))
        for slide_id in find_elements(presentation, "p:sldIdLst/p:sldId")
    ]


def find_part_by_id(part: Part, relationship_id: str) -> Part | None:
    """Returns None if the target is missing or is a link to another file."""
    relationship = part.rels.get(relationship_id)
    if relationship is None or relationship.is_external:
        return None
    return relationship.target_part


def find_part_by_type(part: Part, relationship_type: str) -> Part | None:
    for relationship_id, relationship in part.rels.items():
        if relationship.reltype == relationship_type:
            return find_part_by_id(part, relationship_id)
    return None


def _validate_uncompressed_size(archive: ZipFile) -> None:
    # zipfile returns no more than a member's declared size, so a false size cannot evade this.
    byte_count = sum(member.file_size for member in archive.infolist())
    if byte_count > MAX_UNCOMPRESSED_DECK_BYTES:
        raise SourceTooLargeError(
            f"byte_count={byte_count} exceeds "
            f"MAX_UNCOMPRESSED_DECK_BYTES={MAX_UNCOMPRESSED_DECK_BYTES}"
        )


def _copy_xml_members(archive: ZipFile) -> BytesIO:
    """Copies the archive with its media emptied, because python-pptx loads every member."""
    buffer = BytesIO()
    with ZipFile(buffer, "w") as copy:
        for name in set(archive.namelist()):
            is_xml = name.lower().endswith((".xml", ".rels"))
            if is_xml and name.startswith(SINGLE_SHAPE_DIRECTORIES) and _is_damaged(archive, name):
                continue
            copy.writestr(name, _convert_to_transitional(archive.read(name)) if is_xml else b"")
    return buffer


def _convert_to_transitional(xml: bytes) -> bytes:
    """Renames the namespaces of Strict OOXML, which python-pptx does not recognize."""
    return STRICT_NAMESPACE_PATTERN.sub(TRANSITIONAL_NAMESPACE_TEMPLATE, xml)


def _is_damaged(archive: ZipFile, name: str) -> bool:
    try:
        parse_xml(archive.read(name))
    except (BadZipFile, SyntaxError, zlib.error):
        return True
    return False
