import pytest

from pinward.importers.csv_tables import parse_number, read_table
from pinward.importers.errors import ImportFileError

COLUMNS = {"name": ["name", "업소명"], "holes": ["holes", "홀수"]}
CLEAN = "업소명,홀수\n솔밭 컨트리클럽,18\n달빛 골프장,9\n"
EXPECTED = [{"name": "솔밭 컨트리클럽", "holes": "18"}, {"name": "달빛 골프장", "holes": "9"}]
VARIANTS = {
    "clean": CLEAN.encode(),
    "byte-order-mark": CLEAN.encode("utf-8-sig"),
    "cp949": CLEAN.encode("cp949"),
    "utf-16-tabs": CLEAN.replace(",", "\t").encode("utf-16"),
    "utf-16-without-mark": CLEAN.encode("utf-16-le"),
    "separator-line": f"sep=;\r\n{CLEAN.replace(',', ';')}".encode(),
    "semicolons": CLEAN.replace(",", ";").encode(),
    "crlf": CLEAN.replace("\n", "\r\n").encode(),
    "title-rows": f"전국 골프장 현황, 2026년, 1월\n,\n{CLEAN}".encode(),
    "empty-rows": CLEAN.replace("\n", "\n\n,\n").encode(),
    "padded-cells": CLEAN.replace(",", " \u00a0,  ").encode(),
    "unit-in-header": CLEAN.replace("홀수", "홀수(홀) ").encode(),
    "repeated-header": CLEAN.replace("18\n", "18\n업소명,홀수\n").encode(),
}


def read_rows(content):
    return read_table(content, COLUMNS, ["name"], ["cp949"])


@pytest.mark.parametrize("content", VARIANTS.values(), ids=VARIANTS)
def test_spreadsheet_variant_gives_the_rows_of_the_clean_file(content):
    assert [row.values for row in read_rows(content)] == EXPECTED


def test_rows_have_the_numbers_that_a_spreadsheet_shows():
    rows = read_rows(b'Title\nname\n"two\nlines"\n\nlast\n')

    assert [row.number for row in rows] == [3, 5]


@pytest.mark.parametrize(
    ("content", "message"),
    [
        (b"title,holes\nAlder,18\n", "No name column: .* row 1 has title, holes"),
        (b"name,holes\nAlder, North,18\n", "Row 2 has more cells"),
        (b'name,holes\n"Alder,18\nBirch,9\n', "Row 2 has an unbalanced quote"),
        (b"PK\x03\x04", "Save the sheet as CSV"),
        (b"%PDF-1.4\n", "PDF"),
        (b"name\n\xff\xff\n", "not text in any of UTF-8, UTF-16, CP949"),
        (b"\n , \n", "empty|No name column"),
    ],
)
def test_unreadable_table_is_refused_with_the_cause(content, message):
    with pytest.raises(ImportFileError, match=message):
        read_rows(content)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("37.25", 37.25),
        ("37,25", 37.25),
        ("207,718.5", 207718.5),
        ("207.718,5", 207718.5),
        ("207 718,5", 207718.5),
        ("−33.9", -33.9),
        ("nan", None),
        ("37N", None),
    ],
)
def test_number_is_parsed_in_the_usual_spellings(text, expected):
    assert parse_number(text) == expected
