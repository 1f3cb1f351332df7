"""The demo couple's fictional records, dated relative to today."""

from datetime import datetime

from dev.seed.builder import HistoryBuilder
from tomoni.records.mutations import Upsert

PHARMACY = "Midori Pharmacy"


def build_history(now: datetime, patient_id: str) -> list[Upsert]:
    """Return the records with each parent before its children."""
    history = HistoryBuilder(now, patient_id)
    _add_timed_cycle(history)
    _add_aih_cycle(history)
    ivf_record_id = _add_first_retrieval(history)
    _add_frozen_transfer(history, ivf_record_id)
    _add_second_retrieval(history)
    return history.upserts


def _add_timed_cycle(history: HistoryBuilder) -> None:
    cycle_id = history.add_cycle("timing", "First try", -160, "not_pregnant")
    history.add_cost(cycle_id, -158, 21_500, note="First tests")
    visit_id = history.add_visit(cycle_id, -158, 8_200, endometrium_mm=4.1)
    history.add_findings(visit_id, [], [], E2=38, LH=4.8, FSH=7.2, AMH=2.4)
    visit_id = history.add_visit(cycle_id, -149, 4_200, endometrium_mm=9.2)
    history.add_findings(visit_id, [19], [], E2=231, LH=18.4)


def _add_aih_cycle(history: HistoryBuilder) -> None:
    cycle_id = history.add_cycle("aih", "First AIH", -131, "not_pregnant")
    visit_id = history.add_visit(cycle_id, -121, 4_600, endometrium_mm=8.8)
    history.add_findings(visit_id, [12], [18.5], E2=264)
    visit_id = history.add_visit(cycle_id, -119, 27_200, purpose="aih", time="10:00")
    history.add_record(
        "semenAnalysis",
        visit_id=visit_id,
        volume_ml=2.8,
        concentration_m_per_ml=34,
        motility_pct=46,
        morphology_pct=5,
    )
    history.add_record(
        "pregnancyTest",
        cycle_id=cycle_id,
        date=history.get_date(-104),
        kind="urine",
        urine_result="negative",
        heartbeat="unchecked",
    )


def _add_first_retrieval(history: HistoryBuilder) -> str:
    cycle_id = history.add_cycle("ivf", "First retrieval", -98, "freeze_all")
    visit_id = history.add_visit(cycle_id, -96, 7_300, endometrium_mm=3.8)
    history.add_findings(visit_id, [6, 5, 4], [5, 5, 4], E2=41, LH=5.1, FSH=7.9)
    visit_id = history.add_visit(cycle_id, -93, 6_100, endometrium_mm=5.9)
    history.add_findings(visit_id, [10, 9, 8, 7], [10, 8, 7], E2=198, LH=3.9)
    visit_id = history.add_visit(cycle_id, -90, 6_100, endometrium_mm=8.1)
    history.add_findings(visit_id, [15, 13, 12, 10], [14, 12, 11, 9], E2=566, LH=2.6, P4=0.4)
    plan_id = history.add_plan(cycle_id, "injection_pen", "Gonal-f")
    history.add_schedule(plan_id, "150 IU", ["21:00"], range(-96, -87))
    history.add_cost(cycle_id, -96, 24_800, category="medication", payee=PHARMACY)
    retrieval_cost_id = history.add_cost(cycle_id, -85, 142_000, note="Retrieval and freezing")
    history.add_cost(
        cycle_id, -70, 5_500, category="other", is_deductible=False, note="Certificate"
    )
    history.add_record(
        "claim",
        cycle_id=cycle_id,
        kind="private_insurance",
        name="Surgery benefit",
        status="paid",
        applied_on=history.get_date(-68),
        amount_expected_yen=100_000,
        amount_received_yen=100_000,
        cost_ids=[retrieval_cost_id],
    )
    return history.add_record(
        "ivfRecord",
        cycle_id=cycle_id,
        retrieval_date=history.get_date(-85),
        retrieval_time="09:00",
        retrieved=8,
        mature=6,
        immature=1,
        degenerated=1,
        method="icsi",
        fertilised=5,
        frozen=2,
    )


