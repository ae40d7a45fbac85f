import re

import pytest

from panelwise.errors import UnreadableFileError
from panelwise.sources.material import SourcePage
from panelwise.sources.presentation.reader import read_presentation
from tests.sources.presentations import create_image, read_members, write_members
from tests.support.factories import SOURCE_DIRECTORY

FORCES_DATA = (SOURCE_DIRECTORY / "forces.pptx").read_bytes()
CHART_SLIDE_INDEX = 3
UNREADABLE_PAGE = SourcePage("[Unreadable content]")


@pytest.fixture
def members():
    return read_members(FORCES_DATA)


def read_pages(members):
    return read_presentation(write_members(members)).pages


def truncate_members(members, prefix):
    for name, content in members.items():
        if name.startswith(prefix):
            members[name] = content[:-20]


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

    assert read_pages(members) == read_presentation(FORCES_DATA).pages[::-1]


def test_reads_strict_ooxml_like_transitional(members):
    strict_members = {name: convert_to_strict(content) for name, content in members.items()}

    assert read_presentation(write_members(strict_members)) == read_presentation(FORCES_DATA)


def test_reads_a_renamed_slide_show(members):
    content_types = members["[Content_Types].xml"]
    members["[Content_Types].xml"] = content_types.replace(b"presentation.main", b"slideshow.main")

    assert read_presentation(write_members(members)) == read_presentation(FORCES_DATA)


@pytest.mark.parametrize("prefix", ["docProps/", "ppt/slideLayouts/", "ppt/slideMasters/"])
def test_reads_a_presentation_without_its_supporting_parts(members, prefix):
    remaining = {name: content for name, content in members.items() if not name.startswith(prefix)}

    assert read_presentation(write_members(remaining)) == read_presentation(FORCES_DATA)


def test_a_missing_slide_is_the_only_unreadable_one(members):
    del members["ppt/slides/slide1.xml"]

    assert read_pages(members) == (UNREADABLE_PAGE, *read_presentation(FORCES_DATA).pages[1:])


def test_a_malformed_slide_is_the_only_unreadable_one(members):
    truncate_members(members, "ppt/slides/slide1.xml")

    assert read_pages(members) == (UNREADABLE_PAGE, *read_presentation(FORCES_DATA).pages[1:])


@pytest.mark.parametrize("prefix", ["ppt/charts/chart", "ppt/slides/_rels/slide4"])
def test_labels_a_chart_whose_part_or_relationship_is_malformed(members, prefix):
    truncate_members(members, prefix)

    assert read_pages(members)[CHART_SLIDE_INDEX].text == "Surface gravity\n[Unreadable content]"


def test_labels_malformed_speaker_notes(members):
    truncate_members(members, "ppt/notesSlides/")

    assert read_pages(members)[0].text.endswith(
        "acceleration\n[Speaker notes]\n[Unreadable content]"
    )


@pytest.mark.parametrize("prefix", ["ppt/slides/", "ppt/_rels/"])
def test_refuses_a_presentation_without_a_readable_slide(members, prefix):
    truncate_members(members, prefix)

    with pytest.raises(UnreadableFileError, match="page_count=6"):
        read_pages(members)


def test_refuses_an_office_document_of_another_kind(members):
    members["ppt/presentation.xml"] = b"<document/>"

    with pytest.raises(UnreadableFileError, match="other than a presentation"):
        read_presentation(write_members(members))


def test_does_not_resolve_an_external_entity(members, tmp_path):
    entity_path = tmp_path / "entity.txt"
    entity_path.write_text("External")
    doctype = f'<!DOCTYPE p:sld [<!ENTITY title SYSTEM "{entity_path.as_uri()}">]>'.encode()
    slide = members["ppt/slides/slide2.xml"].replace(b"Units", b"&title;")
    members["ppt/slides/slide2.xml"] = slide.replace(b"<p:sld ", doctype + b"<p:sld ")

    assert read_pages(members)[1] == UNREADABLE_PAGE


def test_reads_an_image_whose_content_type_is_undeclared(presentation):
    presentation.add_image_slide(create_image())
    members = read_members(presentation.build_file())
    members["[Content_Types].xml"] = members["[Content_Types].xml"].replace(b'"png"', b'"gif"')

    assert len(read_pages(members)[0].images) == 1
