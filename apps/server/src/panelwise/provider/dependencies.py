from typing import Annotated

from fastapi import Depends, Request

from panelwise.provider.protocol import Provider


async def get_provider(request: Request) -> Provider:
    provider: Provider = request.app.state.provider
    return provider


ProviderDependency = Annotated[Provider, Depends(get_provider)]
