"""The ASGI entry point: `uvicorn halka.main:app`."""

import gc
import logging

import socketio
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from halka.api import create_api
from halka.live_sessions.handlers import register_live_session_handlers
from halka.middleware import AccessLogMiddleware, BodyLimitMiddleware
from halka.realtime.handlers import register_connection_handlers
from halka.realtime.server import get_socket_server
from halka.settings import get_settings


def configure_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s %(message)s")
    logging.getLogger("halka").setLevel(logging.INFO)
    # Uvicorn's request lines hold client addresses, codes and search terms.
    logging.getLogger("uvicorn.access").disabled = True
    logging.getLogger("uvicorn.error").addFilter(
        lambda record: '"WebSocket ' not in str(record.msg)
    )


def create_app() -> FastAPI:
    settings = get_settings()
    socket_server = get_socket_server()
    register_connection_handlers(socket_server)
    register_live_session_handlers(socket_server)

    api = create_api()
    api.mount("/socket.io", socketio.ASGIApp(socket_server))
    api.add_middleware(BodyLimitMiddleware)
    if settings.cors_origins:
        api.add_middleware(
            CORSMiddleware,
            allow_origins=[origin.strip() for origin in settings.cors_origins.split(",")],
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["Retry-After"],
        )
    api.add_middleware(AccessLogMiddleware)
    return api


configure_logging()
app = create_app()
# A full collection pauses every socket, and most objects that it would scan are imported modules.
gc.freeze()
# One event for 500 sockets holds thousands of short-lived objects. With the default threshold of
# 700 they get promoted, which triggers a full collection every few seconds that frees nothing.
gc.set_threshold(20_000, 5, 5)
