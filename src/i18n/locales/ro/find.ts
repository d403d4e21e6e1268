export const find = {
  title: 'Caută',
  paste: 'Lipește',
  formats: {stereo70: 'Stereo 70', latLon: 'Lat / lon', parcelId: 'ID parcelă'},
  axes: {
    stereo70: {north: 'X (Nord)', east: 'Y (Est)'},
    latLon: {north: 'Latitudine', east: 'Longitudine'},
  },
  form: {
    submit: 'Caută',
    example: 'ex. {{value}}',
    examples: {
      stereo70: {north: '469420,18', east: '549945,62'},
      latLon: {north: '45,72272', east: '25,64018'},
    },
    parcelIdHint: 'ID-ul apare sub numele parcelei și în documentele ei.',
    nothingToPaste: 'Nu sunt coordonate de lipit. Copiază-le mai întâi.',
  },
  outside: {
    title: 'În afara României',
    stereo70:
      'În România, X este între 200.000 și 800.000, iar Y între 100.000 și 900.000.',
    latLon:
      'În România, latitudinea este între 43,6 și 48,3, iar longitudinea între 20,2 și 29,8.',
    swapped: 'În ordine inversă, valorile sunt în România.',
  },
  swap: {
    stereo70: 'Inversează X cu Y',
    latLon: 'Inversează cele două valori',
    beyondBorder: 'Dincolo de graniță',
  },
  notFound: {
    title: 'Nicio parcelă cu acest ID',
    message:
      'Verifică fiecare caracter. Parcela altcuiva poate fi găsită doar dacă este publică.',
  },
  lookupFailed: {
    title: 'Acest ID nu este pe telefonul tău',
    offline: 'Conectează-te la internet ca să cauți printre parcelele publice.',
  },
  recent: {title: 'Căutări recente', remove: 'Șterge {{label}}'},
  result: {
    found: 'Am găsit locul. Este afișat pe hartă.',
    edit: 'Schimbă căutarea: {{text}}',
    location: 'Locul căutat',
    distance: 'la {{distance}} de tine',
    cityUnavailable:
      'Județul și localitatea apar când există legătură cu serverul.',
    beyondBorder: 'Acest loc se află dincolo de granița României.',
    noCity:
      'Nu am găsit aici o localitate din România. Locul poate fi dincolo de graniță.',
    parcelCenter: 'Parcelă de {{area}}, cu centrul la',
    match: 'Parcela {{number}}',
  },
  lists: {
    title: 'Liste de coordonate',
    add: 'Listă nouă',
    addHint: 'Din planul cadastral sau dintr-un fișier',
  },
  list: {
    title: 'Listă de coordonate',
    introduction:
      'Lipește inventarul de coordonate din planul cadastral sau deschide un fișier TXT ori CSV. Hotar te conduce apoi la fiecare colț.',
    openFile: 'Alege fișier',
    table: 'Tabel de coordonate',
    example:
      'Câte un punct pe rând, de exemplu:\n1  469420,18  549945,62\n2  469428,29  549994,96',
    tooLongToEdit: 'Tabelul este prea lung ca să fie modificat pe telefon.',
    unreadLines_one: 'Nu am putut citi {{count, integer}} rând',
    unreadLines_few: 'Nu am putut citi {{count, integer}} rânduri',
    unreadLines_other: 'Nu am putut citi {{count, integer}} de rânduri',
    unreadLinesHint:
      'Corectează tabelul, altfel forma și suprafața pot fi greșite.',
    lineError: 'Rândul {{lineNumber}}: {{reason}}',
    showMore: 'Arată mai multe rânduri',
    mapLabel: 'Harta punctelor',
    area: 'Suprafață',
    perimeter: 'Perimetru',
    corners: 'Colțuri',
    pointCount_one: '{{count, integer}} punct',
    pointCount_few: '{{count, integer}} puncte',
    pointCount_other: '{{count, integer}} de puncte',
    tooFewForArea: 'Pentru suprafață trebuie cel puțin 3 puncte.',
    noOutline:
      'În această ordine nu închid o suprafață. Poți merge totuși la fiecare.',
    swap: 'Inversează axele',
    swapHint: 'Dacă forma apare în alt loc',
    name: 'Denumire',
    defaultName: 'Lista {{number}}',
    needsPoints: 'Adaugă cel puțin un punct ca să salvezi.',
    saveWithout_one: 'Salvează fără {{count, integer}} rând',
    saveWithout_few: 'Salvează fără {{count, integer}} rânduri',
    saveWithout_other: 'Salvează fără {{count, integer}} de rânduri',
    storedHint:
      'Rămâne pe acest telefon, pentru orientare. Nu este o măsurătoare.',
    delete: 'Șterge lista',
    deleteTitle: 'Ștergi „{{name}}”?',
    deleteMessage: 'Punctele ei vor fi șterse de pe acest telefon.',
  },
  directions: {
    title: 'Indicații',
    close: 'Închide indicațiile',
    needsLocation: 'Hotar are nevoie de locația ta exactă ca să te ghideze.',
    destination: 'Destinație',
    corner: 'Colțul {{label}}',
    point: 'Punctul {{label}}',
    ofTotal: '{{vertexName}} din {{total, integer}}',
    reachedCount_one: '{{count, integer}} găsit',
    reachedCount_few: '{{count, integer}} găsite',
    reachedCount_other: '{{count, integer}} găsite',
    allReached: 'toate găsite',
    previous: 'Anteriorul',
    next: 'Următorul',
    continue: 'Mai departe',
    undo: 'Anulează',
    reached: 'Ai ajuns',
    spokenArrival: 'Ai ajuns: {{title}}',
    imprecise:
      'Precizia GPS este doar de {{accuracy}}, așa că locul exact poate fi la această distanță.',
    instruction: {
      walking: 'Mergi spre {{direction}}\u00a0·\u00a0{{degrees}}°',
      straightLine:
        'În linie dreaptă, spre {{direction}}\u00a0·\u00a0{{degrees}}°',
      arrived: 'La {{distance}} de punct',
    },
    headingSource: {
      course: 'Săgeata ține cont de direcția ta de mers.',
      north_up: 'Fără busolă: nordul e în sus până pornești.',
    },
    minutes: '{{minutes}} min',
    hours: '{{hours}} h {{minutes}} min',
    driveToDestination: 'Continuă până la destinație.',
    driveToRoadEnd: 'Continuă, apoi ieși de pe drum.',
    finalLegLength: 'Apoi {{distance}} în afara drumului',
    finalLeg: 'Drumul nu ajunge mai aproape. De aici urmează săgeata.',
    routeLoading: 'Caut un traseu rutier…',
    routeOffline: 'Pentru traseul rutier e nevoie de internet.',
    roadCredit: 'Drumuri © contribuitorii OpenStreetMap',
  },
  progress: {
    title: 'Progres',
    unlock: 'Du-mă la cel mai apropiat',
    undo: 'Marchează {{label}} ca negăsit',
    reset: 'Ia-o de la capăt',
    resetTitle: 'O iei de la capăt?',
    resetMessage_one: 'Se șterge bifa de pe {{count, integer}} punct găsit.',
    resetMessage_few: 'Se șterg bifele de pe {{count, integer}} puncte găsite.',
    resetMessage_other:
      'Se șterg bifele de pe {{count, integer}} de puncte găsite.',
  },
  compass: {
    north: 'nord',
    northEast: 'nord-est',
    east: 'est',
    southEast: 'sud-est',
    south: 'sud',
    southWest: 'sud-vest',
    west: 'vest',
    northWest: 'nord-vest',
  },
  sides: {
    ahead: 'drept înainte',
    aheadRight: 'înainte, spre dreapta',
    right: 'la dreapta',
    behindRight: 'în spate, spre dreapta',
    behind: 'în spate',
    behindLeft: 'în spate, spre stânga',
    left: 'la stânga',
    aheadLeft: 'înainte, spre stânga',
  },
};

export const findErrors = {
  route_not_found: 'Nu am găsit un traseu rutier până acolo.',
  routing_unavailable: 'Traseele rutiere nu sunt disponibile acum.',
  missing_coordinate: 'Completează această coordonată.',
  unreadable_coordinate: 'Nu este o coordonată. Verifică fiecare cifră.',
  unreadable_parcel_id: 'Un ID are 12 cifre și litere de la A la F.',
  unreadable_line: 'Nu are o pereche de coordonate',
  ambiguous_line: 'Are mai multe perechi posibile',
  not_a_table:
    'Nu pare un tabel de coordonate. Fiecare rând trebuie să aibă o pereche de coordonate.',
  text_too_large: 'O listă poate avea cel mult 1 MB.',
  too_many_points:
    'O listă poate avea cel mult {{limits.pointsPerCoordinateFile, integer}} de puncte.',
  unsupported_encoding:
    'Nu este text UTF-8. Salvează fișierul ca „CSV UTF-8” și deschide-l din nou.',
  unreadable_file:
    'Nu am putut deschide fișierul. Alege un fișier TXT sau CSV în UTF-8.',
};
