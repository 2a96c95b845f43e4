import logging
import signal
import subprocess
import sys
from pathlib import Path

import click

from fault_run.faults import SHORT_FAULTS
from fault_run.mutations import MUTATIONS, create_mutated_copy
from fault_run.run import run_faults


@click.command(context_settings={"show_default": True})
@click.option("--faults", "fault_count", type=click.IntRange(1, 1000), default=len(SHORT_FAULTS))
@click.option("--devices", "device_count", type=click.IntRange(1, 500), default=20)
@click.option("--seed", type=int, default=1, help="Decides the faults' order and duration, and the workload.")
@click.option("--mutation", type=click.Choice(list(MUTATIONS)), help="Remove a guarantee from a copy of the source.")
@click.option(
    "--log-directory",
    type=click.Path(exists=True, file_okay=False, resolve_path=True, path_type=Path),
    help="Keep the logs of the server's processes here.",
)
def main(fault_count: int, device_count: int, seed: int, mutation: str | None, log_directory: Path | None) -> None:
    """Inject faults into a scratch server, and exit with 1 if a guarantee is violated."""
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    if mutation:
        options = [f"--faults={fault_count}", f"--devices={device_count}", f"--seed={seed}"]
        sys.exit(run_mutated_copy(mutation, options + ([f"--log-directory={log_directory}"] if log_directory else [])))
    # The simulators and the socket clients log each lost connection.
    logging.disable(logging.ERROR)
    sys.exit(0 if run_faults(fault_count, device_count, seed, log_directory) else 1)


def run_mutated_copy(mutation: str, options: list[str]) -> int:
    with (
        create_mutated_copy(MUTATIONS[mutation]) as directory,
        subprocess.Popen([sys.executable, "-m", "fault_run", *options], cwd=directory, process_group=0) as process,
    ):
        try:
            return process.wait()
        except KeyboardInterrupt:
            process.terminate()
            return process.wait()


if __name__ == "__main__":
    main()
