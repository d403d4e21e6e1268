import {atom} from 'jotai';

/** The action that opened the SignIn screen, to run after a sign-in. */
export const actionAfterSignInAtom = atom<{run(): void} | null>(null);
