"""Estimates a text's language well enough for the app to choose a voice and a direction."""

import re
import unicodedata
from collections import Counter

LANGUAGE_TAG_BY_SCRIPT = {
    "ARABIC": "ar",
    "CJK": "zh",
    "CYRILLIC": "ru",
    "DEVANAGARI": "hi",
    "GREEK": "el",
    "HANGUL": "ko",
    "HEBREW": "he",
    "HIRAGANA": "ja",
    "KATAKANA": "ja",
    "THAI": "th",
}
# English is first, so it wins a tie.
STOP_WORDS_BY_LANGUAGE_TAG = {
    "en": {"the", "and", "is", "of", "to", "are", "with", "that"},
    "es": {"el", "la", "los", "las", "y", "es", "del", "una"},
    "fr": {"le", "la", "les", "et", "est", "des", "une", "dans"},
    "de": {"der", "die", "das", "und", "ist", "ein", "eine", "mit"},
    "it": {"il", "la", "gli", "di", "è", "che", "della", "sono"},
    "pt": {"o", "os", "é", "da", "em", "uma", "não", "são"},
}


def detect_language_tag(text: str) -> str:
    # The Unicode name of a letter starts with its script.
    script_counts = Counter(
        unicodedata.name(character, "").partition(" ")[0]
        for character in text
        if character.isalpha()
    )
    main_script = max(script_counts, key=lambda script: script_counts[script], default="LATIN")
    if main_script == "CJK" and "HIRAGANA" in script_counts:
        return "ja"
    if main_script in LANGUAGE_TAG_BY_SCRIPT:
        return LANGUAGE_TAG_BY_SCRIPT[main_script]

    words = re.findall(r"\w+", text.casefold())
    return max(
        STOP_WORDS_BY_LANGUAGE_TAG,
        key=lambda tag: sum(word in STOP_WORDS_BY_LANGUAGE_TAG[tag] for word in words),
    )
