export const measure = {
  recordGps: 'Măsoară cu GPS',
  digitize: 'Pune pe hartă',
  stop: 'Oprește',
  stopDigitizing: 'Oprește marcarea pe hartă',
  digitizeHint: 'Atinge harta în interiorul cercului',
  undo: 'Anulează ultimul pas',
  redo: 'Refă pasul anulat',
  storageFailed:
    'Memoria telefonului este plină. Eliberează spațiu fără să închizi aplicația, altfel pierzi măsurătoarea.',
  poorFix: {
    idle: 'Semnalul GPS e prea slab (peste 20 m). Așteaptă sub cerul liber sau apasă Pune pe hartă.',
    digitizing: 'GPS slab: punctul albastru poate greși. Verifică bine locul.',
    walking:
      'Semnalul GPS e prea slab și nu se înregistrează nimic. Oprește-te până revine.',
  },
  recording: {
    waiting: 'Așteptăm semnalul GPS',
    waitingHint: 'Măsurarea pornește singură.',
    averaging: 'Stai pe loc',
    progress: 'Măsurare cu GPS',
    fixCount_one: '{{count}} citire GPS',
    fixCount_few: '{{count}} citiri GPS',
    fixCount_other: '{{count}} de citiri GPS',
    moved:
      'Te-ai mișcat în timpul măsurării. Stai pe loc toate cele 10 secunde.',
    no_fix: 'Semnalul GPS s-a pierdut. Încearcă din nou sub cerul liber.',
    interrupted:
      'Măsurarea s-a oprit când ai ieșit din aplicație. Ține-o deschisă toate cele 10 secunde.',
  },
  feedback: {
    too_far: 'Locul este la {{distance}} de tine. Apropie-te la cel mult 20 m.',
    no_fresh_fix:
      'Acum nu ai poziție GPS. Așteaptă punctul albastru și încearcă din nou.',
    outside_romania: 'În afara României',
    too_many_vertices:
      'O parcelă poate avea cel mult {{limits.verticesPerParcel, integer}} de colțuri. Șterge unul ca să adaugi altul.',
    digitizing_off: 'Ca să marchezi un loc, apasă mai întâi Pune pe hartă.',
    duplicate_vertex: 'Aici este deja colțul {{number}}.',
    ring_already_closed:
      'Ai ajuns din nou la colțul 1. Conturul se închide singur, așa că poți salva.',
    order_fixed: 'Am corectat ordinea colțurilor. Verifică forma pe hartă.',
    point_placed: 'Ai măsurat punctul.',
    vertex_added: 'Ai adăugat colțul {{number}}.',
    vertex_added_to_ring:
      'Ai adăugat colțul {{number}}. Continuă sau, dacă e ultimul, salvează.',
    vertex_moved: 'Ai mutat colțul {{number}}.',
    vertex_snapped: 'Colțul {{number}} s-a lipit de parcela vecină.',
    vertex_deleted:
      'Ai șters colțul {{number}}. Săgeata de sus îl aduce înapoi.',
  },
  point: {
    live: 'Poziția ta',
    measured: 'Punct măsurat',
    x70: 'X (Nord)',
    y70: 'Y (Est)',
    hint: 'Stai chiar pe locul dorit și măsoară cu GPS sau marchează-l pe hartă.',
  },
  parcel: {
    area: 'Suprafață',
    perimeter: 'Perimetru',
    uncertainty: 'circa {{uncertainty}}',
    narrowStrip:
      'La o fâșie îngustă, o mică eroare în lățime schimbă mult suprafața.',
    steps: {
      first: {
        title: 'Mergi la primul colț',
        message:
          'Apasă Măsoară cu GPS și stai pe loc 10 secunde. Poți salva de la 3 colțuri.',
      },
      second: {
        title: 'Mergi la următorul colț',
        message:
          'Urmează marginea terenului și măsoară din nou. Poți salva de la 3 colțuri.',
      },
      third: {
        title: 'Mergi la al treilea colț',
        message:
          'Înconjoară terenul în același sens. Poți salva de la 3 colțuri.',
      },
    },
    edgesCross: 'Laturile se intersectează',
    edgesCrossFixable: 'Adaugă colțurile rămase sau corectează ordinea lor.',
    edgesCrossHint: 'Mută sau șterge un colț al laturilor roșii.',
    fixOrder: 'Corectează ordinea',
    noArea: 'Colțurile nu închid o suprafață',
    noAreaHint:
      'Sunt în linie dreaptă sau prea apropiate. Adaugă următorul colț.',
  },
  vertex: {
    name: 'Colțul {{number}}',
    dragHint: 'Trage ca să-l muți',
    options: 'Opțiuni',
    deselect: 'Încheie modificarea colțului',
    remeasure: 'Măsoară din nou',
    remeasureHint: 'Îl mută în locul în care stai',
    insert: 'Adaugă un colț după el',
    insertHint: 'Pentru un colț peste care ai sărit',
    needsGps: 'Ai nevoie de semnal GPS bun',
    delete: 'Șterge colțul',
    inserting: 'Colț nou după colțul {{number}}',
    insertingHint: 'Măsoară-l cu GPS sau pe hartă',
  },
  list: {
    title: 'Lista colțurilor',
    distance: 'la {{distance}} de tine',
    side: '{{length}} până la colțul {{number}}',
    empty: 'Încă niciun colț',
    emptyHint: 'Mergi la un colț al terenului și apasă Măsoară cu GPS.',
    snapping: 'Lipește de vecini',
    snappingHint:
      'Dacă atingi harta la cel mult 1,5 m de colțul altei parcele, folosim acel colț.',
  },
  walk: {
    title: 'Mergi pe hotar',
    introduction:
      'Pentru o margine curbă, de exemplu un pârâu sau o pădure. Mergi încet de-a lungul ei cu aplicația deschisă, iar conturul te urmează. La laturile drepte e mai precis să măsori cu GPS fiecare colț.',
    start: 'Pornește',
    walking: 'Se înregistrează. Mergi pe margine și ține aplicația deschisă.',
    paused: 'Pauză. Vom trage o linie dreaptă până în locul din care continui.',
    pause: 'Pauză',
    resume: 'Continuă',
    finish: 'Încheie',
    noArea: 'Suprafața apare când conturul cuprinde teren.',
    gap: 'Între colțurile {{from}} și {{to}} nu s-a înregistrat nimic. Linia punctată e doar presupusă.',
    gapBlocksSaving:
      'Ca să salvezi, adaugă colțurile care lipsesc, apoi confirmă linia.',
    acceptGap: 'Acolo hotarul e drept',
  },
  leave: {
    title: 'Oprești măsurarea?',
    message:
      'Nu ai salvat încă. O poți păstra în Măsurători, ca să o termini mai târziu.',
    editMessage: 'Modificările de pe hartă nu sunt salvate încă.',
    cancel: 'Înapoi la hartă',
    keepDraft: 'Păstrează pentru mai târziu',
    keepChanges: 'Păstrează modificările',
    discard: {
      point: 'Șterge punctul',
      parcel_one: 'Șterge colțul',
      parcel_few: 'Șterge cele {{count, integer}} colțuri',
      parcel_other: 'Șterge cele {{count, integer}} de colțuri',
      edit: 'Renunță la modificări',
    },
  },
  form: {
    parcel: {
      title: 'Detaliile parcelei',
      editTitle: 'Modifică parcela',
      editGeometry: 'Modifică colțurile',
      invalidGeometry:
        'Conturul nu este terminat. Apasă Modifică colțurile ca să îl corectezi.',
      namePlaceholder: 'De exemplu, Lotul bunicii',
      save: 'Salvează parcela',
    },
    point: {
      title: 'Detaliile punctului',
      editTitle: 'Modifică punctul',
      editGeometry: 'Schimbă poziția',
      invalidGeometry:
        'Punctul nu are o poziție. Apasă Schimbă poziția ca să îl măsori.',
      namePlaceholder: 'De exemplu, Piatra de hotar',
      save: 'Salvează punctul',
    },
    name: 'Denumire',
    landUse: 'Categoria de folosință',
    ownerNames: 'Proprietari (opțional)',
    ownerNamesHint: 'Numele nu apar niciodată public.',
    note: 'Notiță (opțional)',
    deedSection: 'Date din actul de proprietate',
    deedSectionHint: 'Opțional. Ajută primăria să îți găsească terenul.',
    blockNumber: 'Tarla',
    plotNumber: 'Parcelă',
    cadastralNumber: 'Număr cadastral',
    deedArea: 'Suprafața din act (m²)',
    deedAreaHint: 'În metri pătrați: 1 ha are 10.000 m².',
    saveChanges: 'Salvează modificările',
  },
};

