export const items = {
  kind: {parcel: 'Parcelă', point: 'Punct'},
  visibility: {private: 'Privată', public: 'Publică', hidden: 'Ascunsă'},
  conflictCopy: 'Altă versiune',
  field: {
    ownerNames: 'Proprietari',
    blockNumber: 'Tarla',
    plotNumber: 'Parcelă',
    cadastralNumber: 'Număr cadastral',
    note: 'Notiță',
  },
  syncState: {
    all: 'Orice stare',
    local: 'Doar pe telefon',
    syncing: 'Se sincronizează',
    synced: 'Sincronizat',
    error: 'Nesincronizat',
  },
  syncStateHint: {
    local: 'Încă nu s-a salvat în contul tău',
    syncing: 'Se salvează acum în contul tău',
    synced: 'În siguranță, în contul tău',
    error: 'A apărut o eroare; datele au rămas pe telefon',
  },
  sync: {
    failed: 'Sincronizarea nu a reușit. Nu s-a pierdut nimic.',
    signedOut:
      'Măsurătorile sunt doar pe acest telefon. Intră în cont ca să nu le pierzi.',
    expired: 'Sincronizarea s-a oprit. Intră din nou în cont.',
    offline: 'Fără internet. Poți măsura în continuare.',
    offlineWaiting_one: 'Fără internet. O măsurătoare așteaptă sincronizarea.',
    offlineWaiting_few:
      'Fără internet. {{count, integer}} măsurători așteaptă sincronizarea.',
    offlineWaiting_other:
      'Fără internet. {{count, integer}} de măsurători așteaptă sincronizarea.',
  },
  list: {
    title: 'Măsurători',
    empty: 'Nu ai încă nicio măsurătoare. Apasă Măsoară ca să începi.',
    emptyHint: 'Aici vei găsi parcelele și punctele salvate.',
    measure: 'Măsoară',
    measureTitle: 'Ce vrei să măsori?',
    measureParcelHint: 'Un teren, cu suprafața lui',
    measurePointHint: 'Un singur loc, de exemplu o bornă',
    search: 'Caută',
    closeSearch: 'Închide căutarea',
    searchField: 'Nume, localitate sau ID',
    kind: {all: 'Toate', parcel: 'Parcele', point: 'Puncte'},
    syncFilter: 'Stare',
    syncFilterTitle: 'Arată după starea sincronizării',
    noMatches: 'Nicio măsurătoare nu se potrivește',
    clearFilter: 'Arată-le pe toate',
    submitted: 'Trimisă la primărie',
    submissionQueued: 'Cerere în așteptare',
    mailFailed: 'E-mail netrimis',
  },
  draft: {
    unnamed: {parcel: 'Parcelă nouă', point: 'Punct nou'},
    unfinished: 'Neterminat',
    unsavedChanges: 'Modificări nesalvate',
    discard: 'Șterge ciorna',
    discardLabel: 'Șterge ciorna {{name}}',
    discardTitle: 'Ștergi această ciornă?',
    discardMessage: {
      parcel: 'Parcela neterminată, cu {{corners}}, se va pierde.',
      point: 'Punctul neterminat se va pierde.',
    },
    discardChanges:
      'Modificările nesalvate se vor pierde. „{{name}}” rămâne ca la ultima salvare.',
  },
  detail: {
    title: 'Măsurătoare',
    mapLabel: 'Harta pentru {{name}}',
    more: 'Modifică, copiază sau șterge',
    cityPending: 'Localitatea apare după sincronizare',
    cityNotFound: 'Localitate negăsită',
    area: 'Suprafață',
    perimeter: 'Perimetru',
    visibility: 'Vizibilitate',
    uncertainty: '{{hectares}} · circa {{uncertainty}}',
    north: 'X (Nord)',
    east: 'Y (Est)',
    northColumn: 'X (Nord) · lat',
    eastColumn: 'Y (Est) · lon',
    rowLabel:
      'Numărul {{number}}: X {{x}}, Y {{y}}, latitudine {{lat}}, longitudine {{lon}}, {{source}}',
    details: 'Detalii',
    share: 'Trimite',
    export: 'Exportă',
    makePublic: 'Fă publică',
    makePrivate: 'Fă privată',
    madePrivate:
      'Parcela este privată. După sincronizare, ceilalți nu o mai văd.',
    copyCoordinates: 'Copiază coordonatele',
    coordinatesCopied: 'Coordonatele au fost copiate',
    copyId: 'Copiază ID-ul',
    idCopied: 'ID-ul a fost copiat',
    conflictCopy:
      'Măsurătoarea a fost modificată de pe două telefoane în același timp, așa că am păstrat ambele versiuni. Șterge-o pe cea de care nu ai nevoie.',
  },
  deed: {
    withinTitle: 'Se potrivește cu actul',
    beyondTitle: 'Diferă de act',
    larger:
      'Ai măsurat cu {{difference}} mai mult decât în act ({{deedArea}}).',
    smaller:
      'Ai măsurat cu {{difference}} mai puțin decât în act ({{deedArea}}).',
    equal: 'Ai măsurat exact cât scrie în act: {{deedArea}}.',
    within:
      'Rezultatul se încadrează în marja de eroare a măsurătorii (cel mult {{tolerance}}).',
    beyond:
      'Diferența depășește marja de eroare a măsurătorii (cel mult {{tolerance}}). Verifică colțurile sau întreabă un topograf.',
  },
  delete: {
    title: 'Ștergi „{{name}}”?',
    parcel:
      'Parcela, colțurile și detaliile ei se șterg de pe telefon și din contul tău. Nu le mai poți recupera.',
    point:
      'Punctul și notița lui se șterg de pe telefon și din contul tău. Nu le mai poți recupera.',
    unsentMail: 'E-mailurile care nu au plecat încă se anulează.',
    submitted: 'Cererea trimisă la primărie nu se retrage.',
    done: 'Ai șters „{{name}}”',
  },
  export: {
    title: 'Exportă ca fișier',
    failed: 'Fișierul nu a fost exportat',
    csv: 'Tabel de coordonate, pentru Excel',
    dxf: 'Desen în Stereo 70, pentru topograf',
    kml: 'Pentru Google Earth',
    geojson: 'Pentru QGIS și alte programe GIS',
    pdf: 'Schiță și coordonate, de tipărit',
    pdfNeedsAccount: 'Intră în cont ca să primești PDF-ul',
    pdfNeedsConnection: 'Pentru PDF ai nevoie de internet',
    pdfNeedsSync: 'Disponibil după sincronizarea măsurătorii',
  },
  missing: {
    title: 'Nu mai este aici',
    message: 'S-a șters sau nu se află în acest cont.',
    action: 'Înapoi la hartă',
    unmovedTitle: 'Nu este în contul tău',
    unmovedMessage:
      'Măsurătorile făcute fără cont au rămas pe acest telefon. Mută-le în cont ca să le poți deschide și trimite.',
  },
};
