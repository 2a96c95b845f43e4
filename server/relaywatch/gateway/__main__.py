"""`python -m relaywatch.gateway`."""

from gevent import monkey

if __name__ == "__main__":
    # psycopg picks its wait function on import. Imported before the patch, it would block the process on each query.
    monkey.patch_all()

    from relaywatch.gateway.process import run_gateway

    run_gateway()
