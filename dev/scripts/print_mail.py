"""A loopback SMTP server that prints each message: `python print_mail.py PORT`."""

import signal
import sys
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import Envelope


class PrintHandler:
    async def handle_DATA(self, _: object, __: object, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content, policy=policy.default)
        body = message.get_body(("plain",)).get_content()
        print(f"To: {message['To']}\nSubject: {message['Subject']}\n\n{body}\n", flush=True)
        return "250 OK"


signal.signal(signal.SIGINT, signal.SIG_DFL)
Controller(PrintHandler(), hostname="127.0.0.1", port=int(sys.argv[1]), ready_timeout=60).start()
print("Reports to the operator are printed here.", flush=True)
signal.pause()
