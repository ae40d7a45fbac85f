"""OpenAI refuses a request whose strict schema is outside its subset of JSON Schema."""

import pytest

from panelwise.corrections.prompt import CorrectionsOutput
from panelwise.explanations.prompt import ExplanationOutput
from panelwise.flashcards.prompt import create_deck_output_type
from panelwise.lessons.output_schema import create_lesson_output_type
from panelwise.lessons.plans import SavedCounts
from panelwise.provider.openai_requests import build_text_config

OUTPUT_TYPES = {
    "new lesson": create_lesson_output_type(None),
    "lesson with an open section": create_lesson_output_type(SavedCounts(1, 2, True, 1)),
    "end of a lesson": create_lesson_output_type(SavedCounts(8, 16)),
    "deck": create_deck_output_type(card_count=30, section_count=8),
    "explanation": ExplanationOutput,
    "corrections": CorrectionsOutput,
}
SUPPORTED_KEYWORDS = {
    *("$defs", "$ref", "anyOf", "const", "description", "enum", "title", "type"),
    *("additionalProperties", "properties", "required", "items", "maxItems", "minItems"),
    *("maxLength", "minLength", "pattern", "maximum", "minimum"),
}


@pytest.fixture(params=OUTPUT_TYPES)
def schema(request):
    return build_text_config(OUTPUT_TYPES[request.param])["format"]["schema"]


def iterate_subschemas(schema):
    yield schema
    children = [*schema.get("$defs", {}).values(), *schema.get("properties", {}).values()]
    for child in filter(None, [*children, *schema.get("anyOf", []), schema.get("items")]):
        yield from iterate_subschemas(child)


def get_first_property(schema, reference):
    definition = schema["$defs"][reference.removeprefix("#/$defs/")]
    return next(iter(definition["properties"].values()))


def test_has_only_supported_keywords(schema):
    assert set().union(*iterate_subschemas(schema)) <= SUPPORTED_KEYWORDS


def test_every_object_requires_exactly_its_properties(schema):
    for subschema in iterate_subschemas(schema):
        if subschema.get("type") == "object":
            assert subschema["additionalProperties"] is False
            assert subschema["required"] == list(subschema["properties"])


def test_the_objects_of_a_union_differ_in_their_first_property(schema):
    for subschema in iterate_subschemas(schema):
        references = [option["$ref"] for option in subschema.get("anyOf", []) if "$ref" in option]
        constants = {get_first_property(schema, reference).get("const") for reference in references}

        assert len(constants) == len(references)
