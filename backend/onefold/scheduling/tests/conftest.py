import pytest

from onefold.scheduling.tests.factories import BookingPageFactory


@pytest.fixture(autouse=True)
def fix_time(time_machine):
    """Friday, 1 August 2031. The tests book on the following Monday."""
    time_machine.move_to("2031-08-01T08:00Z", tick=False)


@pytest.fixture
def page(owner):
    return BookingPageFactory(buffer_min=15)
