"""Computes automatic list numbers, which a presentation shows and refers to but does not store."""

from string import ascii_lowercase

from panelwise.sources.ooxml.elements import Element, find_attribute, find_integer

ROMAN_UNITS = ("", "i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix")


class ListNumbering:
    """The list counters of one text body."""

    def __init__(self) -> None:
        self._lists_by_level: dict[int, tuple[str, int]] = {}
        self._numbers_by_level: dict[int, int] = {}

    def create_marker(self, paragraph: Element, level: int) -> str:
        """Returns the next paragraph's marker, such as "2. ", or "" if it is not numbered."""
        scheme = find_attribute(paragraph, "a:pPr/a:buAutoNum", "type")
        start_number = find_integer(paragraph, "a:pPr/a:buAutoNum", "startAt", default=1)
        continues_list = self._lists_by_level.get(level) == (scheme, start_number)
        number = self._numbers_by_level[level] + 1 if continues_list else start_number

        self._end_nested_lists(level)
        self._lists_by_level[level] = (scheme, start_number)
        self._numbers_by_level[level] = number
        return f"{format_list_number(number, scheme)}. " if scheme else ""

    def _end_nested_lists(self, parent_level: int) -> None:
        for level in list(self._lists_by_level):
            if level > parent_level:
                del self._lists_by_level[level]


def format_list_number(number: int, scheme: str) -> str:
    """`scheme` is a DrawingML numbering scheme or its prefix, such as "romanUc"."""
    if scheme.startswith("alpha"):
        numeral = ascii_lowercase[(number - 1) % len(ascii_lowercase)]
    elif scheme.startswith("roman") and 0 < number < 40:
        numeral = "x" * (number // 10) + ROMAN_UNITS[number % 10]
    else:
        numeral = str(number)
    return numeral.upper() if "Uc" in scheme else numeral
