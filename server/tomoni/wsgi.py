"""The production entry point, for `gunicorn` and `flask --app tomoni.wsgi`."""

import sys

from gunicorn.arbiter import Arbiter
from pydantic import ValidationError

from tomoni.app import create_app
from tomoni.clock import get_system_time
from tomoni.config import ProductionConfig
from tomoni.database import create_database_engine
from tomoni.https import require_https
from tomoni.logs import configure_logging
from tomoni.mail import SmtpMailSender
from tomoni.reminders.socket_relay import SocketPushSender


def load_config() -> ProductionConfig:
    try:
        return ProductionConfig()
    except ValidationError as error:
        problems = [f"{str(issue['loc'][0]).upper()}: {issue['msg']}" for issue in error.errors()]
        sys.stderr.write(f"Invalid settings. {'; '.join(problems)}\n")
        # gunicorn restarts a worker that exits with any other status.
        sys.exit(Arbiter.APP_LOAD_ERROR)


configure_logging()
config = load_config()
app = create_app(
    config,
    SmtpMailSender(config.smtp_url, config.mail_from),
    SocketPushSender(create_database_engine(config.database_url)),
    get_system_time,
)
application = require_https(app, config.trusted_proxy_count)
