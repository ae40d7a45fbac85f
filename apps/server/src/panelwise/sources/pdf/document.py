"""Opens a PDF with PDFium, which repairs malformed files as a PDF viewer does."""

from pypdfium2 import PdfDocument, PdfiumError
from pypdfium2.raw import FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY

from panelwise.errors import PasswordProtectedError, UnreadableFileError


def open_pdf(data: bytes) -> PdfDocument:
    try:
        return PdfDocument(data)
    except PdfiumError as error:
        # For a file without pages, err_code is still that of the last file that failed to open.
        if error.err_code in (FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY) and b"/Encrypt" in data:
            raise PasswordProtectedError("The PDF requires a user password or a DRM key") from None
        raise UnreadableFileError(f"The PDF is damaged, err_code={error.err_code}") from None
