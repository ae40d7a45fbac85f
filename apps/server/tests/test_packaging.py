import subprocess
import sys
import zipfile
from pathlib import Path

import pytest

from panelwise.images.prompt import REFERENCE_IMAGES_BY_THEME_ID
from tests.support.api import post_flashcards, post_image, post_lesson

SERVER_DIRECTORY = Path(__file__).parents[1]
THEME_ASSET_DIRECTORY = SERVER_DIRECTORY.parent / "mobile" / "assets" / "themes"


@pytest.fixture
def unpacked_wheel_directory(tmp_path):
    command = [sys.executable, "-m", "hatchling", "build", "--target=wheel", "-d", tmp_path]
    subprocess.run(command, cwd=SERVER_DIRECTORY, check=True)
    with zipfile.ZipFile(next(tmp_path.glob("*.whl"))) as wheel:
        wheel.extractall(tmp_path / "site-packages")
    return tmp_path / "site-packages"


async def test_the_wheel_serves_every_route(unpacked_wheel_directory, start_production_server):
    server = await start_production_server(PYTHONPATH=str(unpacked_wheel_directory))

    responses = [
        await post_lesson(server.client),
        await post_image(server.client, themeId="pirates"),
        await post_flashcards(server.client),
    ]

    assert [response.status_code for response in responses] == [200, 200, 200]


def test_every_theme_of_the_app_has_a_reference_image():
    theme_ids = {path.parent.name for path in THEME_ASSET_DIRECTORY.glob("*/sample.webp")}

    assert set(REFERENCE_IMAGES_BY_THEME_ID) == theme_ids
