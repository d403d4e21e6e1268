import type {Language} from '@hotar/core';

import type {MailMessage} from './mailSender';
import {renderMail} from './renderMail';

interface LinkMailInput {
  to: string;
  language: Language;
  url: string;
  expiresInMinutes: number;
}

const LOCALES = {ro: 'ro-RO', en: 'en-GB'};
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

const MAGIC_LINK_TEXTS = {
  en: {
    subject: 'Your sign-in link for Hotar',
    title: 'Sign in to Hotar',
    introduction:
      'Open this message on the phone that has Hotar, then tap the button.',
    button: 'Sign in',
    validity: (duration: string) => `The link works once, for ${duration}.`,
    footer:
      'If you did not ask for this link, ignore this message. Do not forward it: anyone who has the link can sign in to your account.',
  },
  ro: {
    subject: 'Linkul tău de conectare la Hotar',
    title: 'Intră în contul Hotar',
    introduction:
      'Deschide acest mesaj pe telefonul pe care ai Hotar, apoi apasă butonul.',
    button: 'Intră în cont',
    validity: (duration: string) =>
      `Linkul poate fi folosit o singură dată și este valabil ${duration}.`,
    footer:
      'Dacă nu ai cerut acest link, ignoră mesajul. Nu îl trimite mai departe: oricine are linkul poate intra în contul tău.',
  },
};

const CONFIRM_ADDRESS_TEXTS: typeof MAGIC_LINK_TEXTS = {
  en: {
    subject: 'Confirm your e-mail address for Hotar',
    title: 'Confirm your e-mail address',
    introduction:
      'The town hall replies to this address, and we send copies of your requests here. Please confirm that it is yours.',
    button: 'Confirm address',
    validity: duration =>
      `The link works for ${duration}. It only confirms the address and signs no one in.`,
    footer:
      'This address was entered in the Hotar app. If it was not you, ignore this message.',
  },
  ro: {
    subject: 'Confirmă adresa de e-mail pentru Hotar',
    title: 'Confirmă adresa de e-mail',
    introduction:
      'La această adresă îți răspunde primăria și tot aici primești copiile cererilor tale. Te rugăm să confirmi că este a ta.',
    button: 'Confirmă adresa',
    validity: duration =>
      `Linkul este valabil ${duration}. El doar confirmă adresa și nu oferă acces la cont.`,
    footer:
      'Această adresă a fost introdusă în aplicația Hotar. Dacă nu ai fost tu, ignoră mesajul.',
  },
};

function formatDuration(minuteCount: number, language: Language): string {
  const formatUnit = (value: number, unit: string) =>
    value.toLocaleString(LOCALES[language], {
      style: 'unit',
      unit,
      unitDisplay: 'long',
    });
  if (minuteCount % MINUTES_PER_DAY === 0) {
    return formatUnit(minuteCount / MINUTES_PER_DAY, 'day');
  }
  return minuteCount % MINUTES_PER_HOUR === 0
    ? formatUnit(minuteCount / MINUTES_PER_HOUR, 'hour')
    : formatUnit(minuteCount, 'minute');
}

function renderLinkMail(
  {to, language, url, expiresInMinutes}: LinkMailInput,
  textsByLanguage: typeof MAGIC_LINK_TEXTS,
): MailMessage {
  const texts = textsByLanguage[language];
  return renderMail(to, {
    language,
    subject: texts.subject,
    title: texts.title,
    blocks: [
      {type: 'paragraph', text: texts.introduction},
      {type: 'button', label: texts.button, url},
      {
        type: 'finePrint',
        text: texts.validity(formatDuration(expiresInMinutes, language)),
      },
    ],
    footer: texts.footer,
  });
}

export function renderMagicLinkMail(input: LinkMailInput): MailMessage {
  return renderLinkMail(input, MAGIC_LINK_TEXTS);
}

export function renderConfirmAddressMail(input: LinkMailInput): MailMessage {
  return renderLinkMail(input, CONFIRM_ADDRESS_TEXTS);
}
