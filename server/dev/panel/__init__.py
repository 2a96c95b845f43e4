"""A web page and a JSON API that operate the simulated modules and show the sinks."""
