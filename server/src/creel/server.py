"""Serves the API with uvicorn."""

import logging

import uvicorn
from fastapi import FastAPI

logger = logging.getLogger(__name__)

MAX_WEBSOCKET_MESSAGE_BYTES = 4096


def run_server(app: FastAPI, host: str, port: int) -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(message)s")
    logging.getLogger("creel").setLevel(logging.INFO)
    logger.info("Starting the API on port %d", port)
    uvicorn.run(
        app,
        host=host,
        port=port,
        # Below this level uvicorn logs client addresses, and query strings with positions.
        log_level="warning",
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        timeout_keep_alive=75,
        timeout_graceful_shutdown=10,
    )
