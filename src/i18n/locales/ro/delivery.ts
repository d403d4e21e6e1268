export const delivery = {
  screenTitle: 'Starea e-mailului',
  history: 'E-mailuri',
  showOlder: 'Arată e-mailurile mai vechi',
  status: {queued: 'În așteptare', sent: 'Trimis', failed: 'Netrimis'},
  title: {
    share_one: 'E-mail către o adresă',
    share_few: 'E-mail către {{count, integer}} adrese',
    share_other: 'E-mail către {{count, integer}} de adrese',
    submission: 'Cerere către {{townHall}}',
    pdf: 'Cerere de tipărit, pe e-mailul tău',
  },
  explanation: {
    offline:
      'Pleacă automat data viitoare când Hotar este deschis și ai internet.',
    partlySent:
      'Dacă reîncerci, e-mailul pleacă doar la adresele la care nu a ajuns.',
    signedOut: 'Pleacă după ce intri din nou în cont.',
    uploading: 'Se trimite acum. Mai ține puțin aplicația deschisă.',
    sending: 'Se trimite acum. Poți închide aplicația.',
    sent: 'E-mailul a plecat ({{time}}).',
  },
  offlineForm:
    'Nu ai internet. E-mailul pleacă automat data viitoare când Hotar este deschis și ai conexiune.',
  recovery: {
    retry: 'Reîncearcă',
    review: 'Verifică și retrimite',
    pdf: 'Cere PDF-ul de tipărit',
  },
  cancel: {
    action: 'Anulează trimiterea',
    title: 'Anulezi acest e-mail?',
    message: 'Nu va fi trimis, iar ce ai completat pentru el se șterge.',
    uncertainMessage:
      'Hotar nu va mai încerca să îl trimită. Conexiunea s-a întrerupt în timpul unei încercări, așa că e posibil să fi plecat deja; în acest caz va apărea ca trimis.',
    keep: 'Păstrează-l',
    done: 'Trimiterea a fost anulată',
  },
  address: {
    replies: 'Răspunsurile vin la {{email}}.',
    pdf: 'PDF-ul vine la {{email}}.',
    unconfirmed: 'Adresa nu este încă confirmată. Este corectă?',
    change: 'Schimbă adresa',
  },
  share: {
    title: 'Trimite pe e-mail',
    contents:
      'Destinatarii primesc toate detaliile, o schiță și fișierele. Nu au nevoie de cont.',
    recipients: 'Adrese de e-mail',
    recipientsHint:
      'Scrie sau lipește cel mult {{limits.shareRecipients, integer}} adrese.',
    add: 'Adaugă adresa',
    remove: 'Scoate {{email}}',
    message: 'Mesaj (opțional)',
    send: 'Trimite',
  },
  submit: {
    title: 'Trimite la primărie',
    name: 'Nume și prenume',
    namePlaceholder: 'Ca în cartea de identitate',
    cnp: 'CNP',
    cnpPlaceholder: '13 cifre',
    phone: 'Telefon',
    postalAddress: 'Adresa poștală (recomandat)',
    postalAddressPlaceholder: 'Stradă, număr, sat, județ',
    // Increment CONSENT_VERSION in core when this text changes.
    consent:
      'Sunt de acord să trimit primăriei numele meu, CNP-ul, datele de contact și această parcelă.',
    noOfficeAddress:
      'Încă nu putem scrie acestei primării. Poți primi cererea ca PDF: o tipărești, completezi CNP-ul și o depui la primărie.',
    consentMissing: 'Bifează căsuța de sub adresa poștală.',
    cityRequired: 'Alege mai întâi județul și localitatea.',
    confirmationRequired: 'Confirmă mai întâi localitatea, sus.',
    send: {submission: 'Trimite cererea', pdf: 'Trimite-mi PDF-ul'},
    preview: 'Citește întâi cererea',
    previewTitle: 'Cererea ta',
    previewHint:
      'Primăria primește acest text, cu schița în PDF și coordonatele atașate.',
    previewPdfHint: 'PDF-ul cuprinde acest text, schița și coordonatele.',
    repeatTitle: 'Trimiți încă o cerere?',
    repeatMessage:
      'Ai făcut deja o cerere pentru această parcelă ({{time}}). Primăria are 30 de zile să răspundă și poate clasa o cerere repetată fără să îi răspundă.',
    repeatConfirm: 'Trimite din nou',
  },
  city: {
    change: 'Schimbă localitatea',
    choose: 'Alege localitatea',
    search: 'Oraș, comună sau județ',
    noMatches:
      'Nu am găsit nimic. Satele nu au primărie proprie: caută comuna.',
    unknownTitle: 'La ce primărie?',
    notDetected: 'Nu am putut afla în ce județ și localitate se află parcela.',
    notDetectedYet:
      'Județul și localitatea se află la sincronizarea parcelei. Le poți alege și acum.',
    addressUnknown: 'Adresa primăriei se caută la trimitere.',
    confirmTitle: 'În ce localitate este terenul?',
    confirmMessage:
      'Parcela este la mai puțin de 50 m de hotarul dintre localități. Alege-o pe cea din actul de proprietate.',
  },
  deedNumbers: {
    prompt: 'Primăria găsește terenul după numărul de tarla și de parcelă.',
    add: 'Adaugă tarlaua și parcela',
    hint: 'Le găsești în actul de proprietate, scrise de obicei T 12, P 345/6.',
  },
  next: {
    title: 'Ce urmează',
    reply:
      'Primăria înregistrează cererea și ar trebui să răspundă în 30 de zile, sau în 45 dacă prelungește termenul. Te poate chema să semnezi cererea.',
    print: 'Tipărește PDF-ul din e-mail, completează CNP-ul și semnează.',
    handIn:
      'Depune cererea la primărie și cere număr de înregistrare. Termenul de răspuns este de 30 de zile.',
    survey:
      'Înregistrarea gratuită se face pe sectoare întregi. Când îi vine rândul sectorului tău, un topograf autorizat măsoară terenul.',
    display:
      'Rezultatele se afișează 60 de zile. Verifică-le și cere corectarea, dacă este cazul.',
    disclaimer:
      'Cererea nu înseamnă că terenul este intabulat, iar măsurătoarea cu telefonul nu o înlocuiește pe cea a unui topograf autorizat.',
  },
  papers: {
    title: 'Acte de pregătit',
    deed: 'Copie legalizată după actul de proprietate',
    identity: 'Cartea de identitate',
    civilStatus:
      'Certificate de naștere, căsătorie sau deces, dacă s-a schimbat proprietarul ori numele',
  },
};

