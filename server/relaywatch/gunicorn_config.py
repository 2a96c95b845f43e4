"""gunicorn's settings for the web process: `gunicorn --config python:relaywatch.gunicorn_config`.

gunicorn itself reads the number of workers from WEB_CONCURRENCY. Do not preload the application: each worker has to
apply gevent's patch before psycopg is imported, or every query blocks the whole worker.
"""

from gunicorn.workers.base import Worker

from relaywatch.config import load_settings

_settings = load_settings()
_host = f"[{_settings.host}]" if ":" in _settings.host else _settings.host

wsgi_app = "relaywatch.web:create_web_app()"
bind = f"{_host}:{_settings.port}"
worker_class = "gevent"
# Each connected phone holds one connection.
worker_connections = 10_000
graceful_timeout = 15
control_socket_disable = True


def post_worker_init(worker: Worker) -> None:
    # Imported here, after the worker has applied gevent's patch.
    from relaywatch.web import start_background_tasks

    start_background_tasks(worker.wsgi, is_running=lambda: worker.alive)
