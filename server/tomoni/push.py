from typing import Protocol


class PushError(Exception):
    """The push did not reach the phone. The worker tries again later."""


class PushSender(Protocol):
    def send(self, token: str, title: str, body: str, *, dose_id: str) -> None:
        """Deliver a push whose tap opens `dose_id`, or raise `PushError`. Called from threads."""
