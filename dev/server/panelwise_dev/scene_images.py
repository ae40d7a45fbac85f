"""The images in `scenes/<themeId>/`, which replace generated panels."""

from functools import cache
from io import BytesIO
from pathlib import Path

from PIL import Image

from panelwise.images.schemas import ImageFormat, ImageRequest

SCENE_DIRECTORY = Path(__file__).parent / "scenes"
DEFAULT_THEME_ID = "tiny-cats"
SCENE_PATHS_BY_THEME_ID = {
    directory.name: sorted(directory.glob("*.webp")) for directory in SCENE_DIRECTORY.glob("*/")
}


def select_scene(request: ImageRequest) -> Path:
    """A redraw instruction selects the next scene, so that the panel visibly changes."""
    theme_id = request.theme_id if request.theme_id in SCENE_PATHS_BY_THEME_ID else DEFAULT_THEME_ID
    scene_paths = SCENE_PATHS_BY_THEME_ID[theme_id]
    scene_index = (request.panel_index or 0) + (1 if request.redraw_instruction else 0)
    return scene_paths[scene_index % len(scene_paths)]


@cache
def load_scene(scene_path: Path, image_format: ImageFormat) -> bytes:
    if image_format == "webp":
        return scene_path.read_bytes()
    output = BytesIO()
    with Image.open(scene_path) as image:
        image.save(output, "PNG", compress_level=1)
    return output.getvalue()