def _add_frozen_transfer(history: HistoryBuilder, ivf_record_id: str) -> None:
    cycle_id = history.add_cycle("ivf", "Frozen transfer", -48, "not_pregnant")
    blastocyst = {"ivf_record_id": ivf_record_id, "day": 5, "stage": "blastocyst"}
    history.add_record("embryo", None, **blastocyst, grade="4AB", status="frozen")
    history.add_record(
        "embryo",
        None,
        **blastocyst,
        grade="4AA",
        status="transferred",
        transfer_date=history.get_date(-29),
        transfer_cycle_id=cycle_id,
    )
    visit_id = history.add_visit(cycle_id, -36, 5_400, endometrium_mm=9.6)
    history.add_findings(visit_id, [], [], E2=212, P4=0.2)
    plan_id = history.add_plan(cycle_id, "patch", "Estrana tape")
    history.add_schedule(plan_id, "3 patches", ["22:00"], range(-46, -19, 2))
    plan_id = history.add_plan(cycle_id, "vaginal", "Lutinus")
    history.add_schedule(plan_id, "100 mg", ["07:00", "14:00", "21:00"], range(-34, -19))
    transfer_cost_id = history.add_cost(cycle_id, -29, 62_300, note="Embryo transfer")
    history.add_visit(cycle_id, -19, 3_180, purpose="pregnancy_test")
    history.add_record(
        "pregnancyTest",
        cycle_id=cycle_id,
        date=history.get_date(-19),
        kind="blood",
        hcg=0.8,
        heartbeat="unchecked",
    )
    history.add_record(
        "claim",
        cycle_id=cycle_id,
        kind="public_subsidy",
        name="City subsidy",
        status="applied",
        applied_on=history.get_date(-12),
        amount_expected_yen=35_000,
        amount_received_yen=0,
        cost_ids=[transfer_cost_id],
    )


def _add_second_retrieval(history: HistoryBuilder) -> None:
    cycle_id = history.add_cycle("ivf", "Second retrieval", -8, None)
    visit_id = history.add_visit(cycle_id, -6, 7_420, endometrium_mm=4.0)
    history.add_findings(visit_id, [7, 6, 5, 4], [6, 5, 4], E2=36, LH=4.9, FSH=7.4)
    visit_id = history.add_visit(cycle_id, -2, 6_840, endometrium_mm=6.8)
    history.add_findings(visit_id, [12.5, 11, 10, 9, 8], [12, 10.5, 8.5, 7], E2=395, LH=3.4, P4=0.3)
    visit_id = history.add_visit(cycle_id, 0, 6_840, endometrium_mm=8.4)
    history.add_findings(visit_id, [16, 14.5, 13, 12, 10], [15, 13.5, 11, 9], E2=842, LH=2.1)
    history.add_record(
        "labValue", visit_id=visit_id, name="P4", value=0.5, unit="ng/mL", comparator="<"
    )
    history.add_visit(cycle_id, 2, None)
    history.add_cost(cycle_id, -6, 26_640, category="medication", payee=PHARMACY)
    history.add_cost(cycle_id, -2, 880, category="transport", payee="Train")
    history.add_record(
        "ivfRecord", cycle_id=cycle_id, retrieval_date=history.get_date(5), retrieval_time="09:00"
    )

    plan_id = history.add_plan(cycle_id, "oral", "Letrozole")
    history.add_schedule(plan_id, "2.5 mg", ["08:00"], range(-6, 3))
    plan_id = history.add_plan(cycle_id, "injection_pen", "Gonal-f")
    history.add_schedule(plan_id, "150 IU", ["21:00"], range(-6, 0))
    history.add_schedule(plan_id, "187.5 IU", ["21:00"], range(3))
    plan_id = history.add_plan(cycle_id, "injection_syringe", "Ganirest")
    history.add_schedule(plan_id, "0.25 mg", ["20:00"], range(-1, 3))
    plan_id = history.add_plan(cycle_id, "injection_pen", "Ovidrel", is_time_critical=True)
    history.add_schedule(plan_id, "250 µg", ["22:30"], range(3, 4))
