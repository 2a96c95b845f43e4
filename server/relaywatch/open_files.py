import resource

MAX_OPEN_FILES = 60_000


def raise_open_file_limit() -> None:
    """Each device or phone needs a file descriptor, and the usual soft limit is 1,024."""
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    resource.setrlimit(resource.RLIMIT_NOFILE, (max(soft_limit, min(hard_limit, MAX_OPEN_FILES)), hard_limit))
