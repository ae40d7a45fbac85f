"""Finds the images that a part displays."""

import re
from dataclasses import dataclass

from pptx.opc.package import Part

from panelwise.sources.imaging.view import ImageView
from panelwise.sources.ooxml.elements import (
    Element,
    find_attribute,
    find_elements,
    get_local_name,
    parse_part,
)
from panelwise.sources.ooxml.image_views import read_fill_view, read_vml_view
from panelwise.sources.ooxml.package import find_part_by_id

# Editors fill in a file name, a URL or a machine's guess, none of which the author wrote.
GENERATED_ALT_TEXT_PATTERN = re.compile(
    r"\.(bmp|emf|eps|gif|jpe?g|pdf|pict?|png|svg|tiff?|webp|wmf)$|^https?://"
    r"|automatically generated|description generated with|AI-generated content",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class ImageReference:
    """`member_name` is None if the image is missing from the archive or is a link."""

    member_name: str | None
    view: ImageView
    alt_text: str
    displayed_area: float = 0


def list_image_references(element: Element, part: Part) -> list[ImageReference]:
    """Lists the pictures and image fills in `element`, including those of its SmartArt."""
    images = filter(is_image_element, element.iter("{*}blipFill", "{*}imagedata"))
    references = [read_image_reference(image, part) for image in images]
    for diagram in find_elements(element, ".//dgm:relIds"):
        if diagram_part := find_part_by_id(part, find_attribute(diagram, ".", "r:dm")):
            references += list_image_references(parse_part(diagram_part), diagram_part)
    return references


def is_image_element(element: Element) -> bool:
    match get_local_name(element):
        case "blipFill":
            return bool(find_elements(element, "a:blip"))
        case "imagedata":
            # Some editors give every VML shape an empty `v:imagedata`.
            return bool(find_attribute(element, ".", "r:id"))
        case _:
            return False


def read_image_reference(image: Element, part: Part) -> ImageReference:
    if get_local_name(image) == "imagedata":
        relationship_id, view = find_attribute(image, ".", "r:id"), read_vml_view(image)
    else:
        relationship_id, view = find_attribute(image, "a:blip", "r:embed"), read_fill_view(image)
    image_part = find_part_by_id(part, relationship_id)
    member_name = image_part.partname.membername if image_part else None
    return ImageReference(member_name, view, _read_alt_text(image))


def _read_alt_text(image: Element) -> str:
    for owner in image.iterancestors(
        "{*}pic", "{*}sp", "{*}graphicFrame", "{*}inline", "{*}anchor", "{*}shape"
    ):
        for path, name in (("*/{*}cNvPr", "descr"), ("wp:docPr", "descr"), (".", "alt")):
            text = " ".join(find_attribute(owner, path, name).split())
            if text and not GENERATED_ALT_TEXT_PATTERN.search(text):
                return text
    return ""
