"""Builds DOCX files from WordprocessingML fragments."""

from panelwise.sources.document.reader import read_document
from panelwise.sources.ooxml.elements import NAMESPACES
from tests.sources.presentations import XMLNS, write_members

PACKAGE_NAMESPACE = "http://schemas.openxmlformats.org/package/2006"
PICTURE_NAMESPACE = "http://schemas.openxmlformats.org/drawingml/2006/picture"
MAIN_TYPE = "application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"


def create_document(body, images=(), **parts):
    """A key of `parts`, such as `styles`, is also its relationship ID. An image's is its index."""
    targets = [(name, name, f"{name}.xml") for name in parts]
    targets += [(index, "image", f"media/{index}.png") for index in range(len(images))]
    return write_members(
        {
            "[Content_Types].xml": f'<Types xmlns="{PACKAGE_NAMESPACE}/content-types">'
            f'<Override PartName="/word/document.xml" ContentType="{MAIN_TYPE}"/></Types>',
            "_rels/.rels": create_relationships([("main", "officeDocument", "word/document.xml")]),
            "word/_rels/document.xml.rels": create_relationships(targets),
            **{
                f"word/{name}.xml": f"<w:{name} {XMLNS}>{content}</w:{name}>"
                for name, content in {"document": f"<w:body>{body}</w:body>", **parts}.items()
            },
            **{f"word/media/{index}.png": image for index, image in enumerate(images)},
        }
    )


def create_relationships(targets):
    entries = "".join(
        f'<Relationship Id="{key}" Type="{NAMESPACES["r"]}/{type_name}" Target="{target}"/>'
        for key, type_name, target in targets
    )
    return f'<Relationships xmlns="{PACKAGE_NAMESPACE}/relationships">{entries}</Relationships>'


def read_page(body, images=(), **parts):
    return read_document(create_document(body, images, **parts)).pages[0]


def read_lines(body, images=(), **parts):
    return read_page(body, images, **parts).text.splitlines()


def create_run(text, properties=""):
    return f"<w:r><w:rPr>{properties}</w:rPr><w:t>{text}</w:t></w:r>"


def create_paragraph(text, properties=""):
    return wrap_runs(f"<w:pPr>{properties}</w:pPr>", create_run(text))


def wrap_runs(*runs):
    return f"<w:p>{''.join(runs)}</w:p>"


def create_style(style_id, content):
    return f'<w:style w:styleId="{style_id}">{content}</w:style>'


def create_drawing(content, placement="inline", attributes=""):
    return (
        f"<w:r><w:drawing><wp:{placement}><wp:docPr {attributes}/><a:graphic><a:graphicData>"
        f"{content}</a:graphicData></a:graphic></wp:{placement}></w:drawing></w:r>"
    )


def create_picture(image_index, fill="", transform=""):
    return (
        f'<pic xmlns="{PICTURE_NAMESPACE}"><blipFill><a:blip r:embed="{image_index}"/>{fill}'
        f"</blipFill><spPr><a:xfrm {transform}/></spPr></pic>"
    )
