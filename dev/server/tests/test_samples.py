import pytest
from PIL import Image

from panelwise.images.shots import IMAGE_SIZES_BY_SHOT
from panelwise_dev.export_samples import export_sample
from panelwise_dev.samples import SAMPLES
from panelwise_dev.scene_images import find_sample_image
from tests.support import post_flashcards, post_image, post_lesson


@pytest.fixture(params=SAMPLES)
def sample(request):
    return SAMPLES[request.param]


def post_sample(client, sample, theme_id):
    source = {"type": "prompt", "text": sample.prompt or "Explain tides"}
    return post_lesson(client, source, themeId=theme_id).json()


def list_figures(lesson):
    return [panel["figure"] for panel in lesson["panels"] if panel["figure"]]


def test_prompt_returns_its_sample_lesson(client, sample):
    lesson = post_sample(client, sample, sample.theme_id or "pirates")

    assert lesson["title"] == sample.own_theme_script.title


def test_another_theme_has_its_own_panels(client, sample):
    lesson = post_sample(client, sample, "bananas")

    expected = [panel.caption for panel in sample.any_theme_script.panels]
    assert [panel["caption"] for panel in lesson["panels"]] == expected


def test_another_theme_keeps_every_figure(client, sample):
    lesson = post_sample(client, sample, "bananas")

    expected = [panel.figure.title for panel in sample.own_theme_script.panels if panel.figure]
    assert [figure["title"] for figure in list_figures(lesson)] == expected


@pytest.mark.parametrize("is_own_theme", [True, False])
def test_every_panel_has_an_image_in_the_size_of_its_shot(sample, is_own_theme):
    theme_id = (is_own_theme and sample.theme_id) or "bananas"

    for panel in sample.get_script(theme_id).panels:
        with Image.open(find_sample_image(panel.caption, theme_id)) as image:
            assert image.size == IMAGE_SIZES_BY_SHOT[panel.shot]


def test_a_panel_in_its_own_theme_has_its_own_image(client):
    panel = post_lesson(client).json()["panels"][1]

    response = post_image(client, caption=panel["caption"], shot=panel["shot"])

    assert response.content == (SAMPLES["photosynthesis"].directory / "panel-02.webp").read_bytes()


async def test_export_typesets_every_equation():
    lesson = (await export_sample(SAMPLES["quadratics"]))["lesson"]

    lines = [line for figure in list_figures(lesson) for line in figure.get("lines", [])]
    assert [line["typeset"] is not None for line in lines] == [True] * 10


def test_sample_lesson_returns_its_30_written_cards(client, sample):
    response = post_flashcards(client, sample.own_theme_script.model_dump(), card_count=30)

    assert response.json()["cards"] == [card.model_dump() for card in sample.cards]


def test_the_first_10_cards_cover_every_section(sample):
    section_indexes = {card.section_index for card in sample.cards[:10]}

    assert section_indexes == set(range(len(sample.own_theme_script.sections)))


def test_no_hint_contains_its_answer(sample):
    hints = [card.hint for card in sample.cards if card.answer.casefold() in card.hint.casefold()]

    assert hints == []
