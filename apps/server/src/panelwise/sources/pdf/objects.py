"""Follows pypdf's references. A value that is missing or has another type reads as empty."""

from pypdf.generic import ArrayObject, DictionaryObject, PdfObject


def resolve_dictionary(value: PdfObject | None) -> DictionaryObject:
    resolved = None if value is None else value.get_object()
    return resolved if isinstance(resolved, DictionaryObject) else DictionaryObject()


def resolve_array(value: PdfObject | None) -> ArrayObject:
    resolved = None if value is None else value.get_object()
    return resolved if isinstance(resolved, ArrayObject) else ArrayObject()
