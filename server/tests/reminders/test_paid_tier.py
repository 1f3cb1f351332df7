import re

PAID_TIER_FIELDS = {"proActive": True, "proUntil": "2030-01-01T00:00:00.000Z"}


def test_no_route_of_the_production_app_grants_the_paid_tier(app, sign_in):
    requests = [
        (method, re.sub("<.+?>", "placeholder-0123456789", rule.rule))
        for rule in app.url_map.iter_rules()
        for method in rule.methods & {"POST", "PUT", "PATCH"}
    ]
    assert ("PATCH", "/account") in requests

    for method, path in [*requests, ("POST", "/dev/subscription")]:
        sign_in("Aoi").request(method, path, json=PAID_TIER_FIELDS, query_string=PAID_TIER_FIELDS)

    assert sign_in("Aoi").get_couple()["proActive"] is False
