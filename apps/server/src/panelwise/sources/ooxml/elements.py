"""Element lookups with the OOXML namespace prefixes.

Shapes are read as XML because python-pptx's shape classes omit equations, SmartArt and newer
charts, and raise on attribute values that other presentation programs write.
"""

from collections.abc import Iterator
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
    "v": "urn:schemas-microsoft-com:vml",
    "w": "http://schemas.openxmlformats.org/wordprocessingml/2006/main",
    "wp": "http://schemas.openxmlformats.org/drawingml/2006/wordprocessingDrawing",
}
TRUE_VALUES = ("1", "true", "on")
FALSE_VALUES = ("0", "false", "off")
NO_STRIKE = "noStrike"
ROTATION_UNITS_PER_DEGREE = 60_000
RESOURCE_ERROR_CODES = (etree.ErrorTypes.ERR_NO_MEMORY, etree.ErrorTypes.ERR_RESOURCE_LIMIT)


def get_local_name(element: Element) -> str:
    return etree.QName(element).localname


def find_element(element: Element, path: str) -> Element | None:
    return element.find(path, NAMESPACES)


def find_elements(element: Element, path: str) -> list[Element]:
    return element.findall(path, NAMESPACES)


def iterate_outermost(element: Element, local_names: tuple[str, ...]) -> Iterator[Element]:
    """Yields the matches inside any wrapper, such as a hyperlink, but not inside another match."""
    for child in element:
        if get_local_name(child) in local_names:
            yield child
        else:
            yield from iterate_outermost(child, local_names)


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


def find_percentage(element: Element, path: str, name: str) -> float:
    """Strict OOXML writes "30%" where Transitional writes "30000"."""
    value = find_attribute(element, path, name)
    try:
        return float(value[:-1]) if value.endswith("%") else float(value) / 1000
    except ValueError:
        return 0


def is_toggle_on(toggle: Element | None) -> bool:
    """Reads a property such as `w:strike`, which is on if it is present without a false `val`."""
    return toggle is not None and toggle.get(etree.QName(toggle, "val")) not in FALSE_VALUES


def remove_elements(elements: list[Element]) -> None:
    for element in elements:
        if (parent := element.getparent()) is not None:
            parent.remove(element)


def parse_xml(xml: bytes) -> Element:
    parser = etree.XMLParser(resolve_entities="internal", remove_comments=True, remove_pis=True)
    try:
        return etree.fromstring(xml, parser)
    except etree.XMLSyntaxError as error:
        # lxml reports a document that is too large as a malformed one.
        if error.code in RESOURCE_ERROR_CODES:
            raise MemoryError from None
        raise


def parse_part(part: Part) -> Element:
    return parse_xml(part.blob)
