from apiflask import APIFlask

from tomoni.accounts import routes as account_routes
from tomoni.auth import routes as auth_routes
from tomoni.clock import Clock
from tomoni.config import Config
from tomoni.couples import routes as couple_routes
from tomoni.database import create_database_engine
from tomoni.error_handlers import register_error_handlers
from tomoni.events.sockets import SocketHub
from tomoni.invites import join_page
from tomoni.invites import routes as invite_routes
from tomoni.mail import MailSender
from tomoni.openapi import configure_openapi
from tomoni.operations import commands, health
from tomoni.push import PushSender
from tomoni.records import routes as record_routes
from tomoni.reminders import routes as reminder_routes
from tomoni.reminders import worker
from tomoni.reminders.socket_relay import PushRelay
from tomoni.request_body import limit_request_bodies
from tomoni.responses import register_response_hooks
from tomoni.services import Services
from tomoni.sync import routes as sync_routes

BLUEPRINTS = (
    auth_routes.blueprint,
    account_routes.blueprint,
    couple_routes.blueprint,
    invite_routes.blueprint,
    join_page.blueprint,
    record_routes.blueprint,
    sync_routes.blueprint,
    reminder_routes.blueprint,
    worker.blueprint,
    health.blueprint,
    commands.blueprint,
)


def create_app(
    config: Config, mail_sender: MailSender, push_sender: PushSender, clock: Clock
) -> APIFlask:
    app = APIFlask("tomoni", title="Tomoni API", version="1", spec_path=None, docs_path=None)
    app.url_map.merge_slashes = False
    engine = create_database_engine(config.database_url)
    services = Services(config, engine, mail_sender, push_sender, clock)
    app.extensions["services"] = services
    app.extensions["socket_hub"] = socket_hub = SocketHub(app, services)
    app.extensions["push_relay"] = PushRelay(socket_hub, engine)

    configure_openapi(app)
    limit_request_bodies(app)
    register_error_handlers(app)
    register_response_hooks(app)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    return app
