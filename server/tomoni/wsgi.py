"""The production entry point, for `gunicorn` and `flask --app tomoni.wsgi`."""

import sys

from pydantic import ValidationError

from tomoni.app import create_app
from tomoni.clock import get_system_time
from tomoni.config import ProductionConfig
from tomoni.https import require_https
from tomoni.logs import configure_logging
from tomoni.mail import SmtpMailSender


def load_config() -> ProductionConfig:
    try:
        return ProductionConfig()
    except ValidationError as error:
        problems = [f"{str(issue['loc'][0]).upper()}: {issue['msg']}" for issue in error.errors()]
        sys.exit(f"Invalid settings. {'; '.join(problems)}")


configure_logging()
config = load_config()
app = create_app(config, SmtpMailSender(config.smtp_url, config.mail_from), get_system_time)
application = require_https(app, config.trusted_proxy_count)
