"""Keeps hidden layers hidden in an excerpt. PDFium copies a page's layers without their state."""

from io import BytesIO

from pypdf import PdfReader, PdfWriter
from pypdf.generic import ArrayObject, DictionaryObject, NameObject, PdfObject
from pypdfium2 import PdfDocument

from panelwise.sources.pdf.objects import resolve_array, resolve_dictionary


def copy_layer_states(document: PdfDocument, excerpt: PdfReader, writer: PdfWriter) -> None:
    """`writer` holds the pages of `excerpt`, which were imported from `document`."""
    objects = (excerpt.get_object(number) for number in excerpt.xref[0])
    layers = [item for item in map(resolve_dictionary, objects) if item.get("/Type") == "/OCG"]
    if not layers:
        return
    hidden_names = _read_hidden_layer_names(document)
    copies = [layer.clone(writer) for layer in layers]
    hidden_copies = [layer for layer in copies if layer.get("/Name") in hidden_names]
    writer.root_object[NameObject("/OCProperties")] = DictionaryObject(
        {
            NameObject("/OCGs"): _list_references(copies),
            NameObject("/D"): DictionaryObject(
                {NameObject("/OFF"): _list_references(hidden_copies)}
            ),
        }
    )


def _read_hidden_layer_names(document: PdfDocument) -> set[object]:
    # Saving repairs the file for pypdf; PDFium has no function that reads layers.
    buffer = BytesIO()
    document.save(buffer)
    properties = resolve_dictionary(PdfReader(buffer).root_object.get("/OCProperties"))
    layers = resolve_array(properties.get("/OCGs"))
    hidden_layers = resolve_array(resolve_dictionary(properties.get("/D")).get("/OFF"))
    # An imported layer is recognizable only by its name, which a visible layer may share.
    visible_layers = [layer for layer in layers if layer not in hidden_layers]
    return _collect_names(hidden_layers) - _collect_names(visible_layers)


def _collect_names(layers: list[PdfObject]) -> set[object]:
    return {resolve_dictionary(layer).get("/Name") for layer in layers}


def _list_references(layers: list[DictionaryObject]) -> ArrayObject:
    return ArrayObject(layer.indirect_reference for layer in layers)
