"""Development tooling: stand-ins, test logins and demo data. `tomoni` never imports it."""
