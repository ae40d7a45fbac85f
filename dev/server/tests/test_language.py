import pytest

from panelwise_dev.language import detect_language_tag


@pytest.mark.parametrize(
    ("text", "expected_tag"),
    [
        ("The sun heats the sea.", "en"),
        ("El núcleo guarda la información genética.", "es"),
        ("Le soleil chauffe la mer et les lacs.", "fr"),
        ("Die Sonne erwärmt das Meer.", "de"),
        ("太陽熱で海水温度が上昇する。", "ja"),
        ("太阳使海水蒸发。", "zh"),
        ("تسخن الشمس ماء البحر.", "ar"),
        ("The constant π is irrational.", "en"),
        ("1 + 1 = 2", "en"),
    ],
)
def test_detects_the_main_language(text, expected_tag):
    assert detect_language_tag(text) == expected_tag
