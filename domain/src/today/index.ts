export * from './agendaSource';
export * from './daySummary';
export * from './earningSources';
export * from './findAbsenceEndDay';
export * from './todayItems';
export * from './upcomingItems';
