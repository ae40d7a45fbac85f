"""The images that replace generated panels: a sample's own, or those in `scenes/<themeId>/`."""

from functools import cache
from io import BytesIO
from pathlib import Path

from PIL import Image, ImageOps

from panelwise.images.schemas import ImageFormat, ImageRequest
from panelwise.images.shots import IMAGE_SIZES_BY_SHOT
from panelwise.schemas import Shot
from panelwise_dev.samples import SAMPLES

SCENE_DIRECTORY = Path(__file__).parent / "scenes"
DEFAULT_THEME_ID = "tiny-cats"
SCENE_PATHS_BY_THEME_ID = {
    directory.name: sorted(directory.glob("*.webp")) for directory in SCENE_DIRECTORY.glob("*/")
}


def select_image(request: ImageRequest) -> Path:
    """A redraw instruction selects the next scene, so that the panel visibly changes."""
    theme_id = request.theme_id if request.theme_id in SCENE_PATHS_BY_THEME_ID else DEFAULT_THEME_ID
    scene_paths = SCENE_PATHS_BY_THEME_ID[theme_id]
    default_path = scene_paths[(request.panel_index or 0) % len(scene_paths)]
    path = find_sample_image(request.caption, theme_id) or default_path
    if not request.redraw_instruction:
        return path
    if path not in scene_paths:
        return default_path
    return scene_paths[(scene_paths.index(path) + 1) % len(scene_paths)]


def find_sample_image(caption: str, theme_id: str) -> Path | None:
    for sample in SAMPLES.values():
        script = sample.get_script(theme_id)
        for panel, image_name in zip(script.panels, script.image_names, strict=True):
            if panel.caption == caption:
                is_scene = image_name.startswith("scene-")
                directory = SCENE_DIRECTORY / theme_id if is_scene else sample.directory
                return directory / f"{image_name}.webp"
    return None


@cache
def load_image(path: Path, shot: Shot, image_format: ImageFormat) -> bytes:
    """Crops the image to the size of `shot`."""
    size = IMAGE_SIZES_BY_SHOT[shot]
    with Image.open(path) as image:
        if (image.size, image_format) == (size, "webp"):
            return path.read_bytes()
        output = BytesIO()
        ImageOps.fit(image, size).save(output, image_format, compress_level=1)
    return output.getvalue()
