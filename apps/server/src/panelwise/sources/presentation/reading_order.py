"""Orders text by position with a recursive XY-cut. A slide stores its shapes in stacking order."""

import math
from collections.abc import Callable
from dataclasses import dataclass

from pptx.util import Inches

from panelwise.sources.presentation.geometry import Bounds

# A text box has an inset, so boxes that overlap or stand apart by less than this look adjacent.
ADJACENCY_TOLERANCE = Inches(0.1)


@dataclass(frozen=True)
class TextBlock:
    text: str
    bounds: Bounds
    is_title: bool


def join_in_reading_order(blocks: list[TextBlock]) -> str:
    titles = [block for block in blocks if block.is_title]
    others = [block for block in blocks if not block.is_title]
    return "\n".join(block.text for block in [*titles, *_sort_blocks(others)])


def _sort_blocks(blocks: list[TextBlock]) -> list[TextBlock]:
    regions = _split_into_regions(blocks)
    if len(regions) <= 1:
        return sorted(blocks, key=lambda block: (block.bounds.top, block.bounds.left))
    return [block for region in regions for block in _sort_blocks(region)]


def _split_into_regions(blocks: list[TextBlock]) -> list[list[TextBlock]]:
    separated_rows = _split_at_gaps(blocks, _get_vertical_span, ADJACENCY_TOLERANCE)
    if len(separated_rows) > 1:
        return separated_rows
    rows = _split_at_gaps(blocks, _get_vertical_span, -ADJACENCY_TOLERANCE)
    columns = _split_at_gaps(blocks, _get_horizontal_span, -ADJACENCY_TOLERANCE)
    # Two adjacent rows are columns under their headings; more are a table made of text boxes.
    return columns if len(columns) > 1 and len(rows) <= 2 else rows


def _split_at_gaps(
    blocks: list[TextBlock], get_span: Callable[[TextBlock], tuple[float, float]], min_gap: int
) -> list[list[TextBlock]]:
    regions: list[list[TextBlock]] = []
    region_end = -math.inf
    for block in sorted(blocks, key=get_span):
        start, end = get_span(block)
        if start - region_end >= min_gap:
            regions.append([])
        regions[-1].append(block)
        region_end = max(region_end, end)
    return regions


def _get_vertical_span(block: TextBlock) -> tuple[float, float]:
    return block.bounds.top, block.bounds.top + block.bounds.height


def _get_horizontal_span(block: TextBlock) -> tuple[float, float]:
    return block.bounds.left, block.bounds.left + block.bounds.width
