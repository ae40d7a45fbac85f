"""Writes the data model of a SmartArt diagram as an indented outline."""

from collections import defaultdict
from collections.abc import Iterator

from panelwise.sources.ooxml.elements import Element, find_elements, find_integer
from panelwise.sources.ooxml.text import LEVEL_INDENT, read_single_line


def read_smartart(data_model: Element) -> str:
    unvisited_texts = {
        point.get("modelId", ""): read_single_line(point, "dgm:t")
        for point in find_elements(data_model, "dgm:ptLst/dgm:pt")
    }
    child_ids_by_parent = _group_child_ids(data_model)
    child_ids = set().union(*child_ids_by_parent.values())
    root_ids = [point_id for point_id in unvisited_texts if point_id not in child_ids]

    def iterate_lines(point_ids: list[str], level: int) -> Iterator[str]:
        for point_id in point_ids:
            if point_id not in unvisited_texts:
                continue
            text = unvisited_texts.pop(point_id)
            if text:
                yield LEVEL_INDENT * level + text
            yield from iterate_lines(child_ids_by_parent[point_id], level + 1 if text else level)

    # No root leads to points that form a cycle, so every point follows the roots.
    return "\n".join(iterate_lines([*root_ids, *unvisited_texts], level=0))


def _group_child_ids(data_model: Element) -> defaultdict[str, list[str]]:
    connections = find_elements(data_model, "dgm:cxnLst/dgm:cxn")
    connections.sort(key=lambda connection: find_integer(connection, ".", "srcOrd"))
    child_ids_by_parent: defaultdict[str, list[str]] = defaultdict(list)
    for connection in connections:
        if connection.get("type", "parOf") == "parOf":
            # Transition points hold the labels of the arrows before and after a node.
            child_ids_by_parent[connection.get("srcId", "")].extend(
                connection.get(name, "") for name in ("parTransId", "destId", "sibTransId")
            )
    return child_ids_by_parent
