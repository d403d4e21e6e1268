import type {Language} from '@hotar/core';

const ENGLISH_TEXTS = {
  openApp: 'Open Hotar',
  confirmInApp: 'Confirm in Hotar',
  confirmHere: 'Confirm without the app',
  pages: {
    signIn: {
      title: 'Sign in to Hotar',
      text: 'Tap the button to finish signing in. If nothing happens, open the e-mail on the phone that has Hotar.',
    },
    confirm: {
      title: 'Confirm your address',
      text: 'Confirm only if you entered this address in Hotar yourself.',
    },
    confirmed: {
      title: 'Address confirmed',
      text: 'Thank you. You can close this page and go back to Hotar.',
    },
    invalid: {
      title: 'This link no longer works',
      text: 'It has expired or has already been used. Open Hotar and ask for a new one.',
    },
  },
};

export type LinkPageName = keyof typeof ENGLISH_TEXTS.pages;

export const LINK_PAGE_TEXTS: Record<Language, typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  ro: {
    openApp: 'Deschide Hotar',
    confirmInApp: 'Confirmă în Hotar',
    confirmHere: 'Confirmă fără aplicație',
    pages: {
      signIn: {
        title: 'Intră în contul Hotar',
        text: 'Apasă butonul ca să intri în cont. Dacă nu se întâmplă nimic, deschide e-mailul pe telefonul pe care ai Hotar.',
      },
      confirm: {
        title: 'Confirmă adresa',
        text: 'Confirmă doar dacă tu ai introdus această adresă în Hotar.',
      },
      confirmed: {
        title: 'Adresa este confirmată',
        text: 'Mulțumim! Poți închide pagina și te poți întoarce în Hotar.',
      },
      invalid: {
        title: 'Linkul nu mai este valabil',
        text: 'A expirat sau a fost deja folosit. Deschide Hotar și cere unul nou.',
      },
    },
  },
};
