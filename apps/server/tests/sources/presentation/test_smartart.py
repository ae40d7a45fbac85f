import sys

from tests.sources.presentations import (
    XMLNS,
    add_part,
    append_shapes,
    create_graphic_frame,
    create_paragraph,
    create_text_box,
)


def add_diagram(presentation, texts, children_by_parent):
    """A point's ID is its text; the root point, "document", has no text."""
    points = "".join(
        f'<dgm:pt modelId="{text}"><dgm:t>{create_paragraph(text)}</dgm:t></dgm:pt>'
        for text in texts
    )
    connections = sorted(
        f'<dgm:cxn srcId="{parent}" destId="{child}" srcOrd="{index}"/>'
        for parent, children in children_by_parent.items()
        for index, child in enumerate(children)
    )
    data_model = (
        f'<dgm:dataModel {XMLNS}><dgm:ptLst><dgm:pt modelId="document" type="doc"/>{points}'
        f"</dgm:ptLst><dgm:cxnLst>{''.join(connections)}</dgm:cxnLst></dgm:dataModel>"
    )
    slide = presentation.add_slide()
    diagram_id = add_part(slide.part, "/ppt/diagrams/data1.xml", data_model.encode())
    append_shapes(slide, create_graphic_frame(f'<dgm:relIds r:dm="{diagram_id}"/>'))


def test_lists_nodes_in_the_order_shown(presentation):
    add_diagram(presentation, ["Larva", "Adult", "Egg"], {"document": ["Egg", "Larva", "Adult"]})

    assert presentation.read_lines() == ["[Diagram]", "Egg", "Larva", "Adult"]


def test_indents_a_node_under_its_parent(presentation):
    add_diagram(
        presentation, ["Fish", "Birds", "Cod"], {"document": ["Fish", "Birds"], "Fish": ["Cod"]}
    )

    assert presentation.read_lines() == ["[Diagram]", "Fish", "  Cod", "Birds"]


def test_lists_each_node_of_a_cycle_once(presentation):
    add_diagram(presentation, ["Hen", "Egg"], {"Hen": ["Egg"], "Egg": ["Hen"]})

    assert presentation.read_lines() == ["[Diagram]", "Hen", "  Egg"]


def test_a_diagram_past_the_recursion_limit_fails_only_its_slide(presentation):
    depth = sys.getrecursionlimit()
    add_diagram(presentation, range(depth), {index: [index + 1] for index in range(depth)})
    presentation.add_slide(create_text_box("Mass"))

    assert [page.text for page in presentation.read_pages()] == ["[Unreadable content]", "Mass"]
