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
from panelwise.model_output import OutputT, is_about_latex, parse_output, record_repair
from panelwise.provider.protocol import Provider
from panelwise.rate_limits.service import RequestQuota


async def generate_explanation(
    request: ExplanationRequest, provider: Provider, quota: RequestQuota
) -> ExplanationResponse:
    output_json = await generate_text(ExplanationTask(request), provider, quota)
    return await parse_explanation(output_json, allow_latex=is_about_latex(request.model_dump()))


async def parse_explanation(output_json: str, allow_latex: bool) -> ExplanationResponse:
    """Drops an invalid figure or card. An invalid bubble raises."""
    outcome = parse_output(ExplanationOutcome, output_json).outcome
    if outcome == "learner_at_risk":
        raise LearnerAtRiskError("the model found that the learner may be in danger")
    if outcome == "unsafe":
        raise SafetyError("the model declined to answer")

    json_by_path = dict(JsonScanner().scan_delta(output_json))

    def parse_optional_part(output_type: type[OutputT], field_name: str) -> OutputT | None:
        json_text = json_by_path.get(("explanation", field_name), "null")
        if json_text == "null":
            return None
        try:
            return parse_output(output_type, json_text, allow_latex=allow_latex)
        except BadOutputError:
            record_repair(f"dropped_{field_name}")
            return None

    text_json = json_by_path.get(("explanation",), "null")
    text = parse_output(ExplanationText, text_json, allow_latex=allow_latex)
    figure = parse_optional_part(RootModel[GeneratedFigure], "figure")
    card = parse_optional_part(ExplanationCard, "card")
    return ExplanationResponse(
        **dict(text), figure=await complete_figure(figure.root) if figure else None, card=card
    )
