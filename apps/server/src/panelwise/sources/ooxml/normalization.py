"""Rewrites an OOXML archive into a form that python-pptx loads, and loads in little memory.

python-pptx holds every member in memory, recognizes only Transitional OOXML, and fails the whole
package for one malformed part or undeclared content type.
"""

import re
from io import BytesIO
from pathlib import PurePosixPath
from zipfile import ZipFile

from lxml import etree

from panelwise.sources.ooxml.archive import CONTENT_TYPES_NAME, read_member
from panelwise.sources.ooxml.elements import (
    TRUE_VALUES,
    Element,
    find_elements,
    parse_xml,
    remove_elements,
)

NOTES_NAME_PREFIX = "ppt/notesSlides/notesSlide"
STRICT_NAMESPACE_PATTERN = re.compile(rb"http://purl\.oclc\.org/ooxml/(\w+)/")
TRANSITIONAL_NAMESPACE_TEMPLATE = rb"http://schemas.openxmlformats.org/\1/2006/"
READABLE_CONTENT_PATHS = (".//a:t", ".//m:t", ".//w:t", ".//cx:chart", ".//w:drawing//a:blip")


def normalize_archive(archive: ZipFile) -> BytesIO:
    """Returns a copy without malformed parts. Its media are empty; read those from `archive`."""
    buffer = BytesIO()
    with ZipFile(buffer, "w") as copy:
        for name in set(archive.namelist()):
            if not name.lower().endswith((".xml", ".rels")):
                copy.writestr(name, b"")
            elif xml := _normalize_xml_member(archive, name):
                copy.writestr(name, xml)
    return buffer


def _normalize_xml_member(archive: ZipFile, name: str) -> bytes | None:
    xml = STRICT_NAMESPACE_PATTERN.sub(TRANSITIONAL_NAMESPACE_TEMPLATE, read_member(archive, name))
    try:
        root = parse_xml(xml)
    except etree.XMLSyntaxError:
        # A slide's XML refers to its other parts, so only dropped notes would leave no trace.
        return b"<malformed/>" if name.startswith(NOTES_NAME_PREFIX) else None
    if name == CONTENT_TYPES_NAME:
        _declare_extensions(root, archive.namelist())
    # Freeform outlines are most of the XML of a slide with a map or drawing.
    etree.strip_elements(root, "{*}custGeom")
    # Reversed, so that nested alternatives are resolved first.
    for alternatives in reversed(find_elements(root, ".//mc:AlternateContent")):
        _resolve_alternatives(alternatives)
    _remove_hidden_shapes(root)
    return etree.tostring(root, encoding="utf-8")


def _declare_extensions(content_types: Element, member_names: list[str]) -> None:
    used_extensions = {PurePosixPath(name).suffix[1:].lower() for name in member_names}
    declared_extensions = {entry.get("Extension", "").lower() for entry in content_types}
    tag = etree.QName(content_types, "Default")
    for extension in used_extensions - declared_extensions:
        etree.SubElement(
            content_types, tag, Extension=extension, ContentType="application/octet-stream"
        )


def _remove_hidden_shapes(root: Element) -> None:
    for value in TRUE_VALUES:
        remove_elements(find_elements(root, f".//{{*}}cNvPr[@hidden='{value}']/../.."))
        remove_elements(find_elements(root, f".//wp:docPr[@hidden='{value}']/.."))


def _resolve_alternatives(alternatives: Element) -> None:
    # The fallback is usually an image of the choice, so it serves only where we cannot read that.
    choices = find_elements(alternatives, "mc:Choice")
    branches = [
        *filter(_has_readable_content, choices),
        *find_elements(alternatives, "mc:Fallback"),
        *choices,
    ]
    parent = alternatives.getparent()
    if parent is not None and branches:
        index = parent.index(alternatives)
        parent[index : index + 1] = list(branches[0])


def _has_readable_content(choice: Element) -> bool:
    return any(find_elements(choice, path) for path in READABLE_CONTENT_PATHS)
