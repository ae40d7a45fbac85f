from panelwise.errors import UnreadableFileError
from panelwise.sources.material import SourceMaterial, SourcePage
from panelwise.sources.schemas import FileSource, Source


async def read_source(source: Source) -> SourceMaterial:
    if isinstance(source, FileSource):
        raise UnreadableFileError(f"mime_type={source.mime_type} has no reader")
    return SourceMaterial(kind=source.type, pages=(SourcePage(source.text),))
