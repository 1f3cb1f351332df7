import os
import shutil
import subprocess
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

# PostgreSQL refuses to run as root.
OWNER = "postgres" if os.geteuid() == 0 else None


class Cluster:
    """A PostgreSQL cluster that listens only on loopback."""

    def __init__(self, directory, port):
        self.database_url = f"postgresql://tomoni@127.0.0.1:{port}/tomoni"
        self._directory = directory
        self._options = f"-h 127.0.0.1 -p {port} -k {directory}"
        self._bin_directory = Path(
            subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        )

    def initialize(self):
        self._run_program("initdb", "--username=tomoni", "--auth=trust", "--no-sync", "--no-locale")

    def start(self):
        self._run_program("pg_ctl", "start", "--log=postgresql.log", f"--options={self._options}")

    def stop(self, mode):
        """The mode `immediate` skips the checkpoint, so the next start is a crash recovery."""
        self._run_program("pg_ctl", "stop", f"--mode={mode}")

    def _run_program(self, name, *arguments):
        subprocess.run(
            [self._bin_directory / name, *arguments, "--pgdata=data"],
            cwd=self._directory,
            user=OWNER,
            check=True,
        )


@contextmanager
def run_cluster(port):
    with TemporaryDirectory() as directory:
        if OWNER:
            shutil.chown(directory, OWNER)
        cluster = Cluster(directory, port)
        cluster.initialize()
        cluster.start()
        try:
            yield cluster
        finally:
            cluster.stop("immediate")
