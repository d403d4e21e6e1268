export const common = {
  back: 'Înapoi',
  cancel: 'Renunță',
  change: 'Schimbă',
  clear: 'Golește',
  close: 'Închide',
  continue: 'Continuă',
  delete: 'Șterge',
  done: 'Gata',
  edit: 'Modifică',
  go: 'Mergi',
  loading: 'Se încarcă',
  notNow: 'Nu acum',
  retry: 'Reîncearcă',
  save: 'Salvează',
  signIn: 'Intră în cont',
  loadFailed: 'Nu am putut încărca datele',
  offlineTitle: 'Nu ai internet',
  offlineMessage: 'Conectează-te la internet și încearcă din nou.',
  today: 'azi, {{time}}',
  yesterday: 'ieri, {{time}}',
  cornerCount_one: '{{count, integer}} colț',
  cornerCount_few: '{{count, integer}} colțuri',
  cornerCount_other: '{{count, integer}} de colțuri',
  discardChanges: {
    title: 'Ieși fără să salvezi?',
    message: 'Ce ai completat aici se va pierde.',
    confirm: 'Ieși',
    cancel: 'Rămân aici',
  },
};

export const commonErrors = {
  unknown: 'Ceva nu a mers. Încearcă din nou.',
  storage_failed:
    'Telefonul nu a putut salva. Eliberează spațiu și încearcă din nou.',
};
