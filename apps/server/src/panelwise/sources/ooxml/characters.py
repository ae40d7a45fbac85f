"""Converts formatting that carries meaning (scripts, strikeout, symbol fonts) to plain text."""

# ruff: noqa: RUF001

from dataclasses import dataclass

from panelwise.sources.material import format_struck_text

SUPERSCRIPTS = dict(
    zip(
        "0123456789+-−–=()abcdefghijklmnoprstuvwxyz′°®™*",
        "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁼⁽⁾ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻ′°®™*",
        strict=True,
    )
)
SUBSCRIPTS = dict(
    zip("0123456789+-−–=()aehijklmnoprstuvx", "₀₁₂₃₄₅₆₇₈₉₊₋₋₋₌₍₎ₐₑₕᵢⱼₖₗₘₙₒₚᵣₛₜᵤᵥₓ", strict=True)
)

# Insert > Symbol stores a symbol font's character at this offset, in the Private Use Area.
PRIVATE_USE_OFFSET = 0xF000
SYMBOL_CHARACTERS = {
    **dict(enumerate(" !∀#∃%&∋()*+,−./0123456789:;<=>?", 0x20)),
    **dict(enumerate("≅ΑΒΧΔΕΦΓΗΙϑΚΛΜΝΟΠΘΡΣΤΥςΩΞΨΖ[∴]⊥_", 0x40)),
    **dict(enumerate("‾αβχδεφγηιϕκλμνοπθρστυϖωξψζ{|}∼", 0x60)),
    **dict(enumerate("€ϒ′≤⁄∞ƒ♣♦♥♠↔←↑→↓°±″≥×∝∂•÷≠≡≈…⏐⎯↵", 0xA0)),
    **dict(enumerate("ℵℑℜ℘⊗⊕∅∩∪⊃⊇⊄⊂⊆∈∉∠∇®©™∏√⋅¬∧∨⇔⇐⇑⇒⇓", 0xC0)),
    **dict(enumerate("◊⟨®©™∑", 0xE0)),
    **dict(enumerate("⟩∫", 0xF1)),
}
# AutoCorrect turns typed arrows and smileys, such as "-->", into Wingdings characters.
WINGDINGS_CHARACTERS = {
    0x20: " ",
    0x4A: "☺",
    0x4C: "☹",
    0x6C: "●",
    0x6E: "■",
    0x9F: "•",
    0xA7: "▪",
    0xA8: "☐",
    0xD8: "➢",
    **dict(enumerate("←→↑↓↖↗↙↘⇐⇒⇑⇓", 0xDF)),
    **dict(enumerate("⇦⇨⇧⇩⇔⇕", 0xEF)),
    **dict(enumerate("✗✓☒☑", 0xFB)),
}
FONT_CHARACTERS = {"symbol": SYMBOL_CHARACTERS, "wingdings": WINGDINGS_CHARACTERS}
PRIVATE_USE_CHARACTERS = {
    typeface: {PRIVATE_USE_OFFSET + code: character for code, character in characters.items()}
    for typeface, characters in FONT_CHARACTERS.items()
}


@dataclass(frozen=True)
class RunFormat:
    is_superscript: bool
    is_subscript: bool
    is_struck: bool

    def format_text(self, text: str) -> str:
        if self.is_superscript:
            text = format_superscript(text)
        elif self.is_subscript:
            text = format_subscript(text)
        return format_struck_text(text) if self.is_struck else text


def format_superscript(text: str) -> str:
    return _format_script(text, SUPERSCRIPTS, "^")


def format_subscript(text: str) -> str:
    return _format_script(text, SUBSCRIPTS, "_")


def _format_script(text: str, script_characters: dict[str, str], operator: str) -> str:
    """Uses `script_characters` if they cover the whole script, else `operator` and parentheses."""
    script = text.strip()
    if all(character in script_characters for character in script):
        return text.translate(str.maketrans(script_characters))
    return text.replace(script, f"{operator}({script})")


def decode_symbol_fonts(text: str, latin_typeface: str, symbol_typeface: str) -> str:
    """A run's `symbol_typeface` draws its private-use characters, `latin_typeface` the others."""
    private_use_typeface = symbol_typeface or latin_typeface or "symbol"
    text = text.translate(FONT_CHARACTERS.get(latin_typeface.lower(), {}))
    return text.translate(PRIVATE_USE_CHARACTERS.get(private_use_typeface.lower(), {}))