export const measureErrors = {
  name_required: 'Scrie un nume.',
  text_too_long: 'Textul este prea lung. Scurtează-l.',
  invalid_characters:
    'Textul conține un caracter care nu poate fi salvat. Scrie-l din nou.',
  invalid_deed_area: 'Scrie suprafața în metri pătrați, de exemplu 2500.',
  too_few_vertices: 'O parcelă are nevoie de cel puțin 3 colțuri.',
  edges_cross: 'Laturile se intersectează',
  area_too_small: 'Colțurile nu închid o suprafață.',
  too_many_vertices:
    'O parcelă poate avea cel mult {{limits.verticesPerParcel, integer}} de colțuri.',
  vertex_too_far:
    'Un colț a fost pus la peste 20 m de telefon. Măsoară-l din nou.',
  invalid_point: 'Punctul nu este valid. Măsoară-l din nou.',
  outside_romania: 'În afara României',
  item_not_found: 'Măsurătoarea nu mai există.',
  item_changed:
    'Măsurătoarea s-a schimbat de când ai verificat-o. Uită-te peste ea și încearcă din nou.',
  too_many_items_in_push:
    'Au fost trimise prea multe măsurători deodată. Încearcă din nou.',
  item_limit_reached:
    'Un cont poate avea cel mult {{limits.itemsPerAccount, integer}} de măsurători. Șterge câteva ca să adaugi altele.',
};
