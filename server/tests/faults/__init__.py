"""Failures of a worker and of PostgreSQL under write load, on a cluster of the tests' own."""
