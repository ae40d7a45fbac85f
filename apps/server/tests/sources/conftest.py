import pytest

from tests.sources.decks import DeckBuilder


@pytest.fixture
def deck():
    return DeckBuilder()
