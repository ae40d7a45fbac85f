"""Removes what a document stores but does not show: deletions, field codes and hidden content."""

from panelwise.sources.document.styles import StyleSheet, get_style_id
from panelwise.sources.ooxml.elements import (
    Element,
    find_attribute,
    find_elements,
    get_local_name,
    is_toggle_on,
    remove_elements,
)
from panelwise.sources.ooxml.image_views import read_vml_style


def remove_invisible_content(root: Element, styles: StyleSheet) -> None:
    _accept_revisions(root)
    remove_elements(_list_field_code_texts(root))
    remove_elements([run for run in root.iter("{*}r") if _is_hidden_run(run, styles)])
    remove_elements(list(filter(_is_hidden_shape, find_elements(root, ".//v:*[@style]"))))


def _accept_revisions(root: Element) -> None:
    deletions = list(root.iter("{*}del", "{*}moveFrom"))
    joined_paragraphs = list(filter(_has_deleted_mark, find_elements(root, ".//w:p")))
    remove_elements(find_elements(root, ".//w:trPr/w:del/../.."))
    remove_elements(find_elements(root, ".//w:tcPr/w:cellDel/../.."))
    for owner in find_elements(root, ".//m:ctrlPr/w:del/../.."):
        # The mark in a math structure's properties deletes the structure, such as a fraction bar.
        if get_local_name(owner).endswith("Pr"):
            remove_elements(find_elements(owner, ".."))
    remove_elements([*deletions, *find_elements(root, ".//w:pPrChange")])
    for paragraph in joined_paragraphs:
        _join_with_next_paragraph(paragraph)


def _has_deleted_mark(paragraph: Element) -> bool:
    marks = find_elements(paragraph, "w:pPr/w:rPr/*")
    return any(get_local_name(mark) in ("del", "moveFrom") for mark in marks)


def _join_with_next_paragraph(paragraph: Element) -> None:
    following = next(paragraph.itersiblings("{*}p", "{*}tbl", "{*}sdt"), None)
    if following is not None and get_local_name(following) == "p":
        following[:0] = [child for child in paragraph if get_local_name(child) != "pPr"]
        remove_elements([paragraph])


def _list_field_code_texts(root: Element) -> list[Element]:
    """Lists the text inside field codes, which is the result of the fields nested in them."""
    code_texts: list[Element] = []
    # The text in each open field's code, or None once its result has begun.
    open_fields: list[list[Element] | None] = []
    for element in root.iter("{*}fldChar", "{*}t"):
        field_mark = find_attribute(element, ".", "w:fldCharType")
        if field_mark == "begin":
            open_fields.append([])
        elif field_mark and open_fields:
            code_texts += open_fields.pop() or []
            if field_mark == "separate":
                open_fields.append(None)
        elif open_codes := [texts for texts in open_fields if texts is not None]:
            open_codes[-1].append(element)
    return code_texts


def _is_hidden_run(run: Element, styles: StyleSheet) -> bool:
    paragraph = next(run.iterancestors("{*}p"), run)
    return is_toggle_on(styles.get_run_properties(run, get_style_id(paragraph)).get("vanish"))


def _is_hidden_shape(shape: Element) -> bool:
    return read_vml_style(shape).get("visibility") == "hidden"
