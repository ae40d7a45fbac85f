"""Opens an OOXML package and follows the relationships between its parts."""

from zipfile import ZipFile

from pptx.opc.package import Part
from pptx.package import Package

from panelwise.sources.ooxml.normalization import normalize_archive


def open_main_part(archive: ZipFile) -> Part:
    # pptx.Presentation() would refuse a slide show, a template and a Word document.
    return Package.open(normalize_archive(archive)).main_document_part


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
