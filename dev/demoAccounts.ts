/** The accounts that the development server seeds. */
export const DEMO_ACCOUNTS = [
  { email: 'aoi@example.com', displayName: 'Aoi', description: 'The patient, linked with Ren' },
  { email: 'ren@example.com', displayName: 'Ren', description: "Aoi's supporting partner" },
  { email: 'mika@example.com', displayName: 'Mika', description: 'Not linked, with no records' },
];
