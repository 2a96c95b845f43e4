import gc


def tune_garbage_collector() -> None:
    """Call after start-up. By default, each burst of frames starts collections over every connection's objects."""
    gc.freeze()
    gc.set_threshold(50_000, 20, 20)
