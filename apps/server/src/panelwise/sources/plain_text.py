"""Cleans the text of a prompt, a TXT file or a Markdown file."""

import re

from panelwise.sources.material import ContentLabel

# Google Docs and note-taking apps export each image inside the Markdown file.
DATA_URI_PATTERN = re.compile(
    r"""
    data:[\w/+.;=-]{0,100};base64,[\w+/=%-]{16,}+
    (?:\r?\n[ \t]*+[\w+/=]{40,}+)*+     # wrapped lines
    (?:\r?\n[ \t]*+[\w+/=]++(?=[)>"']))?  # a short last line
    """,
    re.ASCII | re.VERBOSE,
)


def omit_embedded_images(text: str) -> str:
    return DATA_URI_PATTERN.sub(ContentLabel.OMITTED_IMAGE, text)


def normalize_text(text: str) -> str:
    return "\n".join(text.removeprefix("\N{BYTE ORDER MARK}").splitlines()).strip()
