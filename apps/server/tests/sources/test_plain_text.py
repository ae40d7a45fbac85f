import pytest

from panelwise.sources.schemas import TextSource

BASE64_LINE = "iVBORw0KGgo+/A" * 5
DATA_URI = f"data:image/png;base64,{BASE64_LINE}"
EMBEDDED_IMAGES = {
    "inline": (f'![A cell]({DATA_URI} "Cell")', '![A cell]([Omitted image] "Cell")'),
    "reference": (f"[cell]: {DATA_URI}==\nOsmosis", "[cell]: [Omitted image]\nOsmosis"),
    "HTML": (f'<img src="{DATA_URI}">', '<img src="[Omitted image]">'),
    "wrapped": (f"![]({DATA_URI}\r\n{BASE64_LINE}\r\nAA==)", "![]([Omitted image])"),
    "over the length limit": (f"![]({DATA_URI}{'A' * 500_000})", "![]([Omitted image])"),
}


@pytest.mark.parametrize(("text", "expected"), EMBEDDED_IMAGES.values(), ids=EMBEDDED_IMAGES)
def test_replaces_the_data_of_an_embedded_image(text, expected):
    assert TextSource(type="text", text=text).text == expected


def test_keeps_notes_about_data_uris():
    text = "A data URI starts with data:image/png;base64, and the bytes follow."

    assert TextSource(type="text", text=text).text == text
