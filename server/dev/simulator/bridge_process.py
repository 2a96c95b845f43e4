"""Runs the real `relaywatch-bridge` command, for tests and benchmarks."""

import json
import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from pathlib import Path

BRIDGE_EXECUTABLE = Path(sys.executable).with_name("relaywatch-bridge")


def write_bridge_config(directory: Path, **sections: Mapping[str, object]) -> Path:
    """Write bridge.toml. The JSON form of each value that the bridge accepts is valid TOML."""
    lines = []
    for name, settings in sections.items():
        lines += [f"[{name}]", *(f"{key} = {json.dumps(value)}" for key, value in settings.items())]
    config_path = directory / "bridge.toml"
    config_path.write_text("\n".join(lines))
    return config_path


@contextmanager
def run_bridge_process(config_path: Path, executable: Path = BRIDGE_EXECUTABLE) -> Iterator[subprocess.Popen[bytes]]:
    """The bridge logs to bridge.log, beside `config_path`."""
    with (
        config_path.with_name("bridge.log").open("ab") as log_file,
        subprocess.Popen([executable, "run", "--config", config_path], stderr=log_file) as process,
    ):
        try:
            yield process
        finally:
            process.kill()
