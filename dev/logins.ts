export const SAMPLE_PASSWORD = 'sample-password';

export const SAMPLE_OPERATOR = { email: 'operator@songtally.test', password: SAMPLE_PASSWORD };

export const SAMPLE_MEMBERS = {
  writer: { email: 'writer@songtally.test', name: 'Marta Solano', role: 'author', ipiNumber: '00521840772' },
  cowriter: {
    email: 'cowriter@songtally.test',
    name: 'Jonas Lindqvist',
    role: 'author',
    ipiNumber: '00673091244',
  },
  publisher: {
    email: 'publisher@songtally.test',
    name: 'Harbour Light Music',
    role: 'publisher',
    ipiNumber: '00419035572',
  },
  newcomer: { email: 'new@songtally.test', name: 'Inès Moreau', role: 'author' },
} as const;
