"""Reads a CSV table as spreadsheets save it: any usual encoding and delimiter, with title rows,
empty rows and padded cells."""

import csv
import io
import re
import unicodedata
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from itertools import islice

from pinward.importers.encodings import decode_text
from pinward.importers.errors import ImportFileError
from pinward.importers.limits import check_file_size, check_row_count

DELIMITERS = ",;\t|"
MAX_TITLE_ROW_COUNT = 30

_BINARY_DOCUMENT_SIGNATURES = (b"PK\x03\x04", b"\xd0\xcf\x11\xe0", b"\x1f\x8b", b"%PDF")
_EMPTY_CELLS = {"-", "–", "—", "n/a", "#n/a", "na", "null", "none", "nan"}
_INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\u200b\u2060\ufeff]")
_EXCEL_TEXT = re.compile(r'="(.*)"')
_GROUPED_NUMBER = re.compile(r"[+-]?\d{1,3}(,\d{3})+\.\d*|[+-]?\d{1,3}(,\d{3}){2,}")
_EUROPEAN_GROUPED_NUMBER = re.compile(r"[+-]?\d{1,3}(\.\d{3})+,\d*")
_PLAIN_NUMBER = re.compile(r"[+-]?(\d+\.?\d*|\.\d+)([eE][+-]?\d{1,2})?")

# The accepted header names of each field, in order of preference.
ColumnNames = Mapping[str, Sequence[str]]


@dataclass(frozen=True)
class TableRow:
    # The 1-based row number that a spreadsheet shows.
    number: int
    # The first non-empty cell of each field's columns, or "".
    values: dict[str, str]
    cells: tuple[str, ...]


def read_table(
    content: bytes,
    column_names: ColumnNames,
    required: Sequence[str],
    legacy_encodings: Sequence[str],
) -> list[TableRow]:
    """Return the non-empty rows below the header, which must have the `required` fields."""
    check_file_size(len(content))
    if content.startswith(_BINARY_DOCUMENT_SIGNATURES):
        raise ImportFileError("The file is a workbook, an archive or a PDF. Save the sheet as CSV.")
    text = decode_text(content, legacy_encodings)
    delimiter, header_number, header = _find_header(text, column_names)
    columns = _map_columns(header, column_names)
    for field in required:
        if not columns[field]:
            raise ImportFileError(
                f"No {field} column: expected one of {', '.join(column_names[field])}; "
                f"row {header_number} has {', '.join(filter(None, header))[:300]}."
            )

    rows = []
    for number, cells in islice(_read_rows(text, delimiter, strict=True), header_number, None):
        if any(cells[len(header) :]):
            raise ImportFileError(
                f"Row {number} has more cells than the header. "
                f"Put quotes around values that contain {delimiter!r}."
            )
        if any(cells) and cells != header:
            cells += [""] * (len(header) - len(cells))
            values = {field: _pick_value(cells, indexes) for field, indexes in columns.items()}
            rows.append(TableRow(number, values, tuple(cells)))
            check_row_count(len(rows))
    return rows


def parse_number(text: str) -> float | None:
    """Parse `1234.5`, `1,234.5`, `1.234,5` or `1234,5`; None for other text.

    A single comma is a decimal separator, as in coordinates.
    """
    text = re.sub(r"[\s'’°]", "", unicodedata.normalize("NFKC", text)).replace("−", "-")
    if _GROUPED_NUMBER.fullmatch(text):
        text = text.replace(",", "")
    elif _EUROPEAN_GROUPED_NUMBER.fullmatch(text):
        text = text.replace(".", "")
    text = text.replace(",", ".")
    return float(text) if _PLAIN_NUMBER.fullmatch(text) else None


def _read_rows(text: str, delimiter: str, strict: bool) -> Iterator[tuple[int, list[str]]]:
    # Strict mode reports an unclosed quote, but it would also refuse padding after a closed one.
    text = re.sub(rf'" +(?=[{delimiter}\r\n]|$)', '"', text) if strict else text
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=strict
    )
    number = 0
    try:
        for number, cells in enumerate(reader, start=1):
            yield number, [_clean_cell(cell) for cell in cells]
    except csv.Error as error:
        raise ImportFileError(f"Row {number + 1} has an unbalanced quote ({error}).") from error


def _clean_cell(cell: str) -> str:
    cell = " ".join(_INVISIBLE_CHARACTERS.sub("", cell).split())
    return match[1] if (match := _EXCEL_TEXT.fullmatch(cell)) else cell


def _find_header(text: str, column_names: ColumnNames) -> tuple[str, int, list[str]]:
    """Return the delimiter, row number and cells of the first row that names the most fields."""
    head = text[: csv.field_size_limit()]
    candidates = [
        (delimiter, number, cells)
        for delimiter in DELIMITERS
        for number, cells in islice(_read_rows(head, delimiter, False), MAX_TITLE_ROW_COUNT + 1)
        if any(cells)
    ]
    if not candidates:
        raise ImportFileError("The file is empty.")

    def score_header(candidate: tuple[str, int, list[str]]) -> tuple[int, int]:
        cells = candidate[2]
        return sum(map(bool, _map_columns(cells, column_names).values())), sum(map(bool, cells))

    return max(candidates, key=score_header)


def _normalise_header(text: str) -> str:
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKC", text).casefold())


def _map_columns(header: list[str], column_names: ColumnNames) -> dict[str, list[int]]:
    """Match header cells whole, or without a unit in brackets: `Latitude (deg)`."""
    spellings = [
        {_normalise_header(cell), _normalise_header(re.split(r"[(\[（]", cell)[0])}
        for cell in header
    ]
    return {
        field: [
            index
            for name in map(_normalise_header, names)
            for index, cell_spellings in enumerate(spellings)
            if name and name in cell_spellings
        ]
        for field, names in column_names.items()
    }


def _pick_value(cells: list[str], indexes: list[int]) -> str:
    values = (cells[index] for index in indexes)
    return next((value for value in values if value and value.casefold() not in _EMPTY_CELLS), "")
