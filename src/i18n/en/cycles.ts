export const cycles = {
  "cycle": "Cycle",
  "noCycle": "No cycle",
  "defaultTitle": "{{month}} cycle",
  "day": "Day {{day}}",
  "active": "Active",
  "steps": {
    "timing": "Timing",
    "aih": "AIH",
    "ivf": "IVF / ICSI"
  },
  "stepDetails": {
    "timing": "Timed intercourse",
    "aih": "Artificial insemination",
    "ivf": "Egg retrieval or embryo transfer"
  },
  "outcomes": {
    "not_pregnant": "Not pregnant",
    "pregnant": "Pregnant",
    "freeze_all": "All embryos frozen",
    "pregnancy_loss": "Pregnancy loss",
    "cancelled": "Cancelled",
    "unknown": "Not sure"
  },
  "startNew": "Start new",
  "list": {
    "title": "Cycles",
    "count_one": "{{count}} cycle",
    "count_other": "{{count}} cycles",
    "emptyTitle": "No cycles yet",
    "emptyMessage": "Each cycle keeps its own visits, medicines and costs."
  },
  "editor": {
    "newTitle": "New cycle",
    "title": "Edit cycle",
    "step": "Treatment step",
    "startDate": "Start date",
    "startDateHint": "Day 1 of your period",
    "label": "Label",
    "labelPlaceholder": "Optional, like “Second retrieval”",
    "outcome": "Outcome",
    "predictions": "Expected dates",
    "predictionsHint": "These follow the start date until you set your own.",
    "expectedOvulation": "Ovulation",
    "expectedPeriod": "Next period",
    "beforeStart": "Choose a date after the start date.",
    "start": "Start cycle",
    "save": "Save cycle",
    "allCycles": "All cycles",
    "close": "Close this cycle",
    "closeDetail": "Record how it ended",
    "activate": "Make active",
    "activateDetail": "Show this cycle on Home"
  },
  "closing": {
    "title": "Close “{{title}}”?",
    "message": "You can still add records to it, and change the outcome later.",
    "replaceMessage": "Only one cycle can be active at a time. How did this one end?",
    "confirm": "Close cycle",
    "plans": "Which medicines continue?",
    "continues": "Continues, with its reminders",
    "stops": "Stops now"
  },
  "deletion": {
    "label": "Delete this cycle",
    "title": "Delete “{{title}}”?",
    "contents": "These go with it:",
    "visit_one": "{{count}} visit",
    "visit_other": "{{count}} visits",
    "ivfRecord_one": "{{count}} IVF lab record",
    "ivfRecord_other": "{{count}} IVF lab records",
    "embryo_one": "{{count}} embryo",
    "embryo_other": "{{count}} embryos",
    "frozen": "{{count}} still frozen",
    "pregnancyTest_one": "{{count}} pregnancy test",
    "pregnancyTest_other": "{{count}} pregnancy tests",
    "calendarEvent_one": "{{count}} calendar event",
    "calendarEvent_other": "{{count}} calendar events",
    "medicationPlan_one": "{{count}} medicine and its doses",
    "medicationPlan_other": "{{count}} medicines and their doses",
    "running": "Still running: {{names}}",
    "cost_one": "{{count}} cost",
    "cost_other": "{{count}} costs"
  }
} as const;
