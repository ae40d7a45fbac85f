from io import BytesIO

from pypdf import PdfReader, PdfWriter

from tests.support.factories import SOURCE_DIRECTORY


def save_pdf(writer):
    buffer = BytesIO()
    writer.write(buffer)
    return buffer.getvalue()


def create_padded_pdf(padding_byte_count):
    writer = PdfWriter(clone_from=SOURCE_DIRECTORY / "water-cycle.pdf")
    writer.add_attachment("padding", bytes(padding_byte_count))
    return save_pdf(writer)


def create_pdf_with_size(byte_count):
    overhead_byte_count = len(create_padded_pdf(byte_count)) - byte_count
    return create_padded_pdf(byte_count - overhead_byte_count)


def create_pdf(*page_contents, page_entries="", catalog_entries="", resources="", objects=()):
    """Every page shares one resource dictionary. `objects` are numbered from 4, then the pages."""
    first_page_number = 4 + len(objects)
    page_numbers = range(first_page_number, first_page_number + len(page_contents))
    kids = " ".join(f"{number} 0 R" for number in page_numbers)
    bodies = [
        f"<</Type/Catalog/Pages 2 0 R{catalog_entries}>>",
        f"<</Type/Pages/Count {len(page_contents)}/Kids[{kids}]/MediaBox[0 0 300 300]>>",
        f"<</Font<</F1<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>{resources}>>",
        *objects,
        *(
            f"<</Type/Page/Parent 2 0 R/Resources 3 0 R"
            f"/Contents {number + len(page_contents)} 0 R{page_entries}>>"
            for number in page_numbers
        ),
        *map(create_stream, page_contents),
    ]
    text, table = "%PDF-1.5\n", f"xref\n0 {len(bodies) + 1}\n0000000000 65535 f \n"
    for number, body in enumerate(bodies, start=1):
        table += f"{len(text):010} 00000 n \n"
        text += f"{number} 0 obj\n{body}\nendobj\n"
    trailer = f"trailer\n<</Size {len(bodies) + 1}/Root 1 0 R>>\nstartxref\n{len(text)}\n%%EOF\n"
    return (text + table + trailer).encode()


def create_stream(content, entries=""):
    return f"<<{entries}/Length {len(content)}>>\nstream\n{content}\nendstream"


def create_image_object(pixels):
    """Each character of `pixels` is a gray level, so the text can be found in the file."""
    entries = f"/Subtype/Image/Width {len(pixels)}/Height 1/ColorSpace/DeviceGray"
    return create_stream(pixels, f"{entries}/BitsPerComponent 8")


def draw_text(text, top=250, left=20):
    return f"BT /F1 12 Tf {left} {top} Td ({text}) Tj ET "


def draw_image(name):
    return f"q 100 0 0 100 20 20 cm /{name} Do Q "


def list_page_texts(data):
    return [page.extract_text().strip() for page in PdfReader(BytesIO(data), strict=True).pages]


def dump_objects(data):
    """Returns every object of the file with its decoded stream, whether or not a page uses it."""
    reader = PdfReader(BytesIO(data))
    objects = [reader.get_object(number) for number in reader.xref[0]]
    return repr([objects, [item.get_data() for item in objects if hasattr(item, "get_data")]])
