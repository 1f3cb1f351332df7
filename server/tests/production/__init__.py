"""Tests of the production entry point, served by gunicorn in another process."""
