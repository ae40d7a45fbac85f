import pytest

from panelwise.images.prompt import REFERENCE_IMAGES_BY_THEME_ID
from tests.support.factories import REQUEST_BODIES_BY_PATH
from tests.support.production_server import SERVER_DIRECTORY

THEME_ASSET_DIRECTORY = SERVER_DIRECTORY.parent / "mobile" / "assets" / "themes"


@pytest.mark.parametrize("path", REQUEST_BODIES_BY_PATH)
async def test_the_wheel_serves_every_route(production_server, path):
    response = await production_server.client.post(path, json=REQUEST_BODIES_BY_PATH[path])

    assert response.status_code == 200


def test_every_theme_of_the_app_has_a_reference_image():
    theme_ids = {path.parent.name for path in THEME_ASSET_DIRECTORY.glob("*/sample.webp")}

    assert set(REFERENCE_IMAGES_BY_THEME_ID) == theme_ids
