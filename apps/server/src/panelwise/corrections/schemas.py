from pydantic import Field

from panelwise.schemas import ApiModel, GenerationRequest, Name, Text

MAX_EDIT_COUNT = 50
MAX_TEXT_COUNT = 3_000


class TextEdit(ApiModel):
    old_text: Text
    new_text: Text


class IdentifiedText(ApiModel):
    id: Name
    text: Text


class CorrectionsRequest(GenerationRequest):
    edits: list[TextEdit] = Field(
        min_length=1, max_length=MAX_EDIT_COUNT, description="The fields that one save changed."
    )
    texts: list[IdentifiedText] = Field(min_length=1, max_length=MAX_TEXT_COUNT)


class CorrectionsResponse(ApiModel):
    texts: list[IdentifiedText] = Field(description="Only the rewritten texts, in request order.")
