import subprocess
import sys

import psutil

from dev.child_process import has_exited
from dev.local_stack import SERVER_DIRECTORY
from dev.waiting import wait_until

PARENT_SCRIPT = """
import os, pathlib, sys, time
from dev.child_process import ChildProcess
child = ChildProcess("sleep 600", os.environ, pathlib.Path(sys.argv[1]))
print(child.pid, flush=True)
time.sleep(600)
"""


def test_child_exits_when_its_parent_is_killed(tmp_path):
    command = [sys.executable, "-c", PARENT_SCRIPT, tmp_path / "child.log"]
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, stdout=subprocess.PIPE) as parent:
        child = psutil.Process(int(parent.stdout.readline()))
        was_running = not has_exited(child)
        parent.kill()

    assert was_running
    assert wait_until(lambda: has_exited(child))
