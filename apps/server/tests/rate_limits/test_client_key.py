from datetime import date

import pytest

from panelwise.rate_limits.client_key import derive_client_key


def derive_key(host="203.0.113.7", day=date(2030, 1, 1), secret="secret"):
    return derive_client_key(host, day, secret)


@pytest.mark.parametrize(
    ("host", "other_host"),
    [
        ("2001:db8:0:1::1", "2001:db8:0:1:ffff::2"),
        ("203.0.113.7", "::ffff:203.0.113.7"),
        ("not-an-address", "another-name"),
    ],
)
def test_addresses_of_one_client_share_a_key(host, other_host):
    assert derive_key(host) == derive_key(other_host)


@pytest.mark.parametrize(
    ("host", "other_host"),
    [
        ("203.0.113.7", "203.0.113.8"),
        ("2001:db8:0:1::1", "2001:db8:0:2::1"),
        ("::ffff:203.0.113.7", "::ffff:203.0.113.8"),
    ],
)
def test_different_clients_have_different_keys(host, other_host):
    assert derive_key(host) != derive_key(other_host)


def test_the_key_changes_each_day():
    assert derive_key(day=date(2030, 1, 1)) != derive_key(day=date(2030, 1, 2))


def test_the_key_depends_on_the_secret():
    assert derive_key(secret="first") != derive_key(secret="second")
