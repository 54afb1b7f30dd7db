from contextlib import contextmanager
from threading import Thread

from werkzeug.serving import make_server


@contextmanager
def serve_on_loopback(wsgi_app):
    """Serve `wsgi_app` on a free port and yield its base URL."""
    server = make_server("127.0.0.1", 0, wsgi_app, threaded=True)
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
    try:
        yield f"http://127.0.0.1:{server.port}"
    finally:
        server.shutdown()
