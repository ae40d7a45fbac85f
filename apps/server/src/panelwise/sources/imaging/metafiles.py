"""Extracts the PDF or bitmap of an Enhanced Metafile (EMF), a format specified in MS-EMF.

Office wraps many pasted images and PDF clippings in an EMF, which Pillow renders only on Windows.
"""

from collections.abc import Iterator
from struct import Struct

from panelwise.sources.file_format import PDF_SIGNATURE

SIGNATURE = b" EMF"
SIGNATURE_OFFSET = 40
EMR_STRETCHDIBITS = 81
PDF_END_MARKER = b"%%EOF"

RECORD_HEADER = Struct("<II")
BITMAP_FIELDS = Struct("<48x4I")


def extract_metafile_pdf(data: bytes) -> bytes | None:
    """Returns the PDF of a figure that was pasted on macOS. Older versions store it unwrapped."""
    if not (data.startswith(SIGNATURE, SIGNATURE_OFFSET) or data.startswith(PDF_SIGNATURE)):
        return None
    start, end = data.find(PDF_SIGNATURE), data.rfind(PDF_END_MARKER)
    return data[start : end + len(PDF_END_MARKER)] if 0 <= start < end else None


def extract_metafile_bitmap(data: bytes) -> bytes | None:
    """Returns a device-independent bitmap if `data` is an EMF that draws exactly one."""
    if not data.startswith(SIGNATURE, SIGNATURE_OFFSET):
        return None
    records = list(_iterate_bitmap_records(data))
    if len(records) != 1:
        return None
    record = records[0]
    header_offset, header_size, pixels_offset, pixels_size = BITMAP_FIELDS.unpack_from(record)
    header = record[header_offset : header_offset + header_size]
    return header + record[pixels_offset : pixels_offset + pixels_size]


def _iterate_bitmap_records(data: bytes) -> Iterator[bytes]:
    offset = 0
    while offset + RECORD_HEADER.size <= len(data):
        record_type, size = RECORD_HEADER.unpack_from(data, offset)
        if size < RECORD_HEADER.size:
            return
        if record_type == EMR_STRETCHDIBITS:
            yield data[offset : offset + size]
        offset += size
