import logging

from apiflask import APIFlask

from dev.logins import create_login_blueprint
from dev.mail import ConsoleMailSender
from dev.settings import DevSettings
from tomoni.app import create_app
from tomoni.clock import get_system_time
from tomoni.logs import configure_logging


def create_dev_app() -> APIFlask:
    """Return the production app with stand-ins and the /dev routes."""
    configure_logging(logging.WARNING)
    mail_sender = ConsoleMailSender()
    app = create_app(DevSettings().build_config(), mail_sender, get_system_time)
    app.register_blueprint(create_login_blueprint(mail_sender))
    return app
