"""Input limits. A file's size is checked before any of it is decoded."""

from pathlib import Path

from pinward.importers.errors import ImportFileError

MEGABYTE = 1_000_000
MAX_FILE_BYTES = 50 * MEGABYTE
MAX_ROW_COUNT = 100_000
MAX_HOLE_COUNT = 1_000
# The local metric plane is accurate to about 1% over this distance.
MAX_MAP_EXTENT_M = 150_000


def check_file_size(byte_count: int) -> None:
    if byte_count == 0:
        raise ImportFileError("The file is empty.")
    if byte_count > MAX_FILE_BYTES:
        raise ImportFileError(
            f"The file has {byte_count:,} bytes; the limit is {MAX_FILE_BYTES // MEGABYTE} MB."
        )


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise ImportFileError(f"The file has more than {MAX_ROW_COUNT:,} rows. Split it.")


def read_limited_file(path: Path) -> bytes:
    check_file_size(path.stat().st_size)
    return path.read_bytes()
