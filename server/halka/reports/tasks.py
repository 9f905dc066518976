import asyncio

from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors

from halka.jobs import app
from halka.settings import Settings, get_settings

SMTP_TIMEOUT_SECONDS = 30
FIRST_RETRY_DELAY_SECONDS = 5
MAX_RETRY_DELAY_SECONDS = 600
# About a day of attempts.
MAX_RETRY_COUNT = 150


def build_connection_config(settings: Settings) -> ConnectionConfig:
    return ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_STARTTLS=settings.smtp_security == "starttls",
        MAIL_SSL_TLS=settings.smtp_security == "tls",
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        USE_CREDENTIALS=bool(settings.smtp_username),
        MAIL_FROM=settings.smtp_sender or settings.operator_email,
        MAIL_FROM_NAME="Halka",
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )


@app.task(  # type: ignore[untyped-decorator]
    autoretry_for=(ConnectionErrors, SMTPException),
    retry_backoff=FIRST_RETRY_DELAY_SECONDS,
    retry_backoff_max=MAX_RETRY_DELAY_SECONDS,
    retry_jitter=False,
    max_retries=MAX_RETRY_COUNT,
    acks_late=True,
)
def send_report_mail(subject: str, body: str) -> None:
    settings = get_settings()
    message = MessageSchema(
        recipients=[settings.operator_email], subject=subject, body=body, subtype=MessageType.plain
    )
    asyncio.run(FastMail(build_connection_config(settings)).send_message(message))
