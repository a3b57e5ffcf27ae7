from fastapi import APIRouter, WebSocket

from pinward.dependencies import RuntimeDep
from pinward.realtime.connection import SocketConnection
from pinward.realtime.protocol import ClientMessage, ServerMessage

router = APIRouter()

# OpenAPI cannot describe a WebSocket, so its messages are declared as a webhook.
webhooks = APIRouter()


@router.websocket("/socket")
async def serve_socket(socket: WebSocket, runtime: RuntimeDep) -> None:
    state = socket.app.state
    await SocketConnection(socket, runtime, state.hub, state.socket_thread_limiter).serve_client()


@webhooks.post("socket", response_model=ServerMessage)
def exchange_socket_messages(message: ClientMessage) -> None:
    """The WebSocket at `/socket`: the body is a client message, the response a server message."""
