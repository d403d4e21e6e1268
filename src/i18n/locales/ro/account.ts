import {about} from './about';

export const account = {
  about,
  email: 'E-mail',
  password: 'Parolă',
  passwordHint: 'Cel puțin {{limits.passwordMinLength, integer}} caractere.',
  showPassword: 'Arată parola',
  hidePassword: 'Ascunde parola',
  signIn: {
    title: 'Contul tău Hotar',
    purpose:
      'Cu un cont, măsurătorile tale sunt în siguranță și le poți trimite la primărie.',
    signIn: 'Intră în cont',
    signUp: 'Cont nou',
    createAccount: 'Creează contul',
    firstTime: 'Prima dată în Hotar? Ai nevoie întâi de un cont.',
    switchToSignUp: 'Fă un cont cu această adresă',
    requestLink: 'Trimite-mi un link pe e-mail',
    linkHint: 'Ai uitat parola?',
    linkHintSignUp: 'Nu vrei să ții minte o parolă?',
    privacy: 'Cum îți folosim datele',
    skip: 'Continuă fără cont',
    expired:
      'Intră din nou în cont pentru sincronizare. Tot ce e pe telefon se păstrează.',
    success: 'Ai intrat în contul {{email}}',
  },
  link: {
    sentTitle: 'Verifică-ți e-mailul',
    sentMessage:
      'Am trimis un link la {{email}}. Deschide-l pe acest telefon în cel mult 15 minute. Dacă nu îl găsești, caută în Spam.',
    resend: 'Trimite linkul din nou',
    resent: 'Am trimis un link nou.',
    changeAddress: 'Folosește altă adresă',
    redeeming: 'Intrăm în cont…',
    failedTitle: 'Linkul nu a funcționat',
    backToForm: 'Cere un link nou',
    switchTitle: 'Ești deja în cont',
    switchMessage:
      'Acest telefon folosește contul {{email}}. Linkul poate deschide alt cont.',
    switchConfirm: 'Intră cu linkul',
    switchCancel: 'Rămân în acest cont',
  },
  confirmEmail: {
    title: 'Confirmă adresa',
    pending: 'Confirmăm adresa…',
    success: 'Adresa ta este confirmată',
    successMessage:
      'Vei primi pe e-mail răspunsurile primăriei și copiile cererilor.',
    failedHint: 'Poți cere un link nou din Setări, la E-mail.',
  },
  moveItems: {
    title_one: 'Muți o măsurătoare în contul tău?',
    title_few: 'Muți {{count, integer}} măsurători în contul tău?',
    title_other: 'Muți {{count, integer}} de măsurători în contul tău?',
    message:
      'Ce s-a măsurat pe acest telefon fără cont se va salva în contul {{email}}. Altfel rămâne pe telefon și se vede când ieși din cont.',
    confirm: 'Mută în contul meu',
    cancel: 'Nu muta',
  },
  expired: {
    title: 'Intră din nou în cont',
    message:
      'Ai fost scos din cont, așa că sincronizarea s-a oprit. Măsurătorile rămân pe telefon și se trimit după ce intri în cont.',
  },
  deletedElsewhere: {
    title: 'Contul tău a fost șters',
    message: 'Măsurătorile din cont au fost șterse și de pe acest telefon.',
    unsynced_one:
      'O măsurătoare nu a fost sincronizată și există doar aici. O păstrezi pe telefon, fără cont?',
    unsynced_few:
      '{{count, integer}} măsurători nu au fost sincronizate și există doar aici. Le păstrezi pe telefon, fără cont?',
    unsynced_other:
      '{{count, integer}} de măsurători nu au fost sincronizate și există doar aici. Le păstrezi pe telefon, fără cont?',
    keep: 'Păstrează pe telefon',
    discard: 'Șterge definitiv',
  },
  conflicts: {
    title: 'Modificări pe două telefoane',
    message:
      'Nu s-a pierdut nimic. Verifică rezultatul și șterge ce nu îți trebuie.',
    copied: 'Cealaltă versiune, păstrată ca o copie privată',
    restored:
      'Ștearsă pe un telefon, dar modificată mai târziu pe altul, așa că s-a păstrat',
  },
  settings: {
    title: 'Setări',
    account: 'Cont',
    signedOutTitle: 'Nu ai intrat în cont',
    signedOutMessage:
      'Măsurătorile tale există doar aici. Intră în cont ca să nu le pierzi și să le poți trimite altora sau la primărie.',
    confirmed: 'Confirmată',
    notConfirmed: 'Neconfirmată',
    displayName: 'Nume afișat',
    notSet: 'Necompletat',
    setPassword: 'Alege o parolă',
    changePassword: 'Schimbă parola',
    moderation: 'Moderare',
    moderationHint: 'Raportări, experți și adresele primăriilor',
    anonymousItems_one: 'O măsurătoare fără cont',
    anonymousItems_few: '{{count, integer}} măsurători fără cont',
    anonymousItems_other: '{{count, integer}} de măsurători fără cont',
    anonymousItemsHint: 'Mută în acest cont',
    preferences: 'Preferințe',
    inputFormat: 'Formatul coordonatelor',
    inputFormats: {
      stereo70: 'Stereo 70 (X, Y)',
      latLon: 'Latitudine și longitudine',
    },
    inputFormatHints: {
      stereo70: 'Ca în actele de cadastru',
      latLon: 'Ca în aplicațiile de hărți',
    },
    language: 'Limbă',
    phoneLanguage: 'La fel ca telefonul',
    crashReports: 'Trimite rapoarte de eroare',
    crashReportsHint: 'Doar detalii tehnice, niciodată măsurătorile',
    data: 'Datele mele',
    exportAll: 'Exportă toate măsurătorile',
    exportAllHint: 'CSV, DXF, KML sau GeoJSON',
    nothingToExport: 'Încă nu ai măsurători de exportat.',
    about: 'Despre Hotar',
    version: 'Hotar {{version}}',
    saved: 'Salvat',
  },
  sync: {
    upToDate: 'Totul este salvat în contul tău',
    syncing: 'Se sincronizează…',
    offline: 'Fără internet. Sincronizarea continuă când te conectezi.',
    pending_one: 'O măsurătoare așteaptă sincronizarea',
    pending_few: '{{count, integer}} măsurători așteaptă sincronizarea',
    pending_other: '{{count, integer}} de măsurători așteaptă sincronizarea',
    syncNow: 'Sincronizează acum',
  },
  signOut: {
    action: 'Ieși din cont',
    title: 'Ieși din cont?',
    message: 'Îți vei vedea din nou măsurătorile când intri în cont.',
    unsynced_one:
      'O măsurătoare nu este încă sincronizată. Rămâne doar pe acest telefon și se trimite când intri din nou în acest cont.',
    unsynced_few:
      '{{count, integer}} măsurători nu sunt încă sincronizate. Rămân doar pe acest telefon și se trimit când intri din nou în acest cont.',
    unsynced_other:
      '{{count, integer}} de măsurători nu sunt încă sincronizate. Rămân doar pe acest telefon și se trimit când intri din nou în acest cont.',
    pendingDeletion:
      'O ștergere nu este încă sincronizată. Până intri din nou în cont, măsurătoarea rămâne în cont și, dacă e publică, pe hartă.',
    queued_one:
      'Un e-mail așteaptă și nu se trimite până nu intri din nou în cont.',
    queued_few:
      '{{count, integer}} e-mailuri așteaptă și nu se trimit până nu intri din nou în cont.',
    queued_other:
      '{{count, integer}} de e-mailuri așteaptă și nu se trimit până nu intri din nou în cont.',
    done: 'Ai ieșit din cont',
  },
  deleteAccount: {
    action: 'Șterge contul',
    title: 'Ștergi contul?',
    message:
      'Contul {{email}} se șterge definitiv, de pe toate telefoanele. E-mailurile netrimise se anulează. Cererile ajunse la primărie nu pot fi retrase.',
    items_one: 'Vei pierde o măsurătoare. Export-o înainte, dacă îți trebuie.',
    items_few:
      'Vei pierde {{count, integer}} măsurători. Exportă-le înainte, dacă îți trebuie.',
    items_other:
      'Vei pierde {{count, integer}} de măsurători. Exportă-le înainte, dacă îți trebuie.',
    confirm: 'Șterge definitiv',
    done: 'Contul tău a fost șters',
  },
  changeEmail: {
    title: 'Adresa de e-mail',
    confirmed: 'Adresa {{email}} este confirmată.',
    unconfirmedTitle: 'Încă neconfirmată',
    unconfirmed:
      'Deschide linkul trimis la {{email}}. Dacă adresa este greșită, corecteaz-o mai jos.',
    resend: 'Trimite linkul din nou',
    sent: 'Am trimis un link de confirmare la {{email}}',
    hint: 'Cu ea intri în cont și la ea îți răspunde primăria.',
  },
  displayName: {
    hint: 'Îl văd cei cărora le trimiți o măsurătoare.',
  },
  setPassword: {
    label: 'Parola nouă',
    message:
      'Celelalte telefoane ale tale vor ieși din cont. Măsurătorile de pe ele se păstrează.',
    saved: 'Parola a fost salvată',
  },
};

