from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.core.geometry import Point
from kyytitori.repositories.place_search import list_candidates
from kyytitori.services.place_search.interpretations import Interpretation
from kyytitori.services.place_search.probes import build_probes
from kyytitori.services.place_search.ranking import Match, score_match


async def find_matches(
    session: AsyncSession, interpretations: list[Interpretation], query: str, origin: Point | None
) -> list[Match]:
    """Look up all `interpretations` in one statement, and score the candidates."""
    pairs = [(item, probe) for item in interpretations for probe in build_probes(item)]
    if not pairs:
        return []
    candidates = await list_candidates(session, [probe for _, probe in pairs], origin)
    return [
        score_match(pairs[probe_index][0], place, query=query, origin=origin)
        for probe_index, place in candidates
    ]
