from importlib.resources import files

from panelwise.images.schemas import ImageRequest
from panelwise.images.shots import list_visible_roles
from panelwise.prompting import create_boundary, render_template

# Each theme's cast sheet. It keeps the cast the same in every panel.
REFERENCE_IMAGES_BY_THEME_ID = {
    reference_file.name.removesuffix(".webp"): reference_file.read_bytes()
    for reference_file in (files("panelwise.images") / "references").iterdir()
}


def get_reference_image(request: ImageRequest) -> bytes | None:
    return REFERENCE_IMAGES_BY_THEME_ID.get(request.theme_id or "")


def build_image_prompt(request: ImageRequest) -> str:
    return render_template(
        "images/templates/panel.md.jinja",
        boundary=create_boundary(),
        request=request,
        visible_roles=list_visible_roles(request),
        has_reference_image=get_reference_image(request) is not None,
    )
