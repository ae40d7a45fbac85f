"""Renders the prompt templates that stand beside each feature."""

import secrets
from dataclasses import dataclass, field

from jinja2 import Environment, PackageLoader, StrictUndefined

from panelwise.sources.material import SourceImage

# Escaping would alter the learner's formulas and code. Boundaries delimit the text instead.
TEMPLATE_ENVIRONMENT = Environment(
    loader=PackageLoader("panelwise", ""),
    autoescape=False,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)


@dataclass(frozen=True)
class PdfAttachment:
    data: bytes = field(repr=False)


PromptPart = str | SourceImage | PdfAttachment


@dataclass(frozen=True)
class Prompt:
    """`instructions` holds only our own words. All that the client sent is in `parts`."""

    instructions: str
    parts: list[PromptPart] = field(repr=False)


def create_boundary() -> str:
    """Returns the suffix of one prompt's tags. No text can close a tag that it cannot predict."""
    return secrets.token_hex(8)


def render_template(template_path: str, **variables: object) -> str:
    return TEMPLATE_ENVIRONMENT.get_template(template_path).render(variables).strip()
