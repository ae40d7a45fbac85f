from pydantic import RootModel

from panelwise.errors import BadOutputError, LearnerAtRiskError, SafetyError
from panelwise.explanations.prompt import ExplanationOutcome, ExplanationTask
from panelwise.explanations.schemas import (
    ExplanationCard,
    ExplanationRequest,
    ExplanationResponse,
    ExplanationText,
)
from panelwise.figures.output import GeneratedFigure
from panelwise.figures.service import complete_figure
from panelwise.generation import generate_text
from panelwise.json_scanner import JsonScanner
from panelwise.model_output import OutputT, parse_output, record_repair
from panelwise.provider.protocol import Provider
from panelwise.rate_limits.service import RequestQuota


async def generate_explanation(
    request: ExplanationRequest, provider: Provider, quota: RequestQuota
) -> ExplanationResponse:
    output_json = await generate_text(ExplanationTask(request), provider, quota)
    return await parse_explanation(output_json)


async def parse_explanation(output_json: str) -> ExplanationResponse:
    """Drops an invalid figure or card. An invalid bubble raises."""
    outcome = parse_output(ExplanationOutcome, output_json).outcome
    if outcome == "learner_at_risk":
        raise LearnerAtRiskError("the model found that the learner may be in danger")
    if outcome == "unsafe":
        raise SafetyError("the model declined to answer")

    json_by_path = dict(JsonScanner().scan_delta(output_json))
    text = parse_output(ExplanationText, json_by_path.get(("explanation",), "null"))
    figure = parse_optional_part(
        RootModel[GeneratedFigure], json_by_path.get(("explanation", "figure")), "dropped_figure"
    )
    card = parse_optional_part(
        ExplanationCard, json_by_path.get(("explanation", "card")), "dropped_card"
    )
    return ExplanationResponse(
        **dict(text), figure=await complete_figure(figure.root) if figure else None, card=card
    )


def parse_optional_part(
    output_type: type[OutputT], json_text: str | None, repair_name: str
) -> OutputT | None:
    if json_text is None or json_text == "null":
        return None
    try:
        return parse_output(output_type, json_text)
    except BadOutputError:
        record_repair(repair_name)
        return None
