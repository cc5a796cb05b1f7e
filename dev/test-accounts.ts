/** The accounts that `npm run dev` creates. Each signs in with a code from the dev inbox. */
export const TEST_ACCOUNTS = {
  member: { label: 'Member', email: 'member@salpim.test' },
  doctor: { label: 'Dermatologist (verified)', email: 'doctor@salpim.test' },
  unverifiedDoctor: { label: 'Doctor (unverified)', email: 'unverified@salpim.test' },
  editor: { label: 'Editor', email: 'editor@salpim.test' },
  operator: { label: 'Operator', email: 'operator@salpim.test' },
} as const;
