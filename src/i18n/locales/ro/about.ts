const BOUNDARY_CREDIT =
  'Date administrative © geo-spatial.org pe baza datelor ANCPI și INS, CC BY-SA 4.0';

export const about = {
  howItWorks: {
    title: 'Cum funcționează',
    measure: {
      title: 'Măsoară la fața locului',
      text: 'Înconjoară terenul într-un singur sens. La fiecare colț, stai pe loc sub cerul liber și apasă Măsoară cu GPS. Dacă semnalul e slab, alege Pune pe hartă și atinge colțul. Fiecare colț trebuie să fie la cel mult 20 m de tine.',
    },
    accuracy: {
      title: 'Rezultatul este orientativ',
      text: 'Telefonul are o precizie de câțiva metri, așa că suprafața parcelelor mici sau înguste poate ieși mult diferită. Coordonatele și suprafețele sunt în Stereo 70, ca la cadastru. Doar un topograf autorizat poate stabili hotarul legal.',
    },
    offline: {
      title: 'Nu ai nevoie de internet',
      text: 'Măsurătorile se salvează întâi pe telefon. Dacă ai cont, se sincronizează când ai internet. Dacă modifici aceeași măsurătoare pe două telefoane, se păstrează ambele versiuni.',
    },
    registration: {
      title: 'Cere înregistrarea gratuită',
      text: 'Programul național de cadastru înregistrează terenurile gratuit, sector cu sector. Hotar trimite primăriei o cerere cu coordonatele și o schiță. Primăria hotărăște dacă și când include terenul. Cererea nu ține loc de intabulare.',
    },
    find: {
      title: 'Regăsește un colț',
      text: 'Deschide o măsurătoare și apasă Mergi sau scrie coordonatele în Caută. Vezi drumul până acolo, apoi o săgeată pentru ultimii 200 m.',
    },
    visibility: {
      title: 'Fă parcela publică, dacă vrei',
      text: 'Așa vecinii îți văd hotarul și pot semnala din timp o suprapunere. O poți face din nou privată oricând.',
    },
  },
  privacy: {
    title: 'Confidențialitate',
    location: {
      title: 'Locația ta',
      text: 'Este folosită doar cât aplicația e deschisă. Se păstrează numai colțurile și punctele pe care le salvezi. Ca să îți arate un traseu, localitatea sau parcelele publice din jur, aplicația trimite poziția sau zona la serverul nostru.',
    },
    account: {
      title: 'Contul tău',
      text: 'Fără cont, măsurătorile rămân pe acest telefon. Cu un cont, serverul nostru le păstrează împreună cu adresa de e-mail și numele afișat. Parola este păstrată doar într-o formă care nu poate fi citită.',
    },
    visibility: {
      title: 'Ce văd ceilalți',
      text: 'Nimic, până când trimiți o măsurătoare sau faci o parcelă publică. La o parcelă publică se văd ID-ul, denumirea, folosința, conturul și suprafața. Nu se văd niciodată proprietarii, notițele sau contul tău.',
    },
    request: {
      title: 'Cererile către primărie',
      text: 'Numele, CNP-ul și datele tale de contact ajung la primărie prin e-mail, cu acordul tău. CNP-ul este păstrat criptat și apare mascat în copia ta.',
    },
    providers: {
      title: 'Alte companii',
      text: 'Imaginile din satelit vin de la Google, care află astfel ce zonă privești. Rapoartele de eroare ajung la Firebase Crashlytics (Google) doar dacă le pornești. Aplicația nu are reclame.',
    },
    control: {
      title: 'Tu hotărăști',
      text: 'Din Setări poți exporta toate măsurătorile sau îți poți șterge contul. După ștergere, din cererile trimise rămân doar ID-ul, localitatea, starea și data, fără date personale.',
    },
  },
  credits: {
    title: 'Sursele datelor',
    boundaries: {
      title: 'Limitele județelor și localităților',
      text: BOUNDARY_CREDIT,
    },
    grid: {
      title: 'Grila de corecție Stereo 70',
      text: '© Centrul Național de Cartografie (ANCPI), CC BY-ND 4.0. Folosită fără modificări.',
    },
    roads: {
      title: 'Drumuri și trasee',
      text: '© contribuitorii OpenStreetMap, ODbL. Traseele sunt calculate cu Valhalla.',
    },
    townHalls: {
      title: 'Adresele primăriilor',
      text: 'Adunate de voluntarii geo-spatial.org, CC BY-SA 4.0.',
    },
    imagery: {
      title: 'Imagini din satelit',
      text: '© Google și furnizorii săi de imagini.',
    },
    design: {
      title: 'Fonturi și pictograme',
      text: 'Inter și Roboto, SIL Open Font License 1.1. Lucide, licența ISC.',
    },
  },
};
