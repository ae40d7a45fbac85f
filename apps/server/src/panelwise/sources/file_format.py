"""Identifies a file by its content, because a picker derives the MIME type from the file name."""

from typing import Literal

from panelwise.errors import LegacyFormatError, PasswordProtectedError, UnreadableFileError

PDF_SIGNATURE = b"%PDF-"
ZIP_SIGNATURE = b"PK\x03\x04"
# The container of both a binary .ppt and an encrypted .pptx.
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1"
ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")


def detect_file_format(data: bytes) -> Literal["pdf", "pptx"]:
    if data.startswith(ZIP_SIGNATURE):
        return "pptx"
    if data.startswith(COMPOUND_FILE_SIGNATURE):
        if ENCRYPTED_STREAM_NAME in data:
            raise PasswordProtectedError("The file is an encrypted Office document")
        raise LegacyFormatError("The file is a binary Office document, such as DOC or PPT")
    # Download scripts and mail gateways leave bytes before the PDF header.
    if PDF_SIGNATURE in data:
        return "pdf"
    raise UnreadableFileError("The file has neither a PDF nor a PPTX signature")
