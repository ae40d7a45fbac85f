"""Identifies a client for one day without storing its address."""

import hmac
from datetime import date
from ipaddress import IPv6Address, IPv6Network, ip_address

from starlette.requests import HTTPConnection

from panelwise.errors import InvalidRequestError

# One subscriber usually controls a whole /64.
IPV6_PREFIX_LENGTH = 64
LOOPBACK_ADDRESS = "127.0.0.1"
UNKNOWN_ADDRESS = "unknown"


def get_client_address(connection: HTTPConnection, *, has_trusted_proxy: bool) -> str:
    if connection.client is None:
        return UNKNOWN_ADDRESS
    host, port = connection.client
    if has_trusted_proxy:
        return host
    # Even with FORWARDED_ALLOW_IPS unset, uvicorn replaces a loopback peer with the address in
    # its X-Forwarded-For. The port is then 0, which no real peer has, unless the header gives one.
    if port == 0:
        return LOOPBACK_ADDRESS
    forwarded_for = ",".join(connection.headers.getlist("x-forwarded-for"))
    if f"{host}:" in forwarded_for or f"[{host}]:" in forwarded_for:
        raise InvalidRequestError("X-Forwarded-For has a port, but FORWARDED_ALLOW_IPS is unset")
    return host


def normalize_address(host: str) -> str:
    try:
        address = ip_address(host)
    except ValueError:
        return UNKNOWN_ADDRESS
    if isinstance(address, IPv6Address):
        network = IPv6Network((address.packed, IPV6_PREFIX_LENGTH), strict=False)
        return str(address.ipv4_mapped or network)
    return str(address)


def derive_client_key(host: str, day: date, secret: str) -> str:
    message = f"{day.isoformat()} {normalize_address(host)}"
    return hmac.digest(secret.encode(), message.encode(), "sha256").hex()
