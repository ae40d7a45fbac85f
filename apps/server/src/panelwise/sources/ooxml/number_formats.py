"""Formats a chart's stored numbers where the number format changes their meaning."""

import re
from datetime import UTC, datetime, timedelta

# Day 0 of Excel's two date systems.
EPOCH_1900 = datetime(1899, 12, 30, tzinfo=UTC)
EPOCH_1904 = datetime(1904, 1, 1, tzinfo=UTC)
SECONDS_PER_DAY = 86_400

# Quoted text, [colors and locales], and escaped or padding characters.
LITERAL_PATTERN = re.compile(r'"[^"]*"|\[[^\]]*\]|[\\_*].')
DATE_TOKEN_PATTERN = re.compile(r"\b(d+|mmm+)\b|yy")


def format_chart_value(value: str, format_code: str, epoch: datetime) -> str:
    """Returns an ISO date, a time, a percentage or a plain number. Text stays unchanged."""
    try:
        return _format_number(float(value), LITERAL_PATTERN.sub(" ", format_code).lower(), epoch)
    except (ValueError, OverflowError):
        return value


def _format_number(number: float, format_tokens: str, epoch: datetime) -> str:
    if DATE_TOKEN_PATTERN.search(format_tokens):
        timestamp = epoch + timedelta(seconds=round(number * SECONDS_PER_DAY))
        return f"{timestamp:%Y-%m-%d %H:%M:%S}".removesuffix(" 00:00:00")
    if ":" in format_tokens:
        return str(timedelta(seconds=round(number * SECONDS_PER_DAY, 3)))
    # Excel stores 17 digits, such as 4.4000000000000004, and shows 15.
    return f"{number * 100:.15g}%" if "%" in format_tokens else f"{number:.15g}"
