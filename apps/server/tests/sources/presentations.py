"""Builds PPTX files with python-pptx, and with XML where python-pptx has no API."""

import math
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

from PIL import Image
from pptx import Presentation
from pptx.opc.package import Part
from pptx.opc.packuri import PackURI
from pptx.oxml import parse_xml
from pptx.util import Inches

from panelwise.sources.ooxml.elements import NAMESPACES
from panelwise.sources.presentation.reader import read_presentation

TITLE_AND_CONTENT_LAYOUT = 1
COMPARISON_LAYOUT = 4
BLANK_LAYOUT = 6
IMAGE_LAYOUT = 8
QUADRANT_COLORS = {
    "R": (255, 0, 0),
    "G": (0, 255, 0),
    "B": (0, 0, 255),
    "Y": (255, 255, 0),
    "W": (255, 255, 255),
}
A14_NAMESPACE = "http://schemas.microsoft.com/office/drawing/2010/main"
XMLNS = " ".join(
    f'xmlns:{prefix}="{uri}"' for prefix, uri in {**NAMESPACES, "a14": A14_NAMESPACE}.items()
)


class PresentationBuilder:
    def __init__(self):
        self.presentation = Presentation()

    def add_slide(self, *shapes_xml, layout_index=BLANK_LAYOUT):
        slide = self.presentation.slides.add_slide(self.presentation.slide_layouts[layout_index])
        append_shapes(slide, *shapes_xml)
        return slide

    def add_image_slide(self, *images, text=None, size_inches=4):
        slide = self.add_slide(create_text_box(text)) if text else self.add_slide()
        for image in images:
            add_picture(slide, image, size_inches)
        return slide

    def build_file(self):
        buffer = BytesIO()
        self.presentation.save(buffer)
        return buffer.getvalue()

    def read_pages(self):
        return read_presentation(self.build_file()).pages

    def read_lines(self):
        (page,) = self.read_pages()
        return page.text.splitlines()


def parse_fragment(xml):
    return list(parse_xml(f"<root {XMLNS}>{xml}</root>"))


def append_shapes(slide, *shapes_xml):
    slide.shapes.element.extend(parse_fragment("".join(shapes_xml)))


def add_picture(slide, image, size_inches):
    slide.shapes.add_picture(BytesIO(image), 0, 0, Inches(size_inches), Inches(size_inches))


def add_part(source_part, name, content, relationship_type="urn:test"):
    """Returns the ID of the relationship from `source_part` to a new part."""
    part = Part(PackURI(name), "application/xml", source_part.package, content)
    return source_part.relate_to(part, relationship_type)


def create_run(text, properties=""):
    return f"<a:r>{properties}<a:t>{text}</a:t></a:r>"


def create_paragraph(text, properties=""):
    return f"<a:p>{properties}{create_run(text)}</a:p>"


def create_shape(paragraphs, properties="", placeholder=""):
    return (
        f'<p:sp><p:nvSpPr><p:cNvPr id="9" name=""/><p:cNvSpPr/><p:nvPr>{placeholder}</p:nvPr>'
        f"</p:nvSpPr><p:spPr>{properties}</p:spPr><p:txBody>{paragraphs}</p:txBody></p:sp>"
    )


def create_text_box(text, left=0, top=0, width=2, height=0.5):
    """The bounds are in inches."""
    transform = (
        f'<a:xfrm><a:off x="{Inches(left)}" y="{Inches(top)}"/>'
        f'<a:ext cx="{Inches(width)}" cy="{Inches(height)}"/></a:xfrm>'
    )
    return create_shape(create_paragraph(text), transform)


def create_graphic_frame(content):
    return (
        f"<p:graphicFrame><a:graphic><a:graphicData>{content}</a:graphicData></a:graphic>"
        "</p:graphicFrame>"
    )


def create_alternatives(choice, fallback):
    return (
        f'<mc:AlternateContent><mc:Choice Requires="a14">{choice}</mc:Choice>'
        f"<mc:Fallback>{fallback}</mc:Fallback></mc:AlternateContent>"
    )


def save_image(image, image_format="PNG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def create_image(width=100):
    """Tests tell images apart by `width`."""
    return save_image(Image.new("RGB", (width, 50), "red"))


def read_members(data):
    with ZipFile(BytesIO(data)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def write_members(members):
    buffer = BytesIO()
    with ZipFile(buffer, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        for name, content in members.items():
            archive.writestr(name, content)
    return buffer.getvalue()


def create_quadrant_image(image_format="PNG", **options):
    """Red and green above blue and yellow."""
    image = Image.new("RGB", (2, 2))
    image.putdata([QUADRANT_COLORS[initial] for initial in "RGBY"])
    return save_image(image.resize((200, 200), Image.Resampling.NEAREST), image_format, **options)


def get_corner_colors(source_image):
    """Returns the initials of the corners' colors in reading order, such as "RGBY"."""
    image = Image.open(BytesIO(source_image.data))
    pixels = [image.getpixel((x, y)) for y in (5, -5) for x in (5, -5)]
    return "".join(
        min(QUADRANT_COLORS, key=lambda initial: math.dist(QUADRANT_COLORS[initial], pixel))
        for pixel in pixels
    )
