import pytest

from tests.alarms.helpers import InputSource


@pytest.fixture
def source(device, owner, now):
    return InputSource(device, owner, now)
