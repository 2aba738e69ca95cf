"""Child processes of the test run, each on a free loopback port."""

import asyncio
import signal
import socket
import sys
from contextlib import suppress
from pathlib import Path
from subprocess import PIPE, STDOUT

import psutil

from dev.mail_sink import find_free_port
from tests.support.servers import SocketEndpoint, wait_until

STARTUP_TIMEOUT_SECONDS = 120
# `poetry -C server install` gives scripts a shebang that works only in server/.
CHECKOUT_COMMAND = (sys.executable, Path(sys.executable).with_name("kyytitori"))


async def run_command(*command, **options):
    """Run `command` to its end and return its output. A non-zero exit status fails the test."""
    process = await asyncio.create_subprocess_exec(*command, stdout=PIPE, stderr=STDOUT, **options)
    output, _ = await process.communicate()
    assert process.returncode == 0, output.decode()
    return output.decode()


class ServerProcess:
    """A restartable server that is ready once it has logged `ready_message`."""

    ready_message: str
    stop_signal = signal.SIGTERM
    worker_count = 1

    def __init__(self, command, directory, **options):
        self._command = command
        self._options = options | {"cwd": directory}
        self._log_path = directory / "output.log"

    async def __aenter__(self):
        try:
            await self.start()
        except BaseException:
            await self.stop()
            raise
        return self

    async def __aexit__(self, *exception_info):
        await self.stop()

    @property
    def is_running(self):
        return self._process.returncode is None

    def read_log(self):
        return self._log_path.read_text()

    async def start(self):
        with self._log_path.open("w") as log_file:
            self._process = await asyncio.create_subprocess_exec(
                *self._command, stdout=log_file, stderr=STDOUT, **self._options
            )
        await self.wait_for_ready_messages(self.worker_count)

    async def wait_for_ready_messages(self, expected_count):
        def has_logged_messages():
            assert self.is_running, self.read_log()
            return self.read_log().count(self.ready_message) >= expected_count

        await wait_until(has_logged_messages, timeout_seconds=STARTUP_TIMEOUT_SECONDS)

    async def stop(self):
        if self.is_running:
            self._process.send_signal(self.stop_signal)
            self._signal_process_tree(signal.SIGCONT)
            await self._process.wait()

    def freeze(self):
        """Keep the connections open but unanswered, as a network partition does."""
        self._signal_process_tree(signal.SIGSTOP)

    def _signal_process_tree(self, signal_number):
        with suppress(psutil.NoSuchProcess):
            parent = psutil.Process(self._process.pid)
            parent.send_signal(signal_number)
            for child in parent.children():
                with suppress(psutil.NoSuchProcess):
                    child.send_signal(signal_number)


class ApiProcess(ServerProcess, SocketEndpoint):
    """`kyytitori serve` with only the variables in `environment`."""

    ready_message = "worker started"

    def __init__(self, environment, directory, *, worker_count=1, program=CHECKOUT_COMMAND):
        self.port = find_free_port()
        self.worker_count = worker_count
        command = [*program, "serve", f"--port={self.port}", f"--workers={worker_count}"]
        ServerProcess.__init__(self, command, directory, env=environment)
        SocketEndpoint.__init__(self, f"http://127.0.0.1:{self.port}")

    async def start(self):
        await super().start()
        # uvicorn starts listening after the application has started.
        await wait_until(self._is_listening)

    def _is_listening(self):
        with socket.socket() as probe:
            return probe.connect_ex(("127.0.0.1", self.port)) == 0

    def find_busy_worker(self):
        """Return a worker process that has a client connected, or None."""
        for worker in psutil.Process(self._process.pid).children():
            for connection in worker.net_connections("tcp"):
                is_open = connection.status == psutil.CONN_ESTABLISHED
                if is_open and connection.laddr.port == self.port:
                    return worker
        return None

    async def kill_busy_worker(self):
        """Send SIGKILL to a worker during a request, and wait for its replacement."""
        started_count = self.read_log().count(self.ready_message)
        (await wait_until(self.find_busy_worker)).kill()
        await self.wait_for_ready_messages(started_count + 1)
