export const map = {
  label: 'Hartă din satelit',
  offline: 'Fără internet',
  recenter: 'Arată unde sunt',
  settings: 'Setări',
  measurePoint: 'Măsoară punct',
  measureParcel: 'Măsoară parcelă',
  myItems: 'Măsurători',
  find: 'Caută',
  experts: 'Experți',
  firstParcelHint: 'Mergi la un colț al terenului, apoi apasă Măsoară parcelă.',
  draft: {
    parcel: 'Parcelă neterminată',
    point: 'Punct nesalvat',
    continue: 'Continuă măsurarea',
  },
  gps: {
    searching: 'Caut GPS…',
    unavailable: 'Fără GPS',
    hint: 'Explică precizia poziției tale',
    title: 'Precizia GPS',
    meaning:
      'Cel mai probabil ești la cel mult această distanță de punctul albastru.',
    good: {
      title: 'Până la 5 m: bună',
      advice: 'Atât poate un telefon. Măsoară acum.',
    },
    fair: {
      title: 'Între 5 și 20 m: medie',
      advice: 'Așteaptă un minut sub cerul liber, departe de copaci și ziduri.',
    },
    poor: {
      title: 'Peste 20 m: prea slabă',
      advice: 'Nu poți măsura cu GPS. Pune colțul direct pe hartă.',
    },
  },
  location: {
    allow: 'Permite localizarea',
    allowPrecise: 'Permite locația exactă',
    openSettings: 'Deschide setările',
    undetermined: {
      title: 'Hotar are nevoie de locația ta',
      message:
        'Cu ea măsori locul în care stai și ajungi la colțuri. O folosim doar cât aplicația e deschisă.',
    },
    denied: {
      title: 'Localizarea nu este permisă',
      message:
        'Fără ea nu poți măsura: fiecare colț trebuie să fie la cel mult 20 m de tine.',
    },
    blocked: {
      title: 'Localizarea este blocată',
      message:
        'Fără ea nu poți măsura. În setările telefonului, permite aplicației Hotar să folosească locația.',
    },
    approximate: {
      title: 'Locația exactă este oprită',
      message:
        'Locația aproximativă poate greși cu kilometri, așa că nu poți măsura. Pornește Locație exactă pentru Hotar.',
    },
    disabled: {
      title: 'Localizarea este oprită',
      message:
        'Pornește Locația din setările telefonului. Merge și fără internet.',
    },
    waiting: {
      title: 'Așteptăm semnalul GPS',
      message: 'Stai sub cerul liber. Poate dura un minut.',
    },
    outside: {
      title: 'Ești în afara României',
      message:
        'Poți măsura doar în România. Parcelele tale le poți deschide și trimite de oriunde.',
    },
  },
  intro: {
    skip: 'Sari peste',
    next: 'Mai departe',
    start: 'Începe',
    progress: 'Pasul {{step}} din {{stepCount}}',
    purpose: {
      title: 'Măsoară-ți terenul cu telefonul',
      message:
        'Afli suprafața, regăsești colțurile și ceri primăriei înregistrarea gratuită. Măsori fără internet și fără cont.',
    },
    method: {
      title: 'Stai pe loc la fiecare colț',
      message:
        'Înconjoară terenul într-un singur sens. La fiecare colț, ține telefonul sub cerul liber și măsoară cu GPS. Durează 10 secunde.',
    },
    limits: {
      title: 'Rezultatul este orientativ',
      message:
        'Un telefon are o precizie de câțiva metri. Ajunge pentru o cerere, dar hotarul oficial îl stabilește doar un topograf autorizat.',
    },
  },
};

export const mapErrors = {};
