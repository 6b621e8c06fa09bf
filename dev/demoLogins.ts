/** Members of the demo club to sign in as. The dev server shows their sign-in codes. */
export const demoLogins = {
  parent: {
    name: 'Sanne Visser',
    email: 'sanne@example.org',
    description: 'Parent of Fleur and Tijn, plays in Dames 2, manages MO14-1',
  },
  player: {
    name: 'Daan de Wit',
    email: 'daan@example.org',
    description: 'Plays in Heren 2, referees',
  },
  trainer: {
    name: 'Pieter Mulder',
    email: 'pieter@example.org',
    description: 'Trains Heren 2, coaches MO14-1, has a contract',
  },
  manager: {
    name: 'Sofía García',
    email: 'sofia@example.org',
    description: 'Manages Heren 2 and its pot',
  },
  coordinator: {
    name: 'Joost Hendriks',
    email: 'joost@example.org',
    description: 'Referee coordinator',
  },
  admin: { name: 'Henk Jansen', email: 'henk@example.org', description: 'Club admin' },
  sharedAddress: {
    name: 'Emre Öztürk',
    email: 'emre@example.org',
    description: 'Parent who shares his address with Yara',
  },
};
