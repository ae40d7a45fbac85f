"""Element lookups with the OOXML namespace prefixes.

Shapes are read as XML because python-pptx's shape classes omit equations, SmartArt and newer
charts, and raise on attribute values that other presentation programs write.
"""

from typing import TypeAlias

from lxml import etree
from pptx.opc.package import Part

Element: TypeAlias = etree._Element

NAMESPACES = {
    "a": "http://schemas.openxmlformats.org/drawingml/2006/main",
    "c": "http://schemas.openxmlformats.org/drawingml/2006/chart",
    "cx": "http://schemas.microsoft.com/office/drawing/2014/chartex",
    "dgm": "http://schemas.openxmlformats.org/drawingml/2006/diagram",
    "m": "http://schemas.openxmlformats.org/officeDocument/2006/math",
    "mc": "http://schemas.openxmlformats.org/markup-compatibility/2006",
    "p": "http://schemas.openxmlformats.org/presentationml/2006/main",
    "r": "http://schemas.openxmlformats.org/officeDocument/2006/relationships",
}
TRUE_VALUES = ("1", "true", "on")
FALSE_VALUES = ("0", "false", "off")


def get_local_name(element: Element) -> str:
    return etree.QName(element).localname


def find_element(element: Element, path: str) -> Element | None:
    return element.find(path, NAMESPACES)


def find_elements(element: Element, path: str) -> list[Element]:
    return element.findall(path, NAMESPACES)


def find_text(element: Element, path: str) -> str:
    return element.findtext(path, "", NAMESPACES)


def find_attribute(element: Element, path: str, name: str, default: str = "") -> str:
    """Returns attribute `name`, such as `val` or `r:id`, of the first element at `path`."""
    match = find_element(element, path)
    if match is None:
        return default
    prefix, _, local_name = name.rpartition(":")
    return match.get(etree.QName(NAMESPACES.get(prefix), local_name), default)


def find_integer(element: Element, path: str, name: str, default: int = 0) -> int:
    try:
        return int(float(find_attribute(element, path, name)))
    except (ValueError, OverflowError):
        return default


def parse_part(part: Part) -> Element:
    """Parses an XML part, keeping one branch of each `mc:AlternateContent`."""
    parser = etree.XMLParser(resolve_entities=False, remove_comments=True, remove_pis=True)
    root = etree.fromstring(part.blob, parser)
    # Reversed, so that nested alternatives are resolved first.
    for alternatives in reversed(find_elements(root, ".//mc:AlternateContent")):
        _resolve_alternatives(alternatives)
    return root


def _resolve_alternatives(alternatives: Element) -> None:
    # The fallback is usually a picture of the choice, so it serves only where we cannot read that.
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
    return any(find_elements(choice, path) for path in (".//a:t", ".//m:t", ".//cx:chart"))
