export const pregnancyTests = {
  title: 'Pregnancy test',
  save: 'Save test',
  kind: 'Kind of test',
  kinds: {
    urine: 'Urine',
    blood: 'Blood hCG',
    ultrasound: 'Ultrasound',
  },
  titles: {
    urine: 'Urine test',
    blood: 'Blood hCG test',
    ultrasound: 'Pregnancy ultrasound',
  },
  result: 'Result',
  results: {
    positive: 'Positive',
    negative: 'Negative',
    unclear: 'Unclear',
  },
  noResult: 'No result yet',
  hcg: 'hCG',
  hcgValue: 'hCG {{value}} mIU/mL',
  hcgSavedAs: 'This is saved as {{value}}.',
  hiddenResult:
    'The result you entered for another kind won’t be saved. To keep both, add them as two tests.',
  sac: 'Gestational sac',
  sacValue: 'Sac {{value}} mm',
  previous: 'Last: {{value}} on {{date}}',
  heartbeat: 'Heartbeat',
  heartbeats: {
    yes: 'Yes',
    no: 'No',
    unchecked: 'Not checked',
  },
  heartbeatSummaries: {
    yes: 'Heartbeat seen',
    no: 'Heartbeat not seen',
  },
  gestationalAge: '{{weeks}}w{{days}}d',
  gestationalAgeTitle: 'Gestational age',
  delete: 'Delete this test',
  deleteTitle: 'Delete this test?',
} as const;