export const deliveryErrors = {
  invalid_cnp: 'CNP-ul nu este valid. Verifică fiecare cifră.',
  invalid_phone: 'Scrie un număr de telefon, de exemplu 0722 123 456.',
  consent_required: 'Bifează căsuța ca să trimiți cererea.',
  recipients_required: 'Scrie cel puțin o adresă de e-mail.',
  too_many_recipients:
    'Poți trimite la cel mult {{limits.shareRecipients, integer}} adrese odată.',
  share_limit_reached:
    'Poți face cel mult {{limits.sharesPerDay, integer}} de trimiteri în 24 de ore. Încearcă mâine.',
  submission_limit_reached:
    'Poți trimite cel mult {{limits.submissionsPerParcelPerDay, integer}} cereri pentru o parcelă în 24 de ore. Încearcă mâine.',
  pdf_limit_reached:
    'Poți primi pe e-mail cel mult {{limits.mailedPdfsPerDay, integer}} PDF-uri în 24 de ore. Încearcă mâine.',
  parcel_required: 'Doar parcelele se pot trimite la primărie.',
  city_changed:
    'Localitatea parcelei s-a schimbat după ce ai pregătit cererea. Verific-o și trimite din nou.',
  city_not_found: 'Localitatea nu mai este în lista noastră. Alege-o din nou.',
  no_office_address: 'Nu avem adresa de e-mail a primăriei',
  delivery_not_found: 'Acest e-mail nu mai este în contul tău.',
  delivery_id_taken:
    'E-mailul nu a putut fi pregătit. Verifică-l și trimite din nou.',
  recipient_refused:
    'Serverul destinatarului a refuzat adresa. Poate este greșită sau nu mai este folosită.',
  mail_unavailable:
    'Serviciul nostru de e-mail nu a răspuns. Încearcă din nou.',
  send_interrupted:
    'Trimiterea s-a întrerupt și nu știm dacă e-mailul a ajuns. Dacă încerci din nou, se trimite încă o dată.',
  cancelled: 'Trimiterea a fost anulată.',
};
