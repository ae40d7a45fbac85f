"""Finds the complete values of a JSON document while it arrives, without reparsing its prefix."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from panelwise.errors import BadOutputError

TOKEN_PATTERN = re.compile(r'"(?:[^"\\]++|\\.)*+(?P<closing_quote>")?|[{}\[\],]')

JsonPath = tuple[str | int | None, ...]


@dataclass
class OpenContainer:
    start_index: int
    # An array's current index, or an object's current key, which is None until it is read.
    key: str | int | None


class JsonScanner:
    """Follows only the nesting. The caller parses, and so validates, the values that it needs."""

    def __init__(self) -> None:
        self._text = ""
        self._scan_index = 0
        self._containers: list[OpenContainer] = []

    def scan_delta(self, delta: str) -> Iterator[tuple[JsonPath, str]]:
        """Yields the path and JSON text of each string, array and object that `delta` completes."""
        self._text += delta
        for token in TOKEN_PATTERN.finditer(self._text, self._scan_index):
            if token[0].startswith('"') and not token["closing_quote"]:
                return
            self._scan_index = token.end()
            if json_text := self._consume_token(token):
                yield tuple(container.key for container in self._containers), json_text

    def _consume_token(self, token: re.Match[str]) -> str | None:
        """Returns the JSON text of the value that `token` completes, if any."""
        if token[0] in {"{", "["}:
            self._containers.append(OpenContainer(token.start(), 0 if token[0] == "[" else None))
            return None
        if not self._containers:
            raise BadOutputError(f"the reply is not a JSON object at index={token.start()}")

        container = self._containers[-1]
        if token[0] in {"}", "]"}:
            self._containers.pop()
            return self._text[container.start_index : token.end()]
        if token[0] == ",":
            container.key = container.key + 1 if isinstance(container.key, int) else None
            return None
        if container.key is None:
            container.key = token[0].strip('"')
            return None
        return token[0]
