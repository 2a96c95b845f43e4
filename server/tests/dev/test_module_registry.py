import pytest

from dev.module_registry import SwitchableWiredBus


@pytest.mark.parametrize(("unplugged_serial", "expected_inputs"), [("SENDER", []), ("RECEIVER", []), ("OTHER", [5])])
def test_inputs_cross_the_bus_only_while_both_ends_are_wired(unplugged_serial, expected_inputs):
    bus = SwitchableWiredBus()
    bus.set_wired(unplugged_serial, False)
    received_inputs = []

    with bus.attach_device("RECEIVER", lambda _, inputs: received_inputs.append(inputs)):
        bus.send_inputs("SENDER", "RECEIVER", 5)

    assert received_inputs == expected_inputs
