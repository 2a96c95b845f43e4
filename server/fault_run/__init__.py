"""Injects faults into a whole server on loopback, and checks the four guarantees."""
