"""The device client for Modbus modules."""
