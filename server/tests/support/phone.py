from tests.support.records import NOW, VALID_RECORDS, build_fields, build_upsert, get_default_id


class Phone:
    """A signed-in client. Like the app, it keeps the couple id of its last sign-in or join."""

    def __init__(self, app, token, user):
        self._client = app.test_client(use_cookies=False)
        self.token = token
        self.user_id = user["id"]
        self.couple_id = user["coupleId"]

    def request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}", **options.pop("headers", {})}
        return self._client.open(path, method=method, headers=headers, **options)

    def put_record(self, record_type, record_id=None, **overrides):
        return self.request(
            "PUT",
            f"/records/{record_type}/{record_id or get_default_id(record_type)}",
            query_string={"coupleId": self.couple_id},
            json=build_fields(record_type, **overrides),
        )

    def delete_record(self, record_type, record_id=None, updated_at=NOW):
        return self.request(
            "DELETE",
            f"/records/{record_type}/{record_id or get_default_id(record_type)}",
            query_string={"coupleId": self.couple_id, "updatedAt": updated_at},
        )

    def send_batch(self, *mutations):
        return self.request(
            "POST", "/records/batch", json={"coupleId": self.couple_id, "mutations": mutations}
        )

    def save(self, *mutations):
        """Send a batch in which every mutation must succeed."""
        results = self.send_batch(*mutations).json["results"]
        assert [result["error"] for result in results if result["error"]] == []

    def save_one_of_each_type(self, **overrides):
        self.save(*(build_upsert(record_type, **overrides) for record_type in VALID_RECORDS))

    def save_events(self, count):
        upserts = [
            build_upsert("calendarEvent", f"event-{index}", cycleId=None) for index in range(count)
        ]
        for start in range(0, count, 500):
            self.save(*upserts[start : start + 500])

    def sync(self, since=""):
        response = self.request("GET", "/sync", query_string={"since": since})
        assert response.status_code == 200
        return response.json

    def get_records(self):
        """Return the first page's records by id."""
        return {record["id"]: record for record in self.sync()["records"]}

    def get_couple(self):
        return self.request("GET", "/couple").json

    def create_invite(self, inviter_role="patient"):
        return self.request("POST", "/invites", json={"inviterRole": inviter_role}).json["code"]

    def join(self, code, solo_data=None):
        response = self.request("POST", f"/invites/{code}/join", json={"soloData": solo_data})
        if response.status_code == 200:
            self.couple_id = response.json["coupleId"]
        return response


def get_error(response):
    return response.status_code, response.json["code"]


def get_invalid_fields(response):
    assert get_error(response) == (422, "validation_failed")
    return list(response.json["details"]["fields"])
