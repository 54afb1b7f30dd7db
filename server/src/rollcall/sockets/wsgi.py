"""The Socket.IO process: `gunicorn --worker-class gevent rollcall.sockets.wsgi:app`."""

from rollcall.app import create_app
from rollcall.sockets.server import attach_socket_server

app = create_app()
attach_socket_server(app, "gevent")
