from io import BytesIO

from pypdf import PdfWriter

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
