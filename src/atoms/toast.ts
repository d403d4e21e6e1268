import {atom} from 'jotai';

export const toastAtom = atom<{message: string; isError: boolean} | null>(null);
