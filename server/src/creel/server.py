"""Serves the API with uvicorn."""

import uvicorn
from fastapi import FastAPI


def run_server(app: FastAPI, host: str, port: int) -> None:
    # uvicorn's access log holds client addresses and query strings with positions.
    uvicorn.run(app, host=host, port=port, access_log=False, timeout_graceful_shutdown=10)
