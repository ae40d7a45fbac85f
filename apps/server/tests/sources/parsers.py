"""Parsers for the pool's tests, in a module that a worker process can import."""

import logging
import os
import time
from functools import cache
from pathlib import Path


def get_process_id(_data):
    return os.getpid()


def sleep_for_seconds(data):
    time.sleep(float(data))
    return os.getpid()


def write_process_id_and_block(path):
    Path(path.decode()).write_text(str(os.getpid()))
    time.sleep(600)


def allocate_mebibytes(data):
    return len(bytearray(int(data) * 1024 * 1024))


def raise_with_content(data):
    raise ValueError(data)


def is_logging_enabled(_data):
    return logging.getLogger("pypdf").isEnabledFor(logging.CRITICAL)


def exit_process(_data):
    os._exit(1)


@cache
def load_parser(delay_seconds):
    time.sleep(delay_seconds)
    return len


class SlowLoadingParser:
    """Unpickles as `len`, after a delay the first time in each process, as a slow import does."""

    def __init__(self, delay_seconds):
        self._delay_seconds = delay_seconds

    def __reduce__(self):
        return load_parser, (self._delay_seconds,)
