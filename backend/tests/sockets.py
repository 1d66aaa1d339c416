"""Drives /ws through the ASGI application and Redis. Tests need django_db(transaction=True)."""

import json

from asgiref.sync import async_to_sync, sync_to_async
from asgiref.testing import ApplicationCommunicator

from config.asgi import application

TIMEOUT_SECONDS = 10


def receive_frames(token, organization_id, action=lambda: None, frame_count=1):
    """Authenticate a socket, call `action`, and return the first `frame_count` frames after it.

    A text frame is returned as its JSON value, and a close frame as its code.
    """

    async def receive_frame(socket):
        frame = await socket.receive_output(TIMEOUT_SECONDS)
        return json.loads(frame["text"]) if "text" in frame else frame["code"]

    async def run_socket():
        scope = {"type": "websocket", "path": "/ws", "client": ("127.0.0.1", 50000)}
        socket = ApplicationCommunicator(application, scope)
        await socket.send_input({"type": "websocket.connect"})
        await socket.receive_output(TIMEOUT_SECONDS)
        text = json.dumps({"token": token, "organizationId": str(organization_id)})
        await socket.send_input({"type": "websocket.receive", "text": text})
        frames = [await receive_frame(socket)]
        if frames == [{"type": "ready"}]:
            await sync_to_async(action)()
            frames = [await receive_frame(socket) for _ in range(frame_count)]
        await socket.send_input({"type": "websocket.disconnect", "code": 1000})
        await socket.wait(TIMEOUT_SECONDS)
        return frames

    return async_to_sync(run_socket)()
