"""Simulated modules that run the real device client over real TCP."""

from dev.simulator.device_simulator import DeviceSimulator
from dev.simulator.faults import CommandBehavior, LinkState
from dev.simulator.hardware import Transition
from dev.simulator.runner import SimulatorRunner
from dev.simulator.wired_bus import WiredBus

__all__ = ["CommandBehavior", "DeviceSimulator", "LinkState", "SimulatorRunner", "Transition", "WiredBus"]
