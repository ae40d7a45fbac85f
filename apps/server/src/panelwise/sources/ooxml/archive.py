"""Checks and reads the ZIP archive of a PPTX file."""

import zlib
from io import BytesIO
from zipfile import BadZipFile, ZipFile

from panelwise.errors import SourceTooLargeError
from panelwise.sources.limits import MAX_UNCOMPRESSED_BYTES


def validate_uncompressed_size(data: bytes) -> None:
    # zipfile returns no more than a member's declared size, so a false size cannot evade this.
    with ZipFile(BytesIO(data)) as archive:
        byte_count = sum(member.file_size for member in archive.infolist())
    if byte_count > MAX_UNCOMPRESSED_BYTES:
        raise SourceTooLargeError(
            f"byte_count={byte_count} exceeds MAX_UNCOMPRESSED_BYTES={MAX_UNCOMPRESSED_BYTES}"
        )


def read_member(archive: ZipFile, name: str) -> bytes:
    """Returns b"" for a member whose compressed data or checksum is damaged."""
    try:
        return archive.read(name)
    except (BadZipFile, EOFError, zlib.error):
        return b""
