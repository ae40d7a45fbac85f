from datetime import date

import pytest
from pptx.chart.data import BubbleChartData, CategoryChartData, XyChartData
from pptx.enum.chart import XL_CHART_TYPE
from pptx.opc.constants import RELATIONSHIP_TYPE
from pptx.util import Inches

from panelwise.sources.ooxml.elements import find_element
from panelwise.sources.ooxml.number_formats import EPOCH_1900, format_chart_value
from tests.sources.presentations import (
    XMLNS,
    add_part,
    append_shapes,
    create_alternatives,
    create_graphic_frame,
    create_paragraph,
    create_text_box,
)

WATERFALL_CHART = f"""
<cx:chartSpace {XMLNS}>
  <cx:chartData><cx:data id="0">
    <cx:strDim type="cat"><cx:f>Sheet1!$A$2:$A$3</cx:f>
      <cx:lvl><cx:pt idx="0">Sales</cx:pt><cx:pt idx="1">Rent</cx:pt></cx:lvl>
    </cx:strDim>
    <cx:numDim type="val"><cx:f>Sheet1!$B$2:$B$3</cx:f>
      <cx:lvl formatCode="General"><cx:pt idx="0">90</cx:pt><cx:pt idx="1">-20</cx:pt></cx:lvl>
    </cx:numDim>
  </cx:data></cx:chartData>
  <cx:chart>
    <cx:title><cx:tx><cx:txData><cx:v>Cash flow</cx:v></cx:txData></cx:tx></cx:title>
    <cx:plotArea><cx:plotAreaRegion><cx:series layoutId="waterfall">
      <cx:tx><cx:txData><cx:f>Sheet1!$B$1</cx:f><cx:v>May</cx:v></cx:txData></cx:tx>
      <cx:dataId val="0"/>
    </cx:series></cx:plotAreaRegion></cx:plotArea>
  </cx:chart>
</cx:chartSpace>
"""


def add_chart(presentation, data, chart_type=XL_CHART_TYPE.COLUMN_CLUSTERED):
    return (
        presentation.add_slide()
        .shapes.add_chart(chart_type, 0, 0, Inches(6), Inches(4), data)
        .chart
    )


def create_category_data(categories=("Oslo", "Rome"), values=(4, 15)):
    data = CategoryChartData()
    data.categories = categories
    data.add_series("Mean", values)
    return data


@pytest.mark.parametrize("type_name", ["AREA", "BAR_STACKED", "DOUGHNUT", "LINE", "PIE", "RADAR"])
def test_pairs_each_category_with_its_value(presentation, type_name):
    add_chart(presentation, create_category_data(), XL_CHART_TYPE[type_name])

    assert presentation.read_lines() == ["[Chart]", "Mean: Oslo = 4; Rome = 15"]


def test_reads_the_chart_and_axis_titles(presentation):
    chart = add_chart(presentation, create_category_data())
    chart.chart_title.text_frame.text = "Climate"
    chart.value_axis.axis_title.text_frame.text = "°C"

    assert presentation.read_lines()[1:3] == ["Climate", "Axis: °C"]


def test_keeps_values_aligned_after_a_missing_point(presentation):
    add_chart(presentation, create_category_data(values=[None, 15]))

    assert presentation.read_lines()[1] == "Mean: Oslo = no value; Rome = 15"


def test_names_each_level_of_a_category(presentation):
    data = create_category_data(categories=[], values=[4, 8, 15])
    for country, cities in {"Norway": ["Oslo", "Bergen"], "Italy": ["Rome"]}.items():
        category = data.add_category(country)
        for city in cities:
            category.add_sub_category(city)
    add_chart(presentation, data)

    assert (
        presentation.read_lines()[1]
        == "Mean: Norway / Oslo = 4; Norway / Bergen = 8; Italy / Rome = 15"
    )


def test_keeps_a_text_category_that_looks_like_a_number(presentation):
    add_chart(presentation, create_category_data(["007"], [4]))

    assert presentation.read_lines()[1] == "Mean: 007 = 4"


@pytest.mark.parametrize(("is_1904_system", "expected"), [("0", "2020-03-01"), ("1", "2024-03-02")])
def test_writes_a_date_category_as_a_date(presentation, is_1904_system, expected):
    chart = add_chart(presentation, create_category_data([date(2020, 3, 1)], [4]))
    find_element(chart.element, "c:date1904").set("val", is_1904_system)

    assert presentation.read_lines()[1] == f"Mean: {expected} = 4"


def test_reads_scatter_points(presentation):
    data = XyChartData()
    series = data.add_series("Trial")
    series.add_data_point(1, 2.5)
    series.add_data_point(3, 7)
    add_chart(presentation, data, XL_CHART_TYPE.XY_SCATTER)

    assert presentation.read_lines()[1] == "Trial: (1, 2.5); (3, 7)"


def test_reads_bubble_sizes(presentation):
    data = BubbleChartData()
    data.add_series("Cities").add_data_point(1, 2, 30)
    add_chart(presentation, data, XL_CHART_TYPE.BUBBLE)

    assert presentation.read_lines()[1] == "Cities: (1, 2, size 30)"


def test_reads_a_typed_data_label(presentation):
    chart = add_chart(presentation, create_category_data())
    chart.series[0].points[1].data_label.text_frame.text = "Record"

    assert presentation.read_lines()[1] == "Mean: Oslo = 4; Rome = 15 (Record)"


def test_reads_a_text_box_drawn_on_the_chart(presentation):
    chart = add_chart(presentation, create_category_data())
    drawing = f"<c:userShapes {XMLNS}><txBody>{create_paragraph('Peak')}</txBody></c:userShapes>"
    add_part(
        chart.part,
        "/ppt/drawings/drawing1.xml",
        drawing.encode(),
        RELATIONSHIP_TYPE.CHART_USER_SHAPES,
    )

    assert presentation.read_lines()[-1] == "Peak"


def test_reads_an_extended_chart_instead_of_its_fallback(presentation):
    slide = presentation.add_slide()
    chart_id = add_part(slide.part, "/ppt/charts/chartEx1.xml", WATERFALL_CHART.encode())
    frame = create_graphic_frame(f'<cx:chart r:id="{chart_id}"/>')
    append_shapes(slide, create_alternatives(frame, create_text_box("Chart not available")))

    assert presentation.read_lines() == ["[Chart]", "Cash flow", "May: Sales = 90; Rent = -20"]


@pytest.mark.parametrize(
    ("value", "format_code", "expected"),
    [
        ("4.4000000000000004", "General", "4.4"),
        ("12", "Standard", "12"),
        ("0.07", "0%", "7%"),
        ("7", '0"%"', "7"),
        ("12", '0 "d";[Red]0', "12"),
        ("43891", "[$-409]mmm\\-yy;@", "2020-03-01"),
        ("43891.5", "m/d/yy h:mm", "2020-03-01 12:00:00"),
        ("0.25", "h:mm", "6:00:00"),
        ("#N/A", "General", "#N/A"),
        ("1e30", "yyyy", "1e30"),
    ],
)
def test_formats_a_value_by_its_format_code(value, format_code, expected):
    assert format_chart_value(value, format_code, EPOCH_1900) == expected
