"""Reads a graphic frame, the shape that holds a table, a chart or a SmartArt diagram."""

from pptx.opc.constants import RELATIONSHIP_TYPE
from pptx.opc.package import Part

from panelwise.sources.material import ContentLabel, add_label
from panelwise.sources.ooxml.charts import read_chart
from panelwise.sources.ooxml.elements import (
    Element,
    find_attribute,
    find_element,
    find_elements,
    parse_part,
)
from panelwise.sources.ooxml.package import find_part_by_id, find_part_by_type
from panelwise.sources.ooxml.smartart import read_smartart
from panelwise.sources.ooxml.tables import read_table
from panelwise.sources.ooxml.text import read_text_body

GRAPHIC_PATH = "a:graphic/a:graphicData"


def read_graphic_frame(frame: Element, parent_part: Part) -> str:
    if (table := find_element(frame, f"{GRAPHIC_PATH}/a:tbl")) is not None:
        return add_label(ContentLabel.TABLE, read_table(table))
    if chart_part := _find_chart_part(frame, parent_part):
        return add_label(
            ContentLabel.CHART, _read_chart_part(chart_part) or ContentLabel.UNREADABLE
        )
    if diagram_part := _find_diagram_part(frame, parent_part):
        return add_label(ContentLabel.DIAGRAM, read_smartart(parse_part(diagram_part)))
    # An embedded object, such as a worksheet, is readable only as its preview image.
    return "" if find_elements(frame, ".//a:blip") else ContentLabel.UNREADABLE


def _find_diagram_part(frame: Element, parent_part: Part) -> Part | None:
    return find_part_by_id(parent_part, find_attribute(frame, f"{GRAPHIC_PATH}/dgm:relIds", "r:dm"))


def _find_chart_part(frame: Element, parent_part: Part) -> Part | None:
    return find_part_by_id(parent_part, find_attribute(frame, f"{GRAPHIC_PATH}/{{*}}chart", "r:id"))


def _read_chart_part(chart_part: Part) -> str:
    texts = [read_chart(parse_part(chart_part))]
    # Text boxes drawn on a chart belong to a part of the chart, not to its slide or document.
    if drawing_part := find_part_by_type(chart_part, RELATIONSHIP_TYPE.CHART_USER_SHAPES):
        texts += map(read_text_body, find_elements(parse_part(drawing_part), ".//{*}txBody"))
    return "\n".join(filter(None, texts))
