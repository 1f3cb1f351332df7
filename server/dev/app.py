import logging

from apiflask import APIFlask

from dev import subscription
from dev.logins import create_login_blueprint
from dev.mail import ConsoleMailSender
from dev.settings import DevSettings
from tomoni.app import create_app
from tomoni.clock import Clock, get_system_time
from tomoni.database import create_database_engine
from tomoni.logs import configure_logging
from tomoni.reminders.socket_relay import SocketPushSender


def create_dev_app(clock: Clock = get_system_time) -> APIFlask:
    """Return the production app with stand-ins and the /dev routes."""
    configure_logging(logging.WARNING)
    mail_sender = ConsoleMailSender()
    config = DevSettings().build_config()
    push_sender = SocketPushSender(create_database_engine(config.database_url))
    app = create_app(config, mail_sender, push_sender, clock)
    app.register_blueprint(subscription.blueprint)
    app.register_blueprint(create_login_blueprint(mail_sender))
    return app
