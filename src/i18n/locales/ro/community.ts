import {moderation} from './moderation';

export const community = {
  parcel: {
    public: 'Parcelă publică',
    id: 'ID {{parcelId}}',
    report: 'Raportează',
    disclaimer: 'Măsurată de alt utilizator Hotar. Nu este act de cadastru.',
    zoomIn: 'Mărește pentru parcele publice',
    truncated: 'Mărește pentru toate parcelele',
    loadFailed: 'Parcelele publice nu s-au încărcat. Reîncearcă',
  },
  publish: {
    title: 'Faci parcela publică?',
    message:
      'Așa previi neînțelegerile cu vecinii. O poți face din nou privată oricând.',
    visible: 'Oricine va vedea',
    neverVisible: 'Ceilalți nu vor vedea niciodată',
    owners: 'Proprietarii, contul sau e-mailul tău',
    notes: 'Notița ta și datele din act',
    measurement: 'Când ai măsurat și cu ce precizie',
    nameHint:
      'Conturul apare pe hartă. Dacă denumirea spune cine ești, modific-o mai întâi.',
    needsAccount: 'Va apărea pe hartă după ce intri în cont.',
    staysHidden: 'Rămâne ascunsă până o reafișează un moderator.',
    confirm: 'Fă-o publică',
    cancel: 'Rămâne privată',
    done: 'Parcela este publică',
    pending: 'Parcela devine publică după sincronizare',
  },
  hidden: {
    title: 'Ascunsă pentru ceilalți',
    reports:
      'Mai mulți utilizatori au raportat parcela. Rămâne ascunsă până o verifică un moderator.',
    moderator: 'Un moderator a ascuns parcela după ce a verificat o raportare.',
    reasons: 'Raportată pentru: {{reasons}}.',
    stillUsable:
      'O poți modifica și trimite în continuare, inclusiv la primărie.',
  },
  overlap: {
    title_one: 'Se suprapune cu o parcelă publică',
    title_few: 'Se suprapune cu {{count, integer}} parcele publice',
    title_other: 'Se suprapune cu {{count, integer}} de parcele publice',
    message_one:
      'Suprapunerea are {{area}}, mai mult decât explică eroarea GPS.',
    message_few:
      'Cea mai mare suprapunere are {{area}}, mai mult decât explică eroarea GPS.',
    message_other:
      'Cea mai mare suprapunere are {{area}}, mai mult decât explică eroarea GPS.',
    show: 'Vezi unde',
    mapLabel: 'Hartă cu zona suprapusă colorată în roșu',
    advice:
      'Zona suprapusă este roșie. Verifică întâi colțurile tale; dacă sunt corecte, raportează cealaltă parcelă.',
    sharedArea: 'Suprapunere: {{area}}',
    reportParcel: 'Raportează {{name}}',
  },
  report: {
    title: 'Raportează parcela',
    reasonLabel: 'Ce nu este în regulă?',
    reasons: {
      wrong_location: 'Loc greșit',
      overlaps_my_land: 'Intră în terenul meu',
      does_not_exist: 'Nu există',
      other: 'Alt motiv',
    },
    textLabel: 'Detalii',
    textHint:
      'Între {{limits.reportTextMinLength, integer}} și {{limits.reportTextMaxLength, integer}} de caractere. Ai scris {{length, integer}}.',
    privacy:
      'Doar moderatorii citesc detaliile. Proprietarul nu află cine a raportat.',
    offline: 'Nu ai internet. Conectează-te ca să trimiți raportarea.',
    send: 'Trimite raportarea',
    sent: 'Raportare trimisă. Un moderator o va verifica.',
  },
  county: {
    label: 'Județ',
    title: 'Alege județul',
    search: 'Caută județul',
    all: 'Toate județele',
    noMatch: 'Niciun județ nu are acest nume.',
  },
  experts: {
    title: 'Experți',
    typeLabel: 'Profesie',
    types: {
      surveyor: 'Topograf',
      lawyer: 'Avocat',
      architect: 'Arhitect',
      notary: 'Notar',
    },
    services: {
      surveyor:
        'Topograful măsoară oficial terenul și întocmește documentația cadastrală.',
      lawyer:
        'Avocatul te ajută la litigii de hotar, acte lipsă și procese în instanță.',
      architect:
        'Arhitectul îți spune ce poți construi pe teren și face proiectul pentru autorizație.',
      notary:
        'Notarul dezbate succesiuni și întocmește acte de vânzare, donație și partaj.',
    },
    empty: 'Niciun expert pentru acest filtru.',
    emptyHint: 'Încearcă altă profesie sau un județ vecin.',
    showAllCounties: 'Arată toate județele',
    phone: 'Telefon',
    email: 'E-mail',
    call: 'Sună',
    cannotOpen: 'Telefonul nu are o aplicație potrivită. Am copiat {{value}}.',
  },
  outdatedList: 'Vezi ultimele rezultate încărcate.',
  moderation,
};

export const communityErrors = {
  parcel_not_public: 'Parcela nu mai este pe harta publică.',
  own_item_report: 'Nu îți poți raporta propria parcelă.',
  already_reported: 'Ai raportat deja această parcelă.',
  report_limit_reached:
    'Poți trimite {{limits.reportsPerDay, integer}} de raportări pe zi. Încearcă mâine.',
  report_reason_required: 'Alege un motiv.',
  report_text_too_short:
    'Scrie cel puțin {{limits.reportTextMinLength, integer}} caractere.',
  report_not_found: 'Raportarea nu mai există.',
  report_closed: 'Alt moderator a rezolvat deja această raportare.',
  parcel_not_hidden: 'Parcela nu mai este ascunsă.',
  county_required: 'Alege un județ.',
  duplicate_expert: 'Acest expert este deja în listă.',
};
