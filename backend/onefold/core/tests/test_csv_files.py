from codecs import BOM_UTF8
from decimal import Decimal

import pytest
from asgiref.sync import async_to_sync

from onefold.core.csv_files import build_csv_response, format_cell


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", "\tx", " =1", "＝1"])
def test_formula_gets_a_leading_apostrophe(text):
    assert format_cell(text) == f"'{text}"


def test_negative_amount_stays_a_number():
    assert format_cell(Decimal("-5.00")) == "-5.00"


def test_file_is_utf_8_with_a_byte_order_mark():
    response = build_csv_response("a.csv", ["name"], [["山田"]])
    assert response.getvalue() == BOM_UTF8 + "name\r\n山田\r\n".encode()


def test_response_streams_in_blocks_under_asgi():
    response = build_csv_response("a.csv", ["name"], [["x" * 1000]] * 300)

    async def count_blocks():
        return len([block async for block in response])

    assert async_to_sync(count_blocks)() == 2
