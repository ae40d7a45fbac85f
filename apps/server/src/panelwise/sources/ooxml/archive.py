"""Checks and reads the ZIP archive of a PPTX or DOCX file."""

import re
import zlib
from io import BytesIO
from typing import Literal
from zipfile import BadZipFile, ZipFile

from panelwise.errors import SourceTooLargeError, UnreadableFileError
from panelwise.sources.limits import MAX_UNCOMPRESSED_BYTES

CONTENT_TYPES_NAME = "[Content_Types].xml"
# The main part's content type, including slide shows, templates and macro-enabled files.
PRESENTATION_TYPE_PATTERN = re.compile(rb"(presentationml|ms-powerpoint)[\w.]{1,40}\.main\+xml")
DOCUMENT_TYPE_PATTERN = re.compile(rb"(wordprocessingml|ms-word)[\w.]{1,40}\.main\+xml")


def identify_archive(data: bytes) -> Literal["pptx", "docx"]:
    """Returns the format of an archive that is within the size limit, or raises."""
    with ZipFile(BytesIO(data)) as archive:
        _validate_uncompressed_size(archive)
        is_package = CONTENT_TYPES_NAME in archive.namelist()
        content_types = read_member(archive, CONTENT_TYPES_NAME) if is_package else b""
    if PRESENTATION_TYPE_PATTERN.search(content_types):
        return "pptx"
    if DOCUMENT_TYPE_PATTERN.search(content_types):
        return "docx"
    raise UnreadableFileError("The ZIP archive is neither a presentation nor a Word document")


def _validate_uncompressed_size(archive: ZipFile) -> None:
    # zipfile returns no more than a member's declared size, so a false size cannot evade this.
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
