import os

from prometheus_client import REGISTRY, CollectorRegistry, Counter, Histogram, generate_latest
from prometheus_client.multiprocess import MultiProcessCollector

# prometheus_client shares the values of several workers through files in this directory.
MULTIPROCESS_DIRECTORY_VARIABLE = "PROMETHEUS_MULTIPROC_DIR"

HTTP_REQUEST_SECONDS = Histogram(
    "kyytitori_http_request_duration_seconds",
    "Duration of HTTP requests",
    ["method", "route", "status"],
    buckets=(0.005, 0.025, 0.1, 0.5, 2, 10),
)
SOCKET_CONNECTIONS = Counter("kyytitori_socket_connections", "Authenticated socket connections")
SOCKET_DISCONNECTIONS = Counter("kyytitori_socket_disconnections", "Ended socket connections")
STORED_POSITIONS = Counter("kyytitori_stored_positions", "Driver positions written")
DROPPED_WORKER_MESSAGES = Counter(
    "kyytitori_dropped_worker_messages", "Messages to other workers that Redis did not take"
)
JOB_SECONDS = Histogram(
    "kyytitori_job_duration_seconds", "Duration of job runs", ["job"], buckets=(0.1, 1, 10, 60)
)
JOB_FAILURES = Counter("kyytitori_job_failures", "Job runs that raised", ["job"])


def render_metrics() -> bytes:
    """Return the totals of all workers on this machine in the Prometheus text format."""
    if MULTIPROCESS_DIRECTORY_VARIABLE not in os.environ:
        return generate_latest(REGISTRY)
    registry = CollectorRegistry()
    MultiProcessCollector(registry)  # type: ignore[no-untyped-call]
    return generate_latest(registry)
