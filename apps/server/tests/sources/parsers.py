"""Parsers for the pool's tests, in a module that a worker process can import."""

import logging
import os
import signal
import time
import uuid
from contextlib import suppress


def get_process_id(_data):
    return os.getpid()


def create_unique_id(_data):
    return uuid.uuid4()


def sleep_for_seconds(data):
    time.sleep(float(data))
    return os.getpid()


def compute_and_ignore_errors(_data):
    while True:
        with suppress(Exception):
            sum(range(100_000))


def allocate_mebibytes(data):
    return len(bytearray(int(data) * 1024 * 1024))


def fill_memory_with_garbage(_data):
    reference_cycle = []
    reference_cycle.append(reference_cycle)
    with suppress(MemoryError):
        for _ in range(100):
            reference_cycle.append(bytes(4 * 1024 * 1024))
    reference_cycle.pop()


def raise_with_content(data):
    raise ValueError(data)


def is_logging_enabled(_data):
    return logging.getLogger("pypdf").isEnabledFor(logging.CRITICAL)


def kill_process(_data):
    os.kill(os.getpid(), signal.SIGKILL)
