"""Builds spreadsheet files, and reads them as an import does."""

import io

import openpyxl

from alongside.importing.columns import guess_mapping
from alongside.importing.records import RecordParser
from alongside.importing.spreadsheet import read_spreadsheet


def build_workbook(**rows_by_sheet):
    workbook = openpyxl.Workbook(write_only=True)
    for name, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    stream = io.BytesIO()
    workbook.save(stream)
    return stream.getvalue()


def read_records(content, region="GB"):
    spreadsheet = read_spreadsheet(
        content.encode() if isinstance(content, str) else content, region
    )
    parser = RecordParser(spreadsheet.headers, guess_mapping(spreadsheet.headers), region)
    return [parser.parse_row(row.cells) for row in spreadsheet.rows]


def read_record(content, region="GB"):
    [record] = read_records(content, region)
    return record
