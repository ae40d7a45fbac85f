import re

import pytest

from panelwise.errors import UnreadableFileError
from panelwise.sources.deck.reader import read_deck
from tests.sources.decks import create_picture, read_members, write_members
from tests.support.factories import SOURCE_DIRECTORY

FORCES_DATA = (SOURCE_DIRECTORY / "forces.pptx").read_bytes()
CHART_SLIDE_INDEX = 3


@pytest.fixture
def members():
    return read_members(FORCES_DATA)


def find_chart_name(members):
    return next(name for name in members if name.startswith("ppt/charts/chart"))


def convert_to_strict(xml):
    return re.sub(
        rb"schemas.openxmlformats.org/(drawingml|presentationml|officeDocument)/2006/",
        rb"purl.oclc.org/ooxml/\1/",
        xml,
    )


def test_orders_slides_by_the_presentation_part_not_by_name(members):
    presentation = members["ppt/presentation.xml"]
    slide_ids = re.findall(rb"<p:sldId .*?/>", presentation)
    members["ppt/presentation.xml"] = presentation.replace(
        b"".join(slide_ids), b"".join(reversed(slide_ids))
    )

    assert read_deck(write_members(members)).pages == read_deck(FORCES_DATA).pages[::-1]


def test_reads_strict_ooxml_like_transitional(members):
    strict_members = {name: convert_to_strict(content) for name, content in members.items()}

    assert read_deck(write_members(strict_members)) == read_deck(FORCES_DATA)


def test_reads_a_renamed_slide_show(members):
    content_types = members["[Content_Types].xml"]
    members["[Content_Types].xml"] = content_types.replace(b"presentation.main", b"slideshow.main")

    assert read_deck(write_members(members)) == read_deck(FORCES_DATA)


@pytest.mark.parametrize("prefix", ["docProps/", "ppt/slideLayouts/", "ppt/slideMasters/"])
def test_reads_a_deck_without_its_supporting_parts(members, prefix):
    remaining = {name: content for name, content in members.items() if not name.startswith(prefix)}

    assert read_deck(write_members(remaining)) == read_deck(FORCES_DATA)


def test_keeps_slide_numbers_after_a_missing_slide(members):
    del members["ppt/slides/slide1.xml"]

    assert read_deck(write_members(members)).pages[1:] == read_deck(FORCES_DATA).pages[1:]


def test_reads_a_slide_whose_chart_is_malformed(members):
    members[find_chart_name(members)] = b"<c:chartSpace"

    assert read_deck(write_members(members)).pages[CHART_SLIDE_INDEX].text == "Surface gravity"


def test_refuses_a_malformed_slide_instead_of_dropping_its_text(members):
    members["ppt/slides/slide2.xml"] = members["ppt/slides/slide2.xml"][:-20]

    with pytest.raises(UnreadableFileError, match="malformed"):
        read_deck(write_members(members))


def test_refuses_an_office_document_of_another_kind(members):
    members["ppt/presentation.xml"] = b"<document/>"

    with pytest.raises(UnreadableFileError, match="other than a presentation"):
        read_deck(write_members(members))


def test_refuses_a_slide_with_an_external_entity(members, tmp_path):
    entity_path = tmp_path / "entity.txt"
    entity_path.write_text("External")
    doctype = f'<!DOCTYPE p:sld [<!ENTITY title SYSTEM "{entity_path.as_uri()}">]>'.encode()
    slide = members["ppt/slides/slide2.xml"].replace(b"Units", b"&title;")
    members["ppt/slides/slide2.xml"] = slide.replace(b"<p:sld ", doctype + b"<p:sld ")

    with pytest.raises(UnreadableFileError, match="malformed"):
        read_deck(write_members(members))


def test_reads_a_picture_whose_content_type_is_undeclared(deck):
    deck.add_picture_slide(create_picture())
    members = read_members(deck.build_file())
    members["[Content_Types].xml"] = members["[Content_Types].xml"].replace(b'"png"', b'"gif"')

    assert len(read_deck(write_members(members)).pages[0].pictures) == 1
