"""Reads the text and bitmap records of an Enhanced Metafile (EMF), as specified in MS-EMF.

Office stores pasted spreadsheet ranges, drawings and PDF clippings as EMF, which Pillow renders
only on Windows.
"""

from collections.abc import Iterator
from itertools import groupby
from operator import itemgetter
from struct import Struct

SIGNATURE = b" EMF"
SIGNATURE_OFFSET = 40
EMR_STRETCHDIBITS = 81
EMR_EXTTEXTOUTW = 84
ETO_GLYPH_INDEX = 0x10

RECORD_HEADER = Struct("<II")
BITMAP_FIELDS = Struct("<48x4I")
TEXT_FIELDS = Struct("<40xi3I")


def extract_metafile_text(data: bytes) -> str:
    """Returns the strings that an EMF draws, a line per baseline, or "" for any other data."""
    lines = groupby(_iterate_strings(data), key=itemgetter(0))
    return "\n".join(" ".join(text for _, text in strings) for _, strings in lines)


def extract_metafile_bitmap(data: bytes) -> bytes | None:
    """Returns the device-independent bitmap of an EMF that draws exactly one."""
    records = list(_iterate_records(data, EMR_STRETCHDIBITS, BITMAP_FIELDS.size))
    if len(records) != 1:
        return None
    record = records[0]
    header_offset, header_size, pixels_offset, pixels_size = BITMAP_FIELDS.unpack_from(record)
    header = record[header_offset : header_offset + header_size]
    return header + record[pixels_offset : pixels_offset + pixels_size]


def _iterate_strings(data: bytes) -> Iterator[tuple[int, str]]:
    for record in _iterate_records(data, EMR_EXTTEXTOUTW, TEXT_FIELDS.size):
        baseline, length, offset, options = TEXT_FIELDS.unpack_from(record)
        text = record[offset : offset + 2 * length].decode("utf-16-le", "replace").strip()
        if text and not options & ETO_GLYPH_INDEX:
            yield baseline, text


def _iterate_records(data: bytes, expected_type: int, min_size: int) -> Iterator[bytes]:
    if not data.startswith(SIGNATURE, SIGNATURE_OFFSET):
        return
    offset = 0
    while offset + min_size <= len(data):
        record_type, size = RECORD_HEADER.unpack_from(data, offset)
        if size < RECORD_HEADER.size:
            return
        if record_type == expected_type and size >= min_size:
            yield data[offset : offset + size]
        offset += size
