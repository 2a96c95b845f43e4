import subprocess
import sys

from dev.local_stack import SERVER_DIRECTORY


def test_checker_imports_no_product_code():
    script = "import sys, fault_run.checker; print(*sys.modules)"

    module_names = subprocess.check_output([sys.executable, "-c", script], cwd=SERVER_DIRECTORY, text=True).split()

    assert {"relaywatch", "dev", "benchmarks"}.isdisjoint(module_names)