export const accountErrors = {
  network_unreachable:
    'Serverul nu răspunde. Verifică conexiunea și încearcă din nou.',
  invalid_request:
    'Serverul nu a acceptat cererea. Actualizează aplicația și încearcă din nou.',
  endpoint_not_found:
    'Această versiune a aplicației e prea veche. Actualizeaz-o.',
  payload_too_large: 'Datele sunt prea mari pentru a fi trimise.',
  rate_limited:
    'Prea multe încercări. Așteaptă câteva minute și încearcă din nou.',
  internal_error: 'Serverul a avut o problemă. Încearcă din nou în curând.',
  service_unavailable:
    'Serverul nu este disponibil. Încearcă din nou peste câteva minute.',
  unauthorized: 'Intră din nou în cont ca să continui.',
  account_deleted: 'Acest cont a fost șters.',
  invalid_credentials: 'E-mailul sau parola sunt greșite.',
  forbidden: 'Doar moderatorii pot face asta.',
  email_taken: 'Există deja un cont cu această adresă.',
  invalid_link: 'Linkul a expirat sau a fost deja folosit.',
  invalid_email: 'Scrie o adresă de e-mail, de exemplu nume@exemplu.ro.',
  password_required: 'Scrie parola.',
  password_too_short:
    'Folosește cel puțin {{limits.passwordMinLength, integer}} caractere.',
  password_too_long:
    'Folosește cel mult {{limits.passwordMaxLength, integer}} de caractere.',
};
