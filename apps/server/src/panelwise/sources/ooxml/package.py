"""Opens a PPTX package and follows the relationships between its parts."""

from zipfile import ZipFile

from pptx.opc.package import Part
from pptx.package import Package

from panelwise.errors import UnreadableFileError
from panelwise.sources.ooxml.elements import (
    find_attribute,
    find_elements,
    get_local_name,
    parse_part,
)
from panelwise.sources.ooxml.normalization import normalize_archive


def read_slide_parts(archive: ZipFile) -> list[Part | None]:
    """Lists the slides in the order shown, with None for a slide whose part is missing."""
    # pptx.Presentation() would refuse a slide show or template that was renamed to .pptx.
    presentation_part = Package.open(normalize_archive(archive)).main_document_part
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
