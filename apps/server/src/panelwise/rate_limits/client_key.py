"""Identifies a client for one day without storing its address."""

import hmac
from datetime import date
from ipaddress import IPv6Address, IPv6Network, ip_address

# One subscriber usually controls a whole /64.
IPV6_PREFIX_LENGTH = 64
UNKNOWN_ADDRESS = "unknown"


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
