"""Identifies a file by its content, because a picker derives the MIME type from the file name."""

import re
from io import BytesIO
from typing import Literal
from zipfile import is_zipfile

from panelwise.errors import LegacyFormatError, PasswordProtectedError, UnreadableFileError

PDF_SIGNATURE = b"%PDF-"
ZIP_SIGNATURE = b"PK\x03\x04"
# The container of a binary .doc or .ppt, and also of an encrypted .docx or .pptx.
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1"
ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")
RTF_SIGNATURE = b"{\\rtf"
# JPEG, PNG, GIF, WebP, TIFF in either byte order, and BMP.
IMAGE_SIGNATURE_PATTERN = re.compile(
    rb"\xff\xd8\xff|\x89PNG|GIF8|RIFF....WEBP|II\*\x00|MM\x00\*|BM....\x00{4}", re.DOTALL
)


def detect_file_format(data: bytes) -> Literal["pdf", "zip", "image"]:
    if data.startswith(PDF_SIGNATURE):
        return "pdf"
    if IMAGE_SIGNATURE_PATTERN.match(data):
        return "image"
    if data.startswith(COMPOUND_FILE_SIGNATURE) and ENCRYPTED_STREAM_NAME in data:
        raise PasswordProtectedError("The file is an encrypted Office document")
    if data.startswith((COMPOUND_FILE_SIGNATURE, RTF_SIGNATURE)):
        raise LegacyFormatError("The file has a legacy Office format, such as DOC, PPT or RTF")
    # Download scripts and mail gateways leave bytes before a file's header.
    if data.startswith(ZIP_SIGNATURE) or is_zipfile(BytesIO(data)):
        return "zip"
    if PDF_SIGNATURE in data:
        return "pdf"
    raise UnreadableFileError("The file has no PDF, PPTX, DOCX or image signature")
