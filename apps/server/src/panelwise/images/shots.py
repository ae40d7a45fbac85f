from panelwise.images.schemas import ImageRequest
from panelwise.schemas import CharacterRole, Shot

# Width and height in pixels.
IMAGE_SIZES_BY_SHOT: dict[Shot, tuple[int, int]] = {
    "two_shot": (1024, 1024),
    "wide": (1536, 1024),
    "close_up": (1536, 1024),
    "insert": (1024, 1024),
    "splash": (1024, 1536),
}


def list_visible_roles(request: ImageRequest) -> list[CharacterRole]:
    match request.shot:
        case "insert":
            return []
        case "close_up":
            return [request.speaker_role or "guide"]
        case "two_shot" | "wide" | "splash":
            return ["guide", "learner"]
