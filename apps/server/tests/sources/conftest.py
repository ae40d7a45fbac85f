import pytest

from tests.sources.presentations import PresentationBuilder


@pytest.fixture
def presentation():
    return PresentationBuilder()
