"""Keeps query strings, such as `/people?search=Anna`, out of Uvicorn's request logs."""

import logging

# Uvicorn logs WebSocket handshakes to "uvicorn.error".
REQUEST_LOGGER_NAMES = ("uvicorn.access", "uvicorn.error")


def install_query_string_filter() -> None:
    for logger_name in REQUEST_LOGGER_NAMES:
        logging.getLogger(logger_name).addFilter(remove_query_string)


def remove_query_string(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(
            value.partition("?")[0] if isinstance(value, str) else value for value in record.args
        )
    return True
