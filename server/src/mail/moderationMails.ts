import type {Language} from '@hotar/core';

import type {MailMessage} from './mailSender';
import {renderMail} from './renderMail';

const PARCEL_HIDDEN_TEXTS = {
  en: {
    subject: 'A reported parcel needs your review',
    title: 'A parcel was hidden automatically',
    introduction:
      'Several users reported this parcel. It stays hidden from the public map until a moderator decides.',
    parcelId: 'Parcel ID',
    parcelName: 'Name',
    action:
      'Open Moderation in the Hotar app to dismiss the reports or keep the parcel hidden.',
    footer: 'You receive this message because you are a Hotar moderator.',
  },
  ro: {
    subject: 'O parcelă raportată așteaptă verificarea ta',
    title: 'O parcelă a fost ascunsă automat',
    introduction:
      'Mai mulți utilizatori au raportat această parcelă. Rămâne ascunsă de pe harta publică până când decide un moderator.',
    parcelId: 'ID parcelă',
    parcelName: 'Denumire',
    action:
      'Deschide Moderare în aplicația Hotar ca să respingi raportările sau să păstrezi parcela ascunsă.',
    footer: 'Primești acest mesaj pentru că ești moderator Hotar.',
  },
};

const OFFICE_CONFIRMED_TEXTS = {
  en: {
    subject: (townHall: string) =>
      `You can now send your request to ${townHall}`,
    title: 'We now have your town hall’s address',
    introduction: (townHall: string) =>
      `We have confirmed the e-mail address of ${townHall}. You can send your registration request straight from the app.`,
    steps: [
      'Open Hotar and tap My items.',
      'Choose your parcel.',
      'Tap Submit to town hall.',
    ],
    notice:
      'If you have already handed in the printed request, you do not need to send it again.',
    footer:
      'You receive this message once, because we had no address for this town hall when you prepared a request.',
  },
  ro: {
    subject: (townHall: string) => `Acum poți trimite cererea la ${townHall}`,
    title: 'Avem acum adresa primăriei tale',
    introduction: (townHall: string) =>
      `Am confirmat adresa de e-mail pentru ${townHall}. Poți trimite cererea de înregistrare direct din aplicație.`,
    steps: [
      'Deschide Hotar și apasă Măsurători.',
      'Alege parcela.',
      'Apasă Trimite la primărie.',
    ],
    notice:
      'Dacă ai depus deja cererea tipărită, nu mai este nevoie să o trimiți.',
    footer:
      'Primești acest mesaj o singură dată, pentru că nu aveam adresa acestei primării când ai pregătit cererea.',
  },
};

export function renderParcelHiddenMail(input: {
  to: string;
  language: Language;
  /** As the app shows it, such as `7F3A-91C2-04BE`. */
  parcelId: string;
  /** Null when the parcel is no longer public. */
  parcelName: string | null;
}): MailMessage {
  const texts = PARCEL_HIDDEN_TEXTS[input.language];
  return renderMail(input.to, {
    language: input.language,
    subject: `${texts.subject}: ${input.parcelId}`,
    title: texts.title,
    blocks: [
      {type: 'paragraph', text: texts.introduction},
      {
        type: 'facts',
        facts: [
          {label: texts.parcelId, value: input.parcelId},
          {label: texts.parcelName, value: input.parcelName ?? '–'},
        ],
      },
      {type: 'notice', text: texts.action},
    ],
    footer: texts.footer,
  });
}

export function renderOfficeConfirmedMail(input: {
  to: string;
  language: Language;
  townHallName: string;
}): MailMessage {
  const texts = OFFICE_CONFIRMED_TEXTS[input.language];
  return renderMail(input.to, {
    language: input.language,
    subject: texts.subject(input.townHallName),
    title: texts.title,
    blocks: [
      {type: 'paragraph', text: texts.introduction(input.townHallName)},
      {type: 'numberedList', items: texts.steps},
      {type: 'notice', text: texts.notice},
    ],
    footer: texts.footer,
  });
}
